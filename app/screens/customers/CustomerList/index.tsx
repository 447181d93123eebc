import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { MenuButton } from '@/components/MenuButton';
import { PagedList } from '@/components/PagedList';
import { PillButton } from '@/components/PillButton';
import { RemindersChip } from '@/components/RemindersChip';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import type { CustomerListItem } from '@/domain/customer';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePosition } from '@/hooks/usePosition';
import { useToday } from '@/hooks/useToday';
import { useListCustomersInfiniteQuery, useListNearestCustomersInfiniteQuery } from '@/store/customerApi';
import { CustomerRow } from './CustomerRow';
import { PositionNotice } from './PositionNotice';

export function CustomerListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { status: positionStatus, position, requestPosition } = usePosition();
  const [sortKey, setSortKey] = useState<'name' | 'distance'>('name');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);
  // Without a position the list stays in name order.
  const origin = sortKey === 'distance' ? position : null;
  const byNameQuery = useListCustomersInfiniteQuery(origin ? skipToken : query);
  const byDistanceQuery = useListNearestCustomersInfiniteQuery(origin ? { query, origin } : skipToken);
  const customersQuery = origin ? byDistanceQuery : byNameQuery;
  const isFirstUse = searchText === '' && query === '' && customersQuery.currentData?.pages[0].length === 0;

  const renderCustomer = useCallback(
    (customer: CustomerListItem) => <CustomerRow customer={customer} position={position} today={today} />,
    [position, today]
  );
  const createCustomer = () => navigation.navigate('CustomerForm', {});
  const importAction = {
    icon: 'tray-arrow-down',
    label: t('customers.import'),
    onPress: () => navigation.navigate('CustomerImport'),
  } as const;

  function sortByDistance() {
    setSortKey('distance');
    requestPosition();
  }

  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Customers')}>
        {!isFirstUse && (
          <>
            <MenuButton title={t('tabs.Customers')} options={[importAction]} />
            <PillButton
              icon="plus"
              label={t('common.new')}
              accessibilityLabel={t('customers.new')}
              onPress={createCustomer}
            />
          </>
        )}
      </TitleBar>
      {!isFirstUse && (
        <View style={LAYOUT.controls}>
          <SearchField value={searchText} placeholder={t('customers.searchPlaceholder')} onChange={setSearchText} />
          <FilterChipRow>
            <FilterChip
              icon="sort-alphabetical-ascending"
              label={t('customers.sortByName')}
              isSelected={sortKey === 'name'}
              onPress={() => setSortKey('name')}
            />
            <FilterChip
              icon="near-me"
              label={t('customers.sortByDistance')}
              isSelected={sortKey === 'distance'}
              onPress={sortByDistance}
            />
            <RemindersChip />
          </FilterChipRow>
          {sortKey === 'distance' && <PositionNotice status={positionStatus} onRetry={requestPosition} />}
        </View>
      )}
      <PagedList
        query={customersQuery}
        renderItem={renderCustomer}
        emptyView={
          isFirstUse ? (
            <EmptyListView
              icon="account-group-outline"
              title={t('customers.empty.title')}
              message={t('customers.empty.message')}
              action={{ icon: 'plus', label: t('customers.empty.action'), onPress: createCustomer }}
              secondaryAction={importAction}
            />
          ) : (
            <NoMatchView onClear={() => setSearchText('')} />
          )
        }
      />
    </Screen>
  );
}
