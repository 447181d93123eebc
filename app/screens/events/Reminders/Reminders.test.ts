import { screen } from '@testing-library/react-native';
import { getInstantInMinutes, insertEvent } from '../../../../test/builders/events';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { chooseDateTime, openReminders } from '../../../../test/eventScreens';
import { pressButton, renderApp } from '../../../../test/renderApp';

let dependencies;
let eventId;

const insertReminder = (minuteCount, text) =>
  insertEvent(dependencies, { text, reminderAt: getInstantInMinutes(dependencies, minuteCount) });

const getDeliveryTime = () => dependencies.notificationScheduler.pendingNotifications.get(eventId)?.deliveryTime;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  dependencies.permissionManager.statuses.notifications = 'granted';
  eventId = await insertReminder(1, 'Note A');
  dependencies.clock.advanceTime(5 * 60_000);
  dependencies.notificationScheduler.deliverDueNotifications();
});

test('counts the reminders on the Customers tab', async () => {
  await insertReminder(60);

  await renderApp(dependencies);

  expect(await screen.findByRole('button', { name: '2 reminders' })).toBeOnTheScreen();
});

test('groups the reminders as due, today and upcoming', async () => {
  await insertReminder(24 * 60, 'Note C');
  await insertReminder(60, 'Note B');

  await openReminders(dependencies);

  const elements = await screen.findAllByText(/^(Due|Today|Upcoming|Note .)$/);
  expect(elements.map(({ children }) => children[0])).toEqual([
    'Due',
    'Note A',
    'Today',
    'Note B',
    'Upcoming',
    'Note C',
  ]);
});

test('Done removes the reminder', async () => {
  await openReminders(dependencies);

  await pressButton('Done');

  expect(await screen.findByText('No reminders')).toBeOnTheScreen();
});

test('Undo restores a reminder that was marked as done', async () => {
  await openReminders(dependencies);
  await pressButton('Done');
  await screen.findByText('No reminders');

  await pressButton('Undo');

  expect(await screen.findByText('Due 10 Jan, 10:31')).toBeOnTheScreen();
});

test('postpones to a preset', async () => {
  await openReminders(dependencies);
  await pressButton('Postpone');

  await pressButton(/Tomorrow/);

  expect(getDeliveryTime()).toEqual(new Date('2027-01-11T09:00'));
});

test('postpones to a chosen date', async () => {
  await openReminders(dependencies);
  await pressButton('Postpone');
  await pressButton('Choose a date and time…');
  await chooseDateTime(/^Reminder date/, '2027-03-02T00:00');

  await pressButton('Save');

  expect(getDeliveryTime()).toEqual(new Date('2027-03-02T09:00'));
});

test('offers the exact-alarm setting when that permission is missing', async () => {
  dependencies.notificationScheduler.hasExactAlarmPermission = false;
  await openReminders(dependencies);

  await pressButton('Open settings');

  expect(dependencies.notificationScheduler.openExactAlarmSettingsCount).toBe(1);
});

test('schedules the reminders when notifications are allowed from the notice', async () => {
  dependencies.permissionManager.statuses.notifications = 'requestable';
  eventId = await insertReminder(25);
  await openReminders(dependencies);

  await pressButton('Allow notifications');

  expect(getDeliveryTime()).toEqual(new Date('2027-01-10T11:00'));
});
