import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { type CalendarDate, convertToCalendarDate, type DateRange, parseCalendarDate } from './calendarDate';

export interface SalesFilter {
  dateRange: DateRange;
  supplierId?: string;
}

/** Sums over signed and sent orders of one currency. */
interface SalesAmounts {
  orderCount: number;
  subtotalCents: number;
  totalCents: number;
  commissionCents: number;
}

/** The sales of one supplier in one month and currency. */
export interface SalesGroup extends SalesAmounts {
  currency: string;
  /** The first day of the month. */
  month: CalendarDate;
  supplierId: string;
  supplierName: string;
}

export interface RankedSale {
  id: string;
  name: string;
  subtotalCents: number;
}

export interface MonthlySale {
  month: CalendarDate;
  subtotalCents: number;
}

export interface SalesSummary extends SalesAmounts {
  currency: string;
  /** Every month from the first sale to the last, including those without sales. */
  months: MonthlySale[];
  /** In descending order of subtotal. */
  suppliers: (RankedSale & SalesAmounts)[];
}

function sumAmounts(groups: SalesAmounts[]): SalesAmounts {
  const sumField = (field: keyof SalesAmounts) => groups.reduce((sum, group) => sum + group[field], 0);
  return {
    orderCount: sumField('orderCount'),
    subtotalCents: sumField('subtotalCents'),
    totalCents: sumField('totalCents'),
    commissionCents: sumField('commissionCents'),
  };
}

function partitionGroups(groups: SalesGroup[], field: 'currency' | 'month' | 'supplierId'): Map<string, SalesGroup[]> {
  const partitions = new Map<string, SalesGroup[]>();
  for (const group of groups) partitions.set(group[field], [...(partitions.get(group[field]) ?? []), group]);
  return partitions;
}

function listMonthlySales(groups: SalesGroup[]): MonthlySale[] {
  const groupsByMonth = partitionGroups(groups, 'month');
  const months = Array.from(groupsByMonth.keys()).sort().map(parseCalendarDate);
  return eachMonthOfInterval({ start: months[0], end: months[months.length - 1] })
    .map(convertToCalendarDate)
    .map((month) => ({ month, subtotalCents: sumAmounts(groupsByMonth.get(month) ?? []).subtotalCents }));
}

/** Returns one summary per currency, since sums never mix currencies; the one with most orders is first. */
export function summarizeSales(groups: SalesGroup[]): SalesSummary[] {
  return Array.from(partitionGroups(groups, 'currency'), ([currency, currencyGroups]) => ({
    currency,
    ...sumAmounts(currencyGroups),
    months: listMonthlySales(currencyGroups),
    suppliers: Array.from(partitionGroups(currencyGroups, 'supplierId'), ([id, supplierGroups]) => ({
      id,
      name: supplierGroups[0].supplierName,
      ...sumAmounts(supplierGroups),
    })).sort((left, right) => right.subtotalCents - left.subtotalCents),
  })).sort((left, right) => right.orderCount - left.orderCount);
}
