import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyListView } from '@/components/EmptyListView';
import { OrderRow } from '@/components/OrderRow';
import { CardList, type PagedQueryState } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import type { EventListItem } from '@/domain/event';
import type { Order } from '@/domain/order';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useListTimelineInfiniteQuery } from '@/store/eventApi';
import { useListOrdersInfiniteQuery } from '@/store/orderApi';
import { EventCard } from './EventCard';
import type { HistoryTab } from './HistoryTabs';
import { OrderShortcuts } from './OrderShortcuts';

interface HistoryProps {
  customerId: string;
  tab: HistoryTab;
}

function EmptyHistory({ customerId, tab }: HistoryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return tab === 'orders' ? (
    <EmptyListView icon="receipt-text-outline" title={t('customers.noOrders')} message={t('customers.noOrdersHint')} />
  ) : (
    <EmptyListView
      icon="message-text-outline"
      title={t('events.empty.title')}
      message={t('events.empty.message')}
      action={{
        label: t('events.empty.action'),
        icon: 'plus',
        variant: 'secondary',
        onPress: () => navigation.navigate('EventForm', { customerId }),
      }}
    />
  );
}

/** The customer's orders or events. Both share one list, so that a change of `tab` keeps the scroll offset and the map. */
export function HistoryList({ customerId, tab, header }: HistoryProps & { header: ReactElement }) {
  const now = useCurrentTime();
  const ordersQuery = useListOrdersInfiniteQuery(tab === 'orders' ? { customerId } : skipToken);
  const eventsQuery = useListTimelineInfiniteQuery(tab === 'events' ? customerId : skipToken);
  const query: PagedQueryState<Order | EventListItem> = tab === 'orders' ? ordersQuery : eventsQuery;
  const items = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  return (
    <CardList
      items={items}
      getItemType={() => tab}
      renderItem={(item) =>
        'occurredAt' in item ? <EventCard event={item} now={now} /> : <OrderRow order={item} titleField="date" />
      }
      onEndReached={loadNextPage}
      header={
        <>
          {header}
          {tab === 'orders' && <OrderShortcuts customerId={customerId} hasOrders={items.length > 0} />}
        </>
      }
      footer={
        <View style={items.length === 0 && styles.placeholder}>
          <QueryView query={query}>
            {() => items.length === 0 && <EmptyHistory customerId={customerId} tab={tab} />}
          </QueryView>
        </View>
      }
    />
  );
}

// While a tab loads, shorter content would reset the scroll offset.
const styles = StyleSheet.create({ placeholder: { minHeight: 280 } });
