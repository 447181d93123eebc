import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { CustomerSearchList } from '@/components/CustomerSearchList';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import type { Customer } from '@/domain/customer';

export function CustomerSheet({ onSelect, onDismiss }: { onSelect(customer: Customer): void; onDismiss(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheetModal
      hasList
      title={t('customers.choose')}
      onDismiss={onDismiss}
      footer={
        <ActionButton
          variant="secondary"
          icon="plus"
          label={t('customers.new')}
          onPress={() => navigation.navigate('CustomerForm', {})}
        />
      }
    >
      <CustomerSearchList
        renderCustomer={(customer) => (
          <CardRow
            title={customer.businessName}
            subtitle={customer.city}
            leading={<InitialsAvatar name={customer.businessName} />}
            onPress={() => {
              onDismiss();
              onSelect(customer);
            }}
          />
        )}
      />
    </BottomSheetModal>
  );
}
