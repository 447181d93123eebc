import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING } from '@/config/theme';
import type { ProductDetails } from '@/domain/product';
import { ImagePager } from '../shared/ImagePager';
import { ThumbnailStrip } from '../shared/ThumbnailStrip';

/** With `isFullBleed`, the images extend over the page margins. */
export function Gallery({ product, isFullBleed }: { product: ProductDetails; isFullBleed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);

  if (product.images.length === 0) {
    return (
      <Card style={[LAYOUT.centered, styles.placeholder]}>
        <Icon name="image-outline" size={44} color="secondaryText" />
        <AppText variant="footnote" color="secondaryText">
          {t('productImages.none')}
        </AppText>
      </Card>
    );
  }
  return (
    <View style={isFullBleed && styles.fullBleed}>
      <View style={[styles.pager, !isFullBleed && styles.roundedPager]}>
        <ImagePager
          images={product.images}
          index={index}
          onIndexChange={setIndex}
          renderPage={(image, initialIndex) => (
            <Touchable
              aria-label={t('productImages.enlarge', { number: initialIndex + 1 })}
              onPress={() => navigation.navigate('ProductImages', { productId: product.id, initialIndex })}
              style={LAYOUT.fill}
            >
              <ImageThumbnail mediaPath={image.path} style={styles.image} />
            </Touchable>
          )}
        />
      </View>
      <ThumbnailStrip images={product.images} selectedIndex={index} onSelect={setIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 160 },
  fullBleed: { marginHorizontal: -SPACING.page },
  pager: { aspectRatio: 1.12 },
  roundedPager: { borderRadius: RADII.card, overflow: 'hidden' },
  image: { flex: 1, borderRadius: 0 },
});
