import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryView';
import { LAYOUT } from '@/config/layout';
import { type Customer, customerSchema } from '@/domain/customer';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery, useSaveCustomerMutation } from '@/store/customerApi';

function CustomerForm({ customer }: { customer?: Customer }) {
  const { t } = useTranslation();
  const [customerId] = useState(() => customer?.id ?? createUuid());
  const [saveCustomer] = useSaveCustomerMutation();
  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.new')}
      schema={customerSchema}
      defaultValues={{
        businessName: customer?.businessName ?? '',
        contactName: customer?.contactName ?? '',
        address: customer?.address ?? '',
        postalCode: customer?.postalCode ?? '',
        city: customer?.city ?? '',
        phone: customer?.phone ?? '',
        email: customer?.email ?? '',
        vatNumber: customer?.vatNumber ?? '',
        notes: customer?.notes ?? '',
        pin: customer?.pin ?? null,
      }}
      onSubmit={(values) => saveCustomer({ id: customerId, ...values }).unwrap()}
    >
      {({ control }) => (
        <>
          <FormTextField control={control} name="businessName" kind="name" label={t('customers.businessName')} />
          <FormTextField control={control} name="contactName" kind="name" label={t('customers.contactName')} />
          <FormTextField control={control} name="address" kind="name" label={t('fields.address')} />
          <View style={LAYOUT.fieldRow}>
            <FormTextField
              control={control}
              name="postalCode"
              kind="code"
              label={t('customers.postalCode')}
              style={LAYOUT.fill}
            />
            <FormTextField control={control} name="city" kind="name" label={t('customers.city')} style={LAYOUT.fill} />
          </View>
          <FormTextField control={control} name="phone" kind="phone" label={t('fields.phone')} />
          <FormTextField control={control} name="email" kind="email" label={t('fields.email')} />
          <FormTextField control={control} name="vatNumber" kind="code" label={t('fields.vatNumber')} />
          <FormTextField control={control} name="notes" kind="multiline" label={t('fields.notes')} />
        </>
      )}
    </FormScreen>
  );
}

function StoredCustomerForm({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.edit')} query={useGetCustomerQuery(customerId)}>
      {(customer) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>) {
  const { customerId } = route.params;
  return customerId ? <StoredCustomerForm customerId={customerId} /> : <CustomerForm />;
}
