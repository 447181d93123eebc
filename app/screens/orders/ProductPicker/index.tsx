import { useTranslation } from 'react-i18next';
import { CatalogBrowser } from '@/components/CatalogBrowser';
import { EmptyListView } from '@/components/EmptyListView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery } from '@/store/customerApi';
import { useGetOrderQuery } from '@/store/orderApi';
import { useSettings } from '@/store/settingsApi';
import { useSupplier } from '@/store/supplierApi';
import { joinDefined } from '@/utils/joinDefined';
import { PickerProductCard } from './PickerProductCard';
import { TotalFooter } from './TotalFooter';

export function ProductPickerScreen({ navigation, route }: ScreenProps<'ProductPicker'>) {
  const { t } = useTranslation();
  const { header } = route.params;
  const settings = useSettings();
  const supplierQuery = useSupplier(header.supplierId);
  const { data: customer } = useGetCustomerQuery(header.customerId);
  // This screen selects only the currency, so that a changed line re-renders just its card and the footer.
  const { currency } = useGetOrderQuery(header.id, {
    selectFromResult: ({ data }) => ({ currency: data?.currency ?? settings.currency }),
  });

  return (
    <Screen isWide>
      <TitleBar
        title={t('orders.addProducts')}
        subtitle={joinDefined([customer?.businessName, supplierQuery.data?.name])}
      />
      <QueryView query={supplierQuery}>
        {(supplier) => (
          <CatalogBrowser
            supplier={supplier}
            renderProduct={(product, viewMode) => (
              <PickerProductCard header={header} currency={currency} product={product} viewMode={viewMode} />
            )}
            emptyView={
              <EmptyListView
                icon="package-variant-closed"
                title={t('catalog.noProducts.title')}
                message={t('catalog.noProducts.message')}
                action={{
                  icon: 'plus',
                  variant: 'secondary',
                  label: t('catalog.noProducts.action'),
                  onPress: () => navigation.navigate('ProductForm', { supplierId: supplier.id }),
                }}
              />
            }
          />
        )}
      </QueryView>
      <TotalFooter orderId={header.id} currency={currency} onReview={() => navigation.goBack()} />
    </Screen>
  );
}
