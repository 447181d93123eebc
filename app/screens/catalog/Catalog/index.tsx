import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CatalogBrowser } from '@/components/CatalogBrowser';
import { EmptyListView } from '@/components/EmptyListView';
import { ProductCard } from '@/components/ProductCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import type { Supplier } from '@/domain/supplier';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings, useUpdateSettingsMutation } from '@/store/settingsApi';
import { useListSuppliersQuery } from '@/store/supplierApi';
import { CatalogActions } from './CatalogActions';

export function CatalogScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogSupplierId, currency } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [selectSupplier] = useAsyncAction(({ id }: Supplier) => updateSettings({ catalogSupplierId: id }).unwrap());
  const suppliersQuery = useListSuppliersQuery();
  const supplier = suppliersQuery.data?.find(({ id }) => id === catalogSupplierId) ?? suppliersQuery.data?.at(0);

  return (
    <Screen isWide>
      <TitleBar variant="tab" title={t('tabs.Catalog')}>
        {supplier && <CatalogActions supplier={supplier} />}
      </TitleBar>
      <QueryView query={suppliersQuery}>
        {() =>
          supplier ? (
            <CatalogBrowser
              key={supplier.id}
              supplier={supplier}
              onSelectSupplier={selectSupplier}
              renderProduct={(product, viewMode) => (
                <ProductCard
                  product={product}
                  currency={currency}
                  viewMode={viewMode}
                  onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
                />
              )}
              emptyView={
                <EmptyListView
                  icon="package-variant-closed"
                  title={t('catalog.noProducts.title')}
                  message={t('catalog.noProducts.message')}
                  action={{
                    icon: 'tray-arrow-down',
                    label: t('catalog.noProducts.importAction'),
                    onPress: () => navigation.navigate('CatalogImport', { supplierId: supplier.id }),
                  }}
                  secondaryAction={{
                    icon: 'plus',
                    label: t('catalog.noProducts.action'),
                    onPress: () => navigation.navigate('ProductForm', { supplierId: supplier.id }),
                  }}
                />
              }
            />
          ) : (
            <EmptyListView
              icon="book-open-page-variant-outline"
              title={t('catalog.empty.title')}
              message={t('catalog.empty.message')}
              action={{
                icon: 'plus',
                label: t('suppliers.empty.action'),
                onPress: () => navigation.navigate('SupplierForm', {}),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
