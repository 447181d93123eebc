import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActionButtonProps } from '@/components/ActionButton';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { LAYOUT } from '@/config/layout';
import type { Customer } from '@/domain/customer';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListCustomersInfiniteQuery } from '@/store/customerApi';

interface CustomerSearchListProps {
  renderCustomer(customer: Customer): ReactNode;
  /** Offered while no customer exists. */
  emptyAction?: ActionButtonProps;
}

export function CustomerSearchList({ renderCustomer, emptyAction }: CustomerSearchListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);
  const customersQuery = useListCustomersInfiniteQuery(query);
  return (
    <View style={LAYOUT.fill}>
      <View style={LAYOUT.controls}>
        <SearchField value={searchText} placeholder={t('customers.searchPlaceholder')} onChange={setSearchText} />
      </View>
      <PagedList
        query={customersQuery}
        renderItem={renderCustomer}
        emptyView={
          query ? (
            <NoMatchView onClear={() => setSearchText('')} />
          ) : (
            <EmptyListView
              icon="account-group-outline"
              title={t('customers.empty.title')}
              message={t('customers.empty.message')}
              action={emptyAction}
            />
          )
        }
      />
    </View>
  );
}
