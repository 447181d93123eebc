import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { CustomerSearchList } from '@/components/CustomerSearchList';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import type { Customer } from '@/domain/customer';
import { useGetCustomerQuery } from '@/store/customerApi';

/** A customer that is created from the sheet is selected when its form closes. */
export function CustomerSheet({ onSelect, onDismiss }: { onSelect(customer: Customer): void; onDismiss(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [newCustomerId] = useState(() => createUuid());
  const [hasOpenedForm, setHasOpenedForm] = useState(false);
  const { data: newCustomer } = useGetCustomerQuery(hasOpenedForm ? newCustomerId : skipToken);

  function selectCustomer(customer: Customer) {
    onDismiss();
    onSelect(customer);
  }

  function openCustomerForm() {
    setHasOpenedForm(true);
    navigation.navigate('CustomerForm', { newCustomerId });
  }

  const onCustomerCreated = useEffectEvent(selectCustomer);
  useEffect(() => {
    if (isFocused && newCustomer) onCustomerCreated(newCustomer);
  }, [isFocused, newCustomer]);

  return (
    <BottomSheetModal
      hasList
      title={t('customers.choose')}
      onDismiss={onDismiss}
      footer={<ActionButton variant="secondary" icon="plus" label={t('customers.new')} onPress={openCustomerForm} />}
    >
      <CustomerSearchList
        renderCustomer={(customer) => (
          <CardRow
            title={customer.businessName}
            subtitle={customer.city}
            leading={<InitialsAvatar name={customer.businessName} />}
            onPress={() => selectCustomer(customer)}
          />
        )}
      />
    </BottomSheetModal>
  );
}
