import type { OrderLine } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

/** Returns a function that formats a line as `12 × €12.90 · −10%`. */
export function useLineDescription(currency: string): (line: OrderLine) => string {
  const { formatNumber, formatMoney, formatPercent } = useFormatter();
  return (line) =>
    joinDefined([
      `${formatNumber(line.quantity)} × ${formatMoney(line.unitPriceCents, currency)}`,
      line.discountPercent > 0 && `−${formatPercent(line.discountPercent)}`,
    ]);
}
