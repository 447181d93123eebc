import * as yup from 'yup';
import { addCalendarDays, type CalendarDate } from './calendarDate';
import type { CustomerListItem } from './customer';
import { AppError } from './errors';
import type { TimeOfDay } from './timeOfDay';
import { createRequiredTextSchema } from './validation';

export const MAX_STOP_COUNT = 100;

export const roundSchema = yup.object({ name: createRequiredTextSchema(), date: createRequiredTextSchema() });

export type RoundInput = yup.InferType<typeof roundSchema>;

export interface RoundTiming {
  startTime: TimeOfDay;
  intervalMinutes: number;
}

export interface Round extends RoundTiming {
  id: string;
  name: string;
  date: CalendarDate;
}

export interface RoundSummary extends Round {
  stopCount: number;
  visitedCount: number;
  skippedCount: number;
}

export type StopStatus = 'planned' | 'visited' | 'skipped';

/** A list of these is a schedule: it is in time order, and its sequence orders equal times. */
export interface StopTime {
  id: string;
  plannedTime: TimeOfDay;
}

export interface RoundStop extends StopTime {
  status: StopStatus;
  customer: Pick<CustomerListItem, 'id' | 'businessName' | 'address' | 'postalCode' | 'city' | 'pin' | 'lastOrderDate'>;
}

export interface RoundWithStops extends Round {
  stops: RoundStop[];
}

/** Returns the first date after `date`, and not before `today`, that has the weekday of `date`. */
export function getNextWeeklyDate(date: CalendarDate, today: CalendarDate): CalendarDate {
  let nextDate = addCalendarDays(date, 7);
  while (nextDate < today) nextDate = addCalendarDays(nextDate, 7);
  return nextDate;
}

export function assertStopCount(stopCount: number): void {
  if (stopCount > MAX_STOP_COUNT) {
    throw new AppError('tooManyStops', `stopCount=${stopCount} exceeds ${MAX_STOP_COUNT}`, { limit: MAX_STOP_COUNT });
  }
}
