import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { type CalendarDate, convertToCalendarDate, type DateRange, parseCalendarDate } from './calendarDate';

const PRESET_BOUNDS = {
  today: (today: Date) => [today, today],
  last7Days: (today: Date) => [subDays(today, 6), today],
  thisMonth: (today: Date) => [startOfMonth(today), endOfMonth(today)],
  lastMonth: (today: Date) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  last90Days: (today: Date) => [subDays(today, 89), today],
  last12Months: (today: Date) => [startOfMonth(subMonths(today, 11)), endOfMonth(today)],
  thisYear: (today: Date) => [startOfYear(today), endOfYear(today)],
  lastYear: (today: Date) => [startOfYear(subYears(today, 1)), endOfYear(subYears(today, 1))],
};

export type PeriodPreset = keyof typeof PRESET_BOUNDS;

export type Period = PeriodPreset | DateRange;

export const PERIOD_PRESETS = Object.keys(PRESET_BOUNDS) as PeriodPreset[];

export function resolvePeriod(period: Period, today: CalendarDate): DateRange {
  if (typeof period !== 'string') return period;
  const [startDate, endDate] = PRESET_BOUNDS[period](parseCalendarDate(today)).map(convertToCalendarDate);
  return { startDate, endDate };
}
