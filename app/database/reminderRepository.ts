import type { Instant } from '@/domain/calendarDate';
import { MAX_SCHEDULED_REMINDERS, type Reminder } from '@/domain/reminder';
import type { SqlExecutor } from './database';
import { selectEvents } from './eventRepository';
import { buildPlaceholders, type Page, updateRow } from './sql';

export interface ReminderSummary {
  reminderCount: number;
  earliestReminderAt: Instant | null;
}

export function selectReminderPage(executor: SqlExecutor, page: Page) {
  const clauses = 'WHERE reminder_at IS NOT NULL ORDER BY reminder_at, events.rowid LIMIT ? OFFSET ?';
  return selectEvents(executor, clauses, [page.limit, page.offset]) as Promise<Reminder[]>;
}

export function selectNearestReminders(executor: SqlExecutor, now: Instant) {
  const clauses = 'WHERE reminder_at > ? ORDER BY reminder_at, events.rowid LIMIT ?';
  return selectEvents(executor, clauses, [now, MAX_SCHEDULED_REMINDERS]) as Promise<Reminder[]>;
}

export async function selectReminderSummary(executor: SqlExecutor): Promise<ReminderSummary> {
  const [summary] = await executor.execute<ReminderSummary>(
    'SELECT count(*) AS reminderCount, min(reminder_at) AS earliestReminderAt FROM events WHERE reminder_at IS NOT NULL'
  );
  return summary;
}

/** Returns those of `eventIds` whose reminder is due. */
export async function selectDueEventIds(executor: SqlExecutor, eventIds: string[], now: Instant): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    `SELECT id FROM events WHERE id IN (${buildPlaceholders(eventIds.length)}) AND reminder_at <= ?`,
    [...eventIds, now]
  );
  return rows.map((row) => row.id);
}

export function updateReminderTime(executor: SqlExecutor, eventId: string, reminderAt: Instant | null) {
  return updateRow(executor, 'events', eventId, { reminder_at: reminderAt });
}

/** Gives a `notification_id` to exactly the events in `scheduledEventIds`. Returns whether any row changed. */
export async function updateNotificationIds(executor: SqlExecutor, scheduledEventIds: string[]): Promise<boolean> {
  const changedRows = await executor.execute(
    `WITH scheduled AS (SELECT value AS id FROM json_each(?))
     UPDATE events SET notification_id = iif(id IN scheduled, id, NULL)
     WHERE id IN (SELECT id FROM scheduled UNION ALL SELECT id FROM events WHERE notification_id IS NOT NULL)
       AND notification_id IS NOT iif(id IN scheduled, id, NULL)
     RETURNING id`,
    [JSON.stringify(scheduledEventIds)]
  );
  return changedRows.length > 0;
}
