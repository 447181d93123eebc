import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in the device's time zone. */
export type CalendarDate = string;

/** ISO 8601 in UTC. */
export type Instant = string;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function convertToCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the local start of the day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return convertToCalendarDate(addDays(parseCalendarDate(date), dayCount));
}
