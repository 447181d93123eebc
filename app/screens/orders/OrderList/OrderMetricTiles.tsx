import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MetricTile, MetricTileRow } from '@/components/MetricTile';
import { resolvePeriod } from '@/domain/period';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useGetOrderMetricsQuery } from '@/store/orderApi';
import { useSettings } from '@/store/settingsApi';
import type { OrderListFilter } from './OrderFilterChips';

const MISSING_VALUE = '—';

interface OrderMetricTilesProps {
  filter: OrderListFilter;
  onChange(filter: OrderListFilter): void;
}

/** Without a date filter the amount covers this month, since a sum of all time would read every order. */
export function OrderMetricTiles({ filter, onChange }: OrderMetricTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const { currency: defaultCurrency } = useSettings();
  const today = useToday();
  const { period, status, supplierId } = filter;
  const { data, isError } = useGetOrderMetricsQuery({
    supplierId,
    dateRange: resolvePeriod(period ?? 'thisMonth', today),
  });
  const metrics = isError ? undefined : data;
  const amounts = metrics?.signedSubtotals.map(({ subtotalCents, currency }) => formatMoney(subtotalCents, currency));
  const isShowingUnsent = status === 'signed' && !period;
  return (
    <MetricTileRow>
      <MetricTile
        icon="chart-line"
        label={period ? t('orders.signedInPeriod') : t('orders.signedThisMonth', { month: formatDate(today, 'month') })}
        value={amounts ? amounts.join('\n') || formatMoney(0, defaultCurrency) : MISSING_VALUE}
        onPress={() => navigation.navigate('SalesSummary')}
      />
      <MetricTile
        icon="send-clock-outline"
        label={t('orders.notSentYet')}
        value={metrics ? t('orders.orderCount', { count: metrics.unsentOrderCount }) : MISSING_VALUE}
        isSelected={isShowingUnsent}
        onPress={() => onChange({ supplierId, status: isShowingUnsent ? undefined : 'signed' })}
      />
    </MetricTileRow>
  );
}
