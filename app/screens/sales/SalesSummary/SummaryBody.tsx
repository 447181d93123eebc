import { useTranslation } from 'react-i18next';
import { MetricTile, MetricTileRow } from '@/components/MetricTile';
import { QueryView } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeading } from '@/components/SectionHeading';
import type { SalesFilter, SalesSummary } from '@/domain/sales';
import { useFormatter } from '@/hooks/useFormatter';
import { useListTopCustomersQuery, useListTopProductsQuery } from '@/store/salesApi';
import { joinDefined } from '@/utils/joinDefined';
import { MonthlyChart } from './MonthlyChart';
import { ShareBars } from './ShareBars';

export function SummaryBody({ summary, filter }: { summary: SalesSummary; filter: SalesFilter }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { currency } = summary;
  const customersQuery = useListTopCustomersQuery({ ...filter, currency });
  const productsQuery = useListTopProductsQuery({ ...filter, currency });
  const supplierShares = summary.suppliers.map((supplier) => ({
    ...supplier,
    caption: joinDefined([
      t('sales.orderCount', { count: supplier.orderCount }),
      supplier.commissionCents > 0 &&
        t('sales.commissionAmount', { amount: formatMoney(supplier.commissionCents, currency) }),
    ]),
  }));

  return (
    <ScrollBody>
      <MetricTileRow>
        <MetricTile
          icon="chart-line"
          label={t('sales.subtotal')}
          value={formatMoney(summary.subtotalCents, currency)}
        />
        <MetricTile
          icon="hand-coin-outline"
          label={t('sales.commission')}
          value={formatMoney(summary.commissionCents, currency)}
        />
        <MetricTile icon="cash-multiple" label={t('sales.total')} value={formatMoney(summary.totalCents, currency)} />
        <MetricTile icon="receipt-text-outline" label={t('tabs.Orders')} value={formatNumber(summary.orderCount)} />
      </MetricTileRow>
      <SectionHeading title={t('sales.byMonth')} />
      <MonthlyChart months={summary.months} currency={currency} />
      <SectionHeading title={t('sales.bySupplier')} />
      <ShareBars sales={supplierShares} summary={summary} />
      <SectionHeading title={t('sales.topCustomers')} />
      <QueryView query={{ ...customersQuery, data: customersQuery.currentData }}>
        {(sales) => <ShareBars sales={sales} summary={summary} />}
      </QueryView>
      <SectionHeading title={t('sales.topProducts')} />
      <QueryView query={{ ...productsQuery, data: productsQuery.currentData }}>
        {(sales) => <ShareBars sales={sales} summary={summary} />}
      </QueryView>
    </ScrollBody>
  );
}
