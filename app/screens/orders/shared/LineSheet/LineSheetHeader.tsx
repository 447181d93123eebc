import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { LinkButton } from '@/components/LinkButton';
import { StatusBadge } from '@/components/StatusBadge';
import { SPACING } from '@/config/theme';
import type { OrderLine } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

export type LineProduct = Pick<
  OrderLine,
  | 'productId'
  | 'code'
  | 'name'
  | 'unit'
  | 'unitPriceCents'
  | 'vatPercent'
  | 'thumbnailPath'
  | 'packSize'
  | 'catalogPriceCents'
>;

interface LineSheetHeaderProps {
  product: LineProduct;
  currency: string;
  isFreeGoods: boolean;
  onOpenProduct(): void;
}

export function LineSheetHeader({ product, currency, isFreeGoods, onOpenProduct }: LineSheetHeaderProps) {
  const { t } = useTranslation();
  const price = useFormatter().formatMoney(product.unitPriceCents, currency);
  return (
    <View style={styles.header}>
      <ImageThumbnail mediaPath={product.thumbnailPath} size={84} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {product.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDefined([product.code, product.unit ? t('orders.pricePerUnit', { price, unit: product.unit }) : price])}
        </AppText>
        {isFreeGoods ? (
          <StatusBadge icon="gift-outline" tone="success" label={t('orders.freeGoods')} />
        ) : (
          <LinkButton label={t('orders.productDetails')} onPress={onOpenProduct} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1, alignItems: 'flex-start', gap: 4 },
});
