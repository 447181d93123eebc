import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { type TradeTerms, tradeTermsSchema, type TradingParties } from '@/domain/tradeTerms';
import { useGetCustomerQuery } from '@/store/customerApi';
import { useSupplier } from '@/store/supplierApi';
import { joinDefined } from '@/utils/joinDefined';
import { CheckboxRow } from './CheckboxRow';
import { DiscountField } from './DiscountField';

interface TermsFormProps {
  title: string;
  parties: TradingParties;
  terms: TradeTerms;
  /** Offers to keep one order's terms for later orders; the choice is submitted as `isDefault`. */
  canSaveAsDefault?: boolean;
  onSubmit(values: TradeTerms & { isDefault: boolean }): Promise<unknown>;
}

export function TermsForm({ title, parties, terms, canSaveAsDefault, onSubmit }: TermsFormProps) {
  const { t } = useTranslation();
  const { data: customer } = useGetCustomerQuery(parties.customerId);
  const { data: supplier } = useSupplier(parties.supplierId);
  return (
    <FormScreen
      title={title}
      subtitle={joinDefined([customer?.businessName, supplier?.name])}
      schema={tradeTermsSchema}
      defaultValues={{
        customerCode: terms.customerCode ?? '',
        paymentTerms: terms.paymentTerms ?? '',
        usualDiscount: terms.usualDiscount ?? '',
        deliveryAddress: terms.deliveryAddress ?? '',
        isDefault: false,
      }}
      onSubmit={onSubmit}
    >
      {({ control }) => (
        <>
          <FormTextField
            control={control}
            name="customerCode"
            kind="code"
            label={t('tradeTerms.customerCode')}
            hint={t('tradeTerms.customerCodeHint')}
          />
          <FormTextField
            control={control}
            name="paymentTerms"
            label={t('tradeTerms.paymentTerms')}
            placeholder={t('tradeTerms.paymentTermsPlaceholder')}
          />
          <DiscountField
            control={control}
            name="usualDiscount"
            label={t('tradeTerms.usualDiscount')}
            hint={t('tradeTerms.usualDiscountHint')}
          />
          <FormTextField
            control={control}
            name="deliveryAddress"
            kind="name"
            label={t('tradeTerms.deliveryAddress')}
            hint={t('tradeTerms.deliveryAddressHint')}
          />
          {canSaveAsDefault && (
            <Controller
              control={control}
              name="isDefault"
              render={({ field }) => (
                <CheckboxRow label={t('tradeTerms.saveAsDefault')} isChecked={field.value} onChange={field.onChange} />
              )}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
