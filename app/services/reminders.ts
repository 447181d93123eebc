import { Mutex } from 'async-mutex';
import {
  selectDueEventIds,
  selectNearestReminders,
  updateNotificationIds,
  updateReminderTime,
} from '@/database/reminderRepository';
import type { Instant } from '@/domain/calendarDate';
import { type Reminder, requireFutureReminder } from '@/domain/reminder';
import { i18n } from '@/lang';
import { translateEventKind } from '@/lang/translateEventKind';
import type { LocalNotification, PermissionStatus } from '@/platform/device';
import type { Dependencies } from './dependencies';

const MAX_BODY_LENGTH = 240;

// Overlapping runs could schedule a reminder that the later run has already cancelled.
const reconciliationMutex = new Mutex();

function buildNotification({ id, customerName, text, kind, reminderAt }: Reminder): LocalNotification {
  const body = text ?? i18n.t('reminders.notificationBody', { kind: translateEventKind(i18n.t, kind) });
  return {
    id,
    title: customerName,
    body: Array.from(body).slice(0, MAX_BODY_LENGTH).join(''),
    deliveryTime: new Date(reminderAt),
  };
}

/** Keeps the notification of a due reminder, whether it is delivered or an inexact alarm is still late with it. */
async function removeObsoleteNotifications(dependencies: Dependencies, nearestIds: string[], now: Date) {
  const { database, notificationScheduler: scheduler } = dependencies;
  const pendingNotifications = await scheduler.listPendingNotifications();
  const deliveredIds = await scheduler.listDeliveredNotificationIds();
  const systemIds = [...pendingNotifications.map(({ id }) => id), ...deliveredIds];
  const dueIds = await selectDueEventIds(database, systemIds, now.toISOString());
  for (const { id, deliveryTime } of pendingNotifications) {
    const isLate = dueIds.includes(id) && deliveryTime <= now;
    if (!isLate && !nearestIds.includes(id)) await scheduler.cancelPendingNotification(id);
  }
  for (const id of deliveredIds) {
    if (!dueIds.includes(id)) await scheduler.dismissDeliveredNotification(id);
  }
}

/** Returns the ids of the events that now have a pending notification. */
async function updateSystemSchedule(dependencies: Dependencies): Promise<string[]> {
  const { database, clock, permissionManager, notificationScheduler } = dependencies;
  const now = clock.getCurrentTime();
  const isPermitted = (await permissionManager.checkPermission('notifications')) === 'granted';
  const reminders = isPermitted ? await selectNearestReminders(database, now.toISOString()) : [];
  const nearestIds = reminders.map(({ id }) => id);
  await removeObsoleteNotifications(dependencies, nearestIds, now);
  // Unchanged reminders are scheduled again too: Android drops alarms on a force stop, yet they stay listed.
  await notificationScheduler.scheduleNotifications(reminders.map(buildNotification), i18n.t('reminders.title'));
  return nearestIds;
}

/**
 * Makes the system's schedule match the database, without prompting. If the system refuses, the reminders are flagged
 * as not scheduled until the next run. Resolves with whether any flag changed. Never rejects, because callers run it
 * after their own commit, and the next launch or foreground repeats it.
 */
export function reconcileReminders(dependencies: Dependencies): Promise<boolean> {
  return reconciliationMutex.runExclusive(async () => {
    const scheduledIds = await updateSystemSchedule(dependencies).catch(() => []);
    return updateNotificationIds(dependencies.database, scheduledIds).catch(() => false);
  });
}

export interface ReminderChange {
  eventId: string;
  /** Null marks the reminder as done. */
  reminderAt: Instant | null;
}

/** Accepts a past time, so that marking a due reminder as done can be undone. */
export async function setReminder(dependencies: Dependencies, { eventId, reminderAt }: ReminderChange) {
  await updateReminderTime(dependencies.database, eventId, reminderAt);
  await reconcileReminders(dependencies);
}

export async function postponeReminder(dependencies: Dependencies, change: ReminderChange & { reminderAt: Instant }) {
  requireFutureReminder(change.reminderAt, dependencies.clock.getCurrentTime());
  await setReminder(dependencies, change);
}

export interface ReminderAccess {
  permissionStatus: PermissionStatus;
  canScheduleExactly: boolean;
}

export async function getReminderAccess(dependencies: Dependencies): Promise<ReminderAccess> {
  return {
    permissionStatus: await dependencies.permissionManager.checkPermission('notifications'),
    canScheduleExactly: await dependencies.notificationScheduler.canScheduleExactly(),
  };
}
