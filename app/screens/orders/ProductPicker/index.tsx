import { useTranslation } from 'react-i18next';
import { CatalogBrowser } from '@/components/CatalogBrowser';
import { EmptyListView } from '@/components/EmptyListView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { useFeedback } from '@/context/FeedbackContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery } from '@/store/customerApi';
import { useAddProductByCodeMutation } from '@/store/draftApi';
import { useGetLastPurchasesQuery, useGetOrderQuery } from '@/store/orderApi';
import { useSettings } from '@/store/settingsApi';
import { useSupplier } from '@/store/supplierApi';
import { useGetTradeTermsQuery } from '@/store/tradeTermsApi';
import { joinDefined } from '@/utils/joinDefined';
import { PickerProductCard } from './PickerProductCard';
import { TotalFooter } from './TotalFooter';

export function ProductPickerScreen({ navigation, route }: ScreenProps<'ProductPicker'>) {
  const { t } = useTranslation();
  const { header } = route.params;
  const parties = { customerId: header.customerId, supplierId: header.supplierId };
  const { formatNumber } = useFormatter();
  const { showError, showMessage } = useFeedback();
  const settings = useSettings();
  const supplierQuery = useSupplier(header.supplierId);
  const { data: customer } = useGetCustomerQuery(header.customerId);
  const { data: lastPurchases } = useGetLastPurchasesQuery(parties);
  const { data: usualTerms } = useGetTradeTermsQuery(parties);
  const [addProductByCode] = useAddProductByCodeMutation({ selectFromResult: () => ({}) });
  // This screen selects no line or total, so that a changed line re-renders just its card and the footer.
  const { currency, usualDiscount } = useGetOrderQuery(header.id, {
    selectFromResult: ({ data }) => ({
      currency: data?.currency ?? settings.currency,
      usualDiscount: (data ?? usualTerms)?.usualDiscount ?? null,
    }),
  });

  async function addByCode(code: string): Promise<boolean> {
    const { data: result, error } = await addProductByCode({ header, code });
    if (error) showError(error);
    if (!result?.line) return false;
    const { name, quantity } = result.line;
    showMessage(t('orders.addedByCode', { productName: name, quantity: formatNumber(quantity) }));
    return true;
  }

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
            customerId={header.customerId}
            onSubmitCode={addByCode}
            renderProduct={(product, viewMode, isBoughtBeforeFilter) => (
              <PickerProductCard
                header={header}
                currency={currency}
                usualDiscount={usualDiscount}
                product={product}
                viewMode={viewMode}
                lastPurchase={lastPurchases?.[product.id]}
                repeatsPurchase={isBoughtBeforeFilter}
              />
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
