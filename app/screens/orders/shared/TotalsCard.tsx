import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/Card';
import type { OrderWithLines } from '@/domain/order';
import { calculateOrderTotals } from '@/domain/orderTotals';
import { useFormatter } from '@/hooks/useFormatter';
import { AmountRow } from './AmountRow';

export function TotalsCard({ order: { lines, currency } }: { order: OrderWithLines }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const totals = useMemo(() => calculateOrderTotals(lines), [lines]);
  return (
    <Card>
      <AmountRow label={t('orders.subtotal')} cents={totals.subtotalCents} currency={currency} />
      {totals.vatByRate.map(({ vatPercent, vatCents }) => (
        <AmountRow
          key={vatPercent}
          label={t('orders.vatAtRate', { rate: formatPercent(vatPercent) })}
          cents={vatCents}
          currency={currency}
        />
      ))}
      <Divider />
      <AmountRow isTotal label={t('orders.total')} cents={totals.totalCents} currency={currency} />
    </Card>
  );
}
