import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryView';
import { LAYOUT } from '@/config/layout';
import { useFeedback } from '@/context/FeedbackContext';
import { type Customer, type CustomerDetail, customerSchema, isPinOutdated, isSamePlaceName } from '@/domain/customer';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery, useSaveCustomerMutation } from '@/store/customerApi';
import { PinField } from './PinField';
import { useCustomerDeletion } from './useCustomerDeletion';

function CustomerForm({ customer, newCustomerId }: { customer?: CustomerDetail; newCustomerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const [customerId] = useState(() => customer?.id ?? newCustomerId ?? createUuid());
  const [saveCustomer] = useSaveCustomerMutation();
  // The city at the time that the pin was set.
  const [pinnedCity, setPinnedCity] = useState(customer?.city ?? '');
  const deletion = useCustomerDeletion(customer);

  /** Resolves with the navigation action that leaves the form. */
  async function saveAndCheckPin(edited: Customer) {
    await saveCustomer(edited).unwrap();
    const isPinInOtherCity = edited.pin !== null && pinnedCity !== '' && !isSamePlaceName(pinnedCity, edited.city);
    if (!isPinInOtherCity && !(customer && isPinOutdated(customer, edited))) return StackActions.pop();
    const shouldCheckPin = await requestConfirmation({
      title: t('customers.addressChanged.title'),
      message: t('customers.addressChanged.message'),
      confirmLabel: t('customers.addressChanged.check'),
      cancelLabel: t('customers.addressChanged.keep'),
    });
    return shouldCheckPin
      ? StackActions.replace('CustomerPin', { customerId, shouldLocate: isPinInOtherCity })
      : StackActions.pop();
  }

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
      onSubmit={(values) => saveAndCheckPin({ id: customerId, ...values })}
      onSaved={(action) => navigation.dispatch(action)}
      deletion={deletion}
    >
      {({ control, getValues, watch }) => (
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
            <FormTextField control={control} name="city" kind="name" label={t('customers.city')} style={styles.city} />
          </View>
          <Controller
            control={control}
            name="pin"
            render={({ field }) => (
              <PinField
                pin={field.value}
                city={watch('city').trim()}
                onChange={(pin) => {
                  field.onChange(pin);
                  setPinnedCity(getValues('city').trim());
                }}
              />
            )}
          />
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
  const { customerId, newCustomerId } = route.params;
  return customerId ? <StoredCustomerForm customerId={customerId} /> : <CustomerForm newCustomerId={newCustomerId} />;
}

const styles = StyleSheet.create({ city: { flex: 1.6 } });
