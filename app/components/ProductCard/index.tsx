import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, useColors } from '@/config/theme';
import type { ProductListItem } from '@/domain/product';
import type { Settings } from '@/domain/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { joinDefined } from '@/utils/joinDefined';

/** The mean width of a price's characters at 130% text size. */
const PRICE_CHARACTER_WIDTH = 10;

interface ProductCardProps {
  product: ProductListItem;
  currency: string;
  viewMode: Settings['catalogViewMode'];
  /** Shown after the code. */
  note?: string;
  /** Shown after the price, in the accent colour. */
  priceNote?: string;
  controls?: ReactNode;
  isHighlighted?: boolean;
  onPress(): void;
}

export function ProductCard({
  product,
  currency,
  viewMode,
  note,
  priceNote,
  controls,
  isHighlighted,
  onPress,
}: ProductCardProps) {
  const colors = useColors();
  const { formatMoney } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const caption = joinDefined([product.code, note]);
  const priceText = formatMoney(product.unitPriceCents, currency);
  const price = (
    <AppText variant={viewMode === 'list' && controls ? 'body' : 'amount'} weight="bold">
      {priceText}
      {priceNote ? <AppText variant="caption" weight="medium" color="primary">{` ${priceNote}`}</AppText> : null}
    </AppText>
  );

  if (viewMode === 'list') {
    return (
      <CardRow
        title={product.name}
        subtitle={caption}
        leading={<ImageThumbnail mediaPath={product.thumbnailPath} size={isNarrow ? 40 : 52} />}
        trailing={!controls && price}
        controls={controls}
        minTextWidth={priceText.length * PRICE_CHARACTER_WIDTH}
        isHighlighted={isHighlighted}
        onPress={onPress}
      >
        {controls ? price : null}
      </CardRow>
    );
  }
  return (
    <View style={[styles.tile, { backgroundColor: isHighlighted ? colors.primaryTint : colors.card }]}>
      <Touchable onPress={onPress} style={styles.tileButton}>
        <ImageThumbnail mediaPath={product.thumbnailPath} style={styles.tileImage} />
        <View style={styles.tileTexts}>
          <AppText variant="label" weight="medium" numberOfLines={2}>
            {product.name}
          </AppText>
          <View style={styles.tilePriceRow}>
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={LAYOUT.shrink}>
              {caption}
            </AppText>
            {price}
          </View>
        </View>
      </Touchable>
      {controls ? <View style={styles.tileControls}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADII.card, overflow: 'hidden' },
  tileButton: { flexGrow: 1 },
  tileImage: { width: '100%', aspectRatio: 1.16, borderRadius: 0 },
  tileTexts: { flexGrow: 1, justifyContent: 'space-between', padding: 10, gap: 4 },
  tilePriceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  tileControls: { position: 'absolute', top: 4, right: 4 },
});
