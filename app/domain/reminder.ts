import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type CalendarDate, type Instant, parseCalendarDate } from './calendarDate';
import { AppError } from './errors';
import type { EventListItem } from './event';

/** Android keeps at most 50 pending notifications, and iOS 64. */
export const MAX_SCHEDULED_REMINDERS = 50;

const MORNING = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export type Reminder = EventListItem & { reminderAt: Instant };

export type ReminderGroup = 'due' | 'today' | 'upcoming';

const PRESETS = {
  inAnHour: (now: Date) => startOfMinute(addHours(now, 1)),
  tomorrow: (now: Date) => set(addDays(now, 1), MORNING),
  inAWeek: (now: Date) => set(addDays(now, 7), MORNING),
  inAMonth: (now: Date) => set(addMonths(now, 1), MORNING),
};

export type ReminderPreset = keyof typeof PRESETS;

export function calculatePresetTime(preset: ReminderPreset, now: Date): Instant {
  return PRESETS[preset](now).toISOString();
}

export function isReminderDue(reminderAt: Instant, now: Date): boolean {
  return new Date(reminderAt) <= now;
}

export function getReminderGroup(reminderAt: Instant, now: Date): ReminderGroup {
  if (isReminderDue(reminderAt, now)) return 'due';
  return isSameDay(reminderAt, now) ? 'today' : 'upcoming';
}

export function requireFutureReminder(reminderAt: Instant, now: Date): void {
  if (isReminderDue(reminderAt, now)) {
    throw new AppError('reminderInPast', `reminderAt=${reminderAt} is not after now=${now.toISOString()}`);
  }
}

/** Returns the local `date` at the hour and minute of `time`. */
export function combineDateAndTime(date: CalendarDate, time: Date): Instant {
  return set(parseCalendarDate(date), { hours: time.getHours(), minutes: time.getMinutes() }).toISOString();
}
