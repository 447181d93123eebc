import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardRow } from '@/components/CardRow';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { PagedList } from '@/components/PagedList';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { useListCustomersInfiniteQuery } from '@/store/customerApi';

export function CustomerListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const customersQuery = useListCustomersInfiniteQuery(useDeferredValue(searchText));
  const isFirstUse = searchText === '' && customersQuery.currentData?.pages[0].length === 0;
  const createCustomer = () => navigation.navigate('CustomerForm', {});

  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Customers')}>
        {!isFirstUse && (
          <PillButton
            icon="plus"
            label={t('common.new')}
            accessibilityLabel={t('customers.new')}
            onPress={createCustomer}
          />
        )}
      </TitleBar>
      {!isFirstUse && (
        <View style={LAYOUT.controls}>
          <SearchField value={searchText} placeholder={t('customers.searchPlaceholder')} onChange={setSearchText} />
        </View>
      )}
      <PagedList
        query={customersQuery}
        renderItem={(customer) => (
          <CardRow
            title={customer.businessName}
            subtitle={customer.city}
            leading={<InitialsAvatar name={customer.businessName} />}
            onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
          />
        )}
        emptyView={
          isFirstUse ? (
            <EmptyListView
              icon="account-group-outline"
              title={t('customers.empty.title')}
              message={t('customers.empty.message')}
              action={{ icon: 'plus', label: t('customers.empty.action'), onPress: createCustomer }}
            />
          ) : (
            <NoMatchView onClear={() => setSearchText('')} />
          )
        }
      />
    </Screen>
  );
}
