import type { Analysis, AnalysisType } from '@/domain/analysis';
import type { CalendarDate } from '@/domain/calendarDate';
import { type Period, resolvePeriod } from '@/domain/period';

/** The state of the controls. Values that the current type does not use are kept for when it changes back. */
export interface Criteria {
  type: AnalysisType;
  dayCount: number;
  period: Period;
  supplierId?: string;
  category?: string;
  product?: { id: string; name: string };
  kindId?: string;
}

export interface CriteriaProps {
  criteria: Criteria;
  onChange(changes: Partial<Criteria>): void;
}

export const DEFAULT_CRITERIA: Criteria = { type: 'noOrders', dayCount: 60, period: 'last90Days' };

export const CLEARED_FILTERS = { supplierId: undefined, category: undefined, product: undefined, kindId: undefined };

/** Returns whether an optional criterion of the current type is set. */
export function hasFilters({ type, supplierId, category, product, kindId }: Criteria): boolean {
  const filtersByType = {
    noOrders: [supplierId],
    noEvents: [],
    ordered: [supplierId, category, product],
    events: [kindId],
  };
  return filtersByType[type].some(Boolean);
}

export function buildAnalysis(criteria: Criteria, today: CalendarDate): Analysis {
  const { type, dayCount, supplierId, category, product, kindId } = criteria;
  const dateRange = resolvePeriod(criteria.period, today);
  switch (type) {
    case 'noOrders':
      return { type, today, dayCount, supplierId };
    case 'noEvents':
      return { type, today, dayCount };
    case 'ordered':
      return { type, dateRange, supplierId, category, productId: product?.id };
    case 'events':
      return { type, dateRange, kindId };
  }
}
