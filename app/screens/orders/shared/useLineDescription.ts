import { useTranslation } from 'react-i18next';
import { formatDiscount } from '@/domain/discount';
import type { OrderLine } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

/** Returns a function that formats a line as `12 × €12.90 · −50+10%`, followed by its note. */
export function useLineDescription(currency: string): (line: OrderLine) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (line) => {
    const quantity = formatter.formatNumber(line.quantity);
    const discount = formatDiscount(line, formatter);
    const pricing = line.isFreeGoods
      ? [t('orders.freeQuantity', { quantity })]
      : [`${quantity} × ${formatter.formatMoney(line.unitPriceCents, currency)}`, discount && `−${discount}`];
    return joinDefined([...pricing, line.note]);
  };
}
