import * as yup from 'yup';
import { type CalendarDate, convertToCalendarDate, type DateRange, type Instant } from './calendarDate';
import type { CustomerPin } from './customer';
import { calculateDistanceKm, type Coordinates } from './distance';
import { createDecimalSchema } from './validation';

export interface OrderCriteria {
  supplierId?: string;
  category?: string;
  productId?: string;
}

export type Analysis =
  | { type: 'noOrders'; today: CalendarDate; dayCount: number; supplierId?: string }
  | { type: 'noEvents'; today: CalendarDate; dayCount: number }
  | ({ type: 'ordered'; dateRange: DateRange } & OrderCriteria)
  | { type: 'events'; dateRange: DateRange; kindId?: string };

export type AnalysisType = Analysis['type'];

export interface AnalysisMatch {
  id: string;
  businessName: string;
  pin: CustomerPin | null;
  /** The date of the latest matching order, or the instant of the latest matching event. */
  lastActivity: CalendarDate | Instant | null;
  /** True when no signed or sent order has the date of `lastActivity`. */
  isFromDraft: boolean;
}

export interface AnalysisResult extends AnalysisMatch {
  distanceKm: number | null;
}

export type AnalysisSort = 'date' | 'distance';

export interface ResultOptions {
  position: Coordinates | null;
  /** Applies only with a `position`. */
  radiusKm: number | null;
  sort: AnalysisSort;
}

export const dayCountSchema = yup.object({
  value: createDecimalSchema({ min: 0, max: 9999, maxDecimals: 2, rangeMessage: 'analyses.dayCountRange' })
    .integer('analyses.dayCountRange')
    .required('validation.required'),
});

export const radiusSchema = yup.object({
  value: createDecimalSchema({ min: 0.1, max: 20_000, maxDecimals: 2, rangeMessage: 'analyses.radiusRange' }).required(
    'validation.required'
  ),
});

export function isInactivityAnalysis(type: AnalysisType): type is 'noOrders' | 'noEvents' {
  return type === 'noOrders' || type === 'noEvents';
}

export function convertActivityToDate(activity: CalendarDate | Instant): CalendarDate {
  return activity.includes('T') ? convertToCalendarDate(new Date(activity)) : activity;
}

/**
 * Adds distances, applies the radius and sorts. `matches` are in date order, which equal distances keep.
 * `excludedCount` is the number of matches that the radius excludes for having no coordinates.
 */
export function buildAnalysisResults(matches: AnalysisMatch[], { position, radiusKm, sort }: ResultOptions) {
  const hasRadius = position !== null && radiusKm !== null;
  const results: AnalysisResult[] = [];
  let excludedCount = 0;
  for (const { id, businessName, pin, lastActivity, isFromDraft } of matches) {
    const distanceKm = position && pin && calculateDistanceKm(position, pin);
    if (hasRadius && distanceKm === null) excludedCount += 1;
    else if (!hasRadius || (distanceKm ?? 0) <= radiusKm) {
      results.push({ id, businessName, pin, lastActivity, isFromDraft, distanceKm });
    }
  }
  if (sort === 'distance') {
    results.sort((left, right) => (left.distanceKm ?? Number.MAX_VALUE) - (right.distanceKm ?? Number.MAX_VALUE));
  }
  return { results, excludedCount };
}
