import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { LAYOUT } from '@/config/layout';
import type { Customer } from '@/domain/customer';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListCustomersInfiniteQuery } from '@/store/customerApi';

function CustomerChoices({ onSelect }: { onSelect(customer: Customer): void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);
  const customersQuery = useListCustomersInfiniteQuery(query);
  return (
    <>
      <View style={LAYOUT.controls}>
        <SearchField value={searchText} placeholder={t('customers.searchPlaceholder')} onChange={setSearchText} />
      </View>
      <PagedList
        query={customersQuery}
        renderItem={(customer) => (
          <CardRow
            title={customer.businessName}
            subtitle={customer.city}
            leading={<InitialsAvatar name={customer.businessName} />}
            onPress={() => onSelect(customer)}
          />
        )}
        emptyView={
          query ? (
            <NoMatchView onClear={() => setSearchText('')} />
          ) : (
            <EmptyListView
              icon="account-group-outline"
              title={t('customers.empty.title')}
              message={t('customers.empty.message')}
            />
          )
        }
      />
    </>
  );
}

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
      <CustomerChoices
        onSelect={(customer) => {
          onDismiss();
          onSelect(customer);
        }}
      />
    </BottomSheetModal>
  );
}
