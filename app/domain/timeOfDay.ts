import { addMinutes } from 'date-fns/addMinutes';
import { lightFormat } from 'date-fns/lightFormat';

/** `HH:MM`, from 00:00 to 23:59. Sorts as text. */
export type TimeOfDay = string;

export const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export function convertToMinutes(time: TimeOfDay): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns `time` on a fixed local date that has no daylight-saving change, for pickers and formatters. */
export function parseTimeOfDay(time: TimeOfDay): Date {
  return new Date(2020, 0, 15, 0, convertToMinutes(time));
}

export function convertToTimeOfDay(date: Date): TimeOfDay {
  return lightFormat(date, 'HH:mm');
}

export function addMinutesToTime(time: TimeOfDay, minuteCount: number): TimeOfDay {
  return convertToTimeOfDay(addMinutes(parseTimeOfDay(time), minuteCount));
}
