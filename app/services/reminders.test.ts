import { selectEvent } from '@/database/eventRepository';
import { insertCustomer } from '../../test/builders/customers';
import { getInstantInMinutes, insertEvent } from '../../test/builders/events';
import { createTestDependencies } from '../../test/createTestDependencies';
import { deleteEvent, saveEvent } from './events';
import { postponeReminder, reconcileReminders, setReminder } from './reminders';

const MINUTE_MS = 60_000;

let dependencies;
let scheduler;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  dependencies.permissionManager.statuses.notifications = 'granted';
  scheduler = dependencies.notificationScheduler;
});

const getEvent = (eventId) => selectEvent(dependencies.database, eventId);
const listPendingIds = () => [...scheduler.pendingNotifications.keys()];

function insertReminder(minuteCount, fields = {}) {
  return insertEvent(dependencies, { reminderAt: getInstantInMinutes(dependencies, minuteCount), ...fields });
}

function advanceAndDeliver(minuteCount) {
  dependencies.clock.advanceTime(minuteCount * MINUTE_MS);
  scheduler.deliverDueNotifications();
}

test('schedules one notification with the customer, the notes and the time', async () => {
  const id = await insertReminder(5, { text: 'Bring samples' });

  expect([...scheduler.pendingNotifications.values()]).toEqual([
    { id, title: 'Alimentari Centrale', body: 'Bring samples', deliveryTime: new Date('2027-01-10T10:35:00') },
  ]);
});

test('names the kind in the notification of an event without notes', async () => {
  const eventId = await insertReminder(5);

  expect(scheduler.pendingNotifications.get(eventId).body).toBe('Follow up: Direct visit');
});

test('reschedules an edited reminder', async () => {
  const eventId = await insertReminder(5);

  await saveEvent(dependencies, { ...(await getEvent(eventId)), reminderAt: getInstantInMinutes(dependencies, 60) });

  expect(await scheduler.listPendingNotifications()).toMatchObject([{ deliveryTime: new Date('2027-01-10T11:30:00') }]);
});

test('cancels the notification of a removed reminder', async () => {
  const eventId = await insertReminder(5);

  await saveEvent(dependencies, { ...(await getEvent(eventId)), reminderAt: null });

  expect(listPendingIds()).toEqual([]);
});

test('cancels the notification of a deleted event', async () => {
  await deleteEvent(dependencies, await insertReminder(5));

  expect(listPendingIds()).toEqual([]);
});

test.each([-1, 0])('rejects a reminder %i minutes from now', async (minuteCount) => {
  await expect(insertReminder(minuteCount)).rejects.toMatchObject({ code: 'reminderInPast' });
});

test('saves an event whose unchanged reminder has passed', async () => {
  const eventId = await insertReminder(5);
  advanceAndDeliver(10);

  await saveEvent(dependencies, { ...(await getEvent(eventId)), text: 'Edited' });

  expect(await getEvent(eventId)).toMatchObject({ text: 'Edited' });
});

test('saves the reminder as not scheduled when the permission is denied', async () => {
  dependencies.permissionManager.statuses.notifications = 'denied';

  const eventId = await insertReminder(5);

  expect(await getEvent(eventId)).toMatchObject({ reminderAt: expect.any(String), isReminderScheduled: false });
  expect(listPendingIds()).toEqual([]);
});

test('saves the reminder as not scheduled when the system fails', async () => {
  scheduler.scheduleNotifications = () => Promise.reject(new Error('Alarm limit reached'));

  expect(await getEvent(await insertReminder(5))).toMatchObject({ isReminderScheduled: false });
});

test('does not prompt for the permission', async () => {
  dependencies.permissionManager.statuses.notifications = 'requestable';

  await insertReminder(5);

  expect(dependencies.permissionManager.statuses.notifications).toBe('requestable');
});

test('cancels a notification that has no event', async () => {
  await scheduler.scheduleNotifications([{ id: 'unknown', deliveryTime: new Date('2027-02-01') }]);

  await reconcileReminders(dependencies);

  expect(listPendingIds()).toEqual([]);
});

test('keeps the notification that an inexact alarm has yet to deliver', async () => {
  const eventId = await insertReminder(5);
  dependencies.clock.advanceTime(6 * MINUTE_MS);

  await reconcileReminders(dependencies);

  expect(listPendingIds()).toEqual([eventId]);
});

test('keeps the delivered notification of a due reminder', async () => {
  const eventId = await insertReminder(5);
  advanceAndDeliver(5);

  await reconcileReminders(dependencies);

  expect(await scheduler.listDeliveredNotificationIds()).toEqual([eventId]);
});

test('dismisses the delivered notification of a reminder that is done', async () => {
  const eventId = await insertReminder(5);
  advanceAndDeliver(5);

  await setReminder(dependencies, { eventId, reminderAt: null });

  expect(await scheduler.listDeliveredNotificationIds()).toEqual([]);
});

test('rejects a postponement to a past time', async () => {
  const change = { eventId: await insertReminder(5), reminderAt: getInstantInMinutes(dependencies, -5) };

  await expect(postponeReminder(dependencies, change)).rejects.toMatchObject({ code: 'reminderInPast' });
});

test('reports no change when the schedule already matches', async () => {
  await insertReminder(5);

  expect(await reconcileReminders(dependencies)).toBe(false);
});

describe('with 70 reminders', () => {
  let eventIds;

  beforeEach(async () => {
    const customerId = await insertCustomer(dependencies);
    eventIds = [];
    for (let minuteCount = 70; minuteCount > 0; minuteCount--) {
      eventIds.unshift(await insertReminder(minuteCount, { customerId }));
    }
  });

  test('schedules the nearest 50', () => {
    expect(new Set(listPendingIds())).toEqual(new Set(eventIds.slice(0, 50)));
  });

  test('schedules the rest as time passes', async () => {
    advanceAndDeliver(20);

    await reconcileReminders(dependencies);

    expect(new Set(listPendingIds())).toEqual(new Set(eventIds.slice(20)));
  });

  test('does not flag a waiting reminder as not scheduled', async () => {
    expect(await getEvent(eventIds[69])).toMatchObject({ isReminderScheduled: true });
  });
});
