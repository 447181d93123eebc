import type { TFunction } from 'i18next';
import { type CsvCell, formatCsv } from '../csvExport';
import { formatDiscountInput } from '../discount';
import type { Formatter } from '../formatter';
import type { OrderLine, OrderWithLines } from '../order';

/** Returns a row per line. Each repeats the order's reference, so that the supplier can append files to one sheet. */
export function renderOrderCsv(order: OrderWithLines, t: TFunction, formatter: Formatter): string {
  const getDiscountCell = (line: OrderLine) =>
    line.additionalDiscountPercents?.length ? formatDiscountInput(line, formatter) : line.discountPercent;
  const columns: [heading: string, getCell: (line: OrderLine) => CsvCell][] = [
    [t('orders.order'), () => order.number],
    [t('orders.orderDate'), () => order.orderDate],
    [t('orderDocument.customer'), () => order.customerName],
    [t('tradeTerms.customerCode'), () => order.customerCode],
    [t('orderDocument.columns.code'), (line) => line.code],
    [t('orderDocument.columns.product'), (line) => line.name],
    [t('orderDocument.columns.quantity'), (line) => line.quantity],
    [t('orderDocument.unit'), (line) => line.unit],
    [t('orderDocument.columns.price'), (line) => ({ cents: line.unitPriceCents })],
    [`${t('orderDocument.columns.discount')} %`, getDiscountCell],
    [`${t('orderDocument.columns.vat')} %`, (line) => line.vatPercent],
    [t('orderDocument.columns.amount'), (line) => ({ cents: line.lineTotalCents })],
    [t('orderDocument.currency'), () => order.currency],
    [t('orders.freeGoods'), (line) => (line.isFreeGoods ? t('orderDocument.yes') : null)],
    [t('orders.lineNote'), (line) => line.note ?? null],
  ];
  const rows = order.lines.map((line) => columns.map(([, getCell]) => getCell(line)));
  return formatCsv([columns.map(([heading]) => heading), ...rows], formatter);
}
