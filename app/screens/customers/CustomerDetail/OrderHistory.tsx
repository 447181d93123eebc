import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyListView } from '@/components/EmptyListView';
import { OrderRow } from '@/components/OrderRow';
import { CardList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { RepeatOrderRows } from '@/components/RepeatOrderRows';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { useListOrdersInfiniteQuery } from '@/store/orderApi';

/** The customer's paged orders, with `header` above them in every state. */
export function OrderHistory({ customerId, header }: { customerId: string; header: ReactElement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ordersQuery = useListOrdersInfiniteQuery({ customerId });
  const orders = ordersQuery.data?.pages.flat() ?? [];

  function loadNextPage() {
    if (ordersQuery.hasNextPage && !ordersQuery.isFetching && !ordersQuery.error) ordersQuery.fetchNextPage();
  }

  return (
    <CardList
      items={orders}
      renderItem={(order) => <OrderRow order={order} titleField="date" />}
      onEndReached={loadNextPage}
      header={
        <>
          {header}
          <View style={[LAYOUT.stack, styles.shortcuts]}>
            <RepeatOrderRows customerId={customerId} />
            <RowGroup>
              <GroupRow
                icon="sale-outline"
                label={t('customers.tradeTerms')}
                onPress={() => navigation.navigate('TradeTerms', { customerId })}
              />
            </RowGroup>
            {orders.length > 0 && <SectionHeading title={t('customers.orderHistory')} />}
          </View>
        </>
      }
      footer={
        <QueryView query={ordersQuery}>
          {() =>
            orders.length === 0 && (
              <EmptyListView
                icon="receipt-text-outline"
                title={t('customers.noOrders')}
                message={t('customers.noOrdersHint')}
              />
            )
          }
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({ shortcuts: { paddingBottom: SPACING.gap } });
