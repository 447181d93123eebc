import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { ZoomableImage } from '@/components/ZoomableImage';
import { SPACING } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { ProductDetails } from '@/domain/product';
import type { ScreenProps } from '@/navigation/types';
import { resolveMediaPath } from '@/services/mediaFiles';
import { useGetProductQuery } from '@/store/productApi';
import { ImagePager } from '../shared/ImagePager';
import { ThumbnailStrip } from '../shared/ThumbnailStrip';

function ProductImages({ product, initialIndex }: { product: ProductDetails; initialIndex: number }) {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const { bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // Incremented to remount the pages, which resets their zoom.
  const [zoomResetCount, setZoomResetCount] = useState(0);
  const { images } = product;

  function showImage(nextIndex: number) {
    if (isZoomed) setZoomResetCount(zoomResetCount + 1);
    setIsZoomed(false);
    setIndex(nextIndex);
  }

  return (
    <Screen isWide>
      <TitleBar variant="close" title={product.name} subtitle={product.code} />
      <ImagePager
        images={images}
        index={index}
        isSwipeDisabled={isZoomed}
        onIndexChange={showImage}
        renderPage={(image, pageIndex) => (
          <ZoomableImage
            key={zoomResetCount}
            uri={fileStorage.getUri(resolveMediaPath(fileStorage, image.path))}
            label={t('productImages.position', { number: pageIndex + 1, total: images.length })}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View style={{ paddingBottom: SPACING.card + bottom }}>
        <ThumbnailStrip images={images} selectedIndex={index} onSelect={showImage} />
      </View>
    </Screen>
  );
}

export function ProductImagesScreen({ route }: ScreenProps<'ProductImages'>) {
  const { t } = useTranslation();
  const { productId, initialIndex } = route.params;
  return (
    <QueryScreen title={t('productImages.title')} query={useGetProductQuery(productId)}>
      {(product) => <ProductImages product={product} initialIndex={initialIndex} />}
    </QueryScreen>
  );
}
