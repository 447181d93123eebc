import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NoticeBanner } from '@/components/NoticeBanner';
import { QueryScreen } from '@/components/QueryView';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { ProductDetails } from '@/domain/product';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ScreenProps } from '@/navigation/types';
import { useGetProductQuery, useRestoreProductMutation } from '@/store/productApi';
import { useSupplier } from '@/store/supplierApi';
import { TechSheetRow } from '../shared/TechSheetRow';
import { Gallery } from './Gallery';
import { ProductFacts } from './ProductFacts';

function ProductDetail({ product }: { product: ProductDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: productId, supplierId, name, images, techSheet, isArchived } = product;
  const supplier = useSupplier(supplierId).data;
  const [restoreProduct] = useRestoreProductMutation();
  const [restoreToCatalog] = useAsyncAction(() => restoreProduct(productId).unwrap());
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const columnStyle = isLandscape && LAYOUT.fill;
  return (
    <Screen isWide={isLandscape}>
      <TitleBar title={t('products.title')} subtitle={supplier?.name}>
        {!isArchived && (
          <RoundButton
            icon="pencil-outline"
            label={t('products.edit')}
            onPress={() => navigation.navigate('ProductForm', { supplierId, productId })}
          />
        )}
      </TitleBar>
      <ScrollBody>
        {isArchived && (
          <NoticeBanner
            icon="archive-outline"
            message={t('products.archived')}
            action={{ label: t('products.restore'), onPress: restoreToCatalog }}
          />
        )}
        <View style={isLandscape ? styles.columns : styles.rows}>
          <View style={columnStyle}>
            {/* An edit to the images returns the gallery to the first. */}
            <Gallery key={images.map(({ id }) => id).join()} product={product} isFullBleed={!isLandscape} />
          </View>
          <View style={[LAYOUT.stack, columnStyle]}>
            <ProductFacts product={product} />
            {techSheet && (
              <TechSheetRow
                techSheet={techSheet}
                trailingIcon="chevron-right"
                onPress={() => navigation.navigate('TechSheet', { mediaPath: techSheet.path, productName: name })}
              />
            )}
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('products.title')} query={useGetProductQuery(route.params.productId)}>
      {(product) => <ProductDetail product={product} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.card },
  columns: { flexDirection: 'row', gap: SPACING.title },
});
