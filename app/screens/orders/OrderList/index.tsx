import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BackupNotice } from '@/components/BackupNotice';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { MenuButton } from '@/components/MenuButton';
import { OrderRow } from '@/components/OrderRow';
import { PagedList } from '@/components/PagedList';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import { resolvePeriod } from '@/domain/period';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useListOrdersByDayInfiniteQuery } from '@/store/orderApi';
import { OrderFilterChips, type OrderListFilter } from './OrderFilterChips';
import { OrderMetricTiles } from './OrderMetricTiles';

export function OrderListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [filter, setFilter] = useState<OrderListFilter>({});
  const { period, status, supplierId } = filter;
  const ordersQuery = useListOrdersByDayInfiniteQuery({
    status,
    supplierId,
    dateRange: period && resolvePeriod(period, today),
  });
  const isFirstUse = !period && !status && !supplierId && ordersQuery.currentData?.pages[0].length === 0;
  const createOrder = () => navigation.navigate('OrderEditor', {});

  function formatDay(date: CalendarDate): string {
    if (date === today) return t('periods.today');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'long');
  }

  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Orders')}>
        {!isFirstUse && (
          <>
            <MenuButton
              title={t('tabs.Orders')}
              options={[
                {
                  icon: 'chart-line',
                  label: t('orders.salesSummary'),
                  onPress: () => navigation.navigate('SalesSummary'),
                },
              ]}
            />
            <PillButton
              icon="plus"
              label={t('common.new')}
              accessibilityLabel={t('orders.new')}
              onPress={createOrder}
            />
          </>
        )}
      </TitleBar>
      {!isFirstUse && (
        <View style={LAYOUT.controls}>
          <OrderFilterChips filter={filter} onChange={setFilter} />
          <OrderMetricTiles filter={filter} onChange={setFilter} />
        </View>
      )}
      <PagedList
        query={ordersQuery}
        header={<BackupNotice />}
        renderItem={(order, previousOrder) => (
          <>
            {order.orderDate !== previousOrder?.orderDate && (
              <View style={[LAYOUT.spreadRow, styles.day]}>
                <AppText role="heading" variant="label" weight="bold" style={LAYOUT.shrink}>
                  {formatDay(order.orderDate)}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {t('orders.orderCount', { count: order.dayOrderCount })}
                </AppText>
              </View>
            )}
            <OrderRow order={order} />
          </>
        )}
        emptyView={
          isFirstUse ? (
            <EmptyListView
              icon="receipt-text-outline"
              title={t('orders.empty.title')}
              message={t('orders.empty.message')}
              action={{ icon: 'plus', label: t('orders.empty.action'), onPress: createOrder }}
            />
          ) : (
            <NoMatchView onClear={() => setFilter({})} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: 4, paddingVertical: SPACING.gap } });
