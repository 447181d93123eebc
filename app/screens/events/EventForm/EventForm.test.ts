import { screen } from '@testing-library/react-native';
import { insertCustomer } from '../../../../test/builders/customers';
import { getInstantInMinutes, insertEvent } from '../../../../test/builders/events';
import { changeAppState } from '../../../../test/changeAppState';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { chooseDateTime, openNewEventForm, openReminders, openTimeline } from '../../../../test/eventScreens';
import { fillField, pressButton, waitUntilHidden } from '../../../../test/renderApp';

let dependencies;
let customerId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  customerId = await insertCustomer(dependencies);
});

async function saveForm() {
  await pressButton('Save event');
  await waitUntilHidden('Save event');
}

test('saves the kind, date, time and notes', async () => {
  await openNewEventForm(dependencies);
  await pressButton('Phone call', 'radio');
  await chooseDateTime(/^Date/, '2027-01-08T00:00');
  await chooseDateTime(/^Time/, '2027-01-10T16:05');
  await fillField('Notes', 'Delivery arrived');

  await saveForm();

  expect(await screen.findByRole('button', { name: /Phone call/ })).toHaveTextContent(
    'Phone call8 Jan, 16:05Delivery arrived'
  );
});

test('selects a kind that is created in the form', async () => {
  await openNewEventForm(dependencies);
  await pressButton('New kind');
  await fillField('Name', 'Tasting');

  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: 'Tasting' })).toBeChecked();
});

test('asks for the customer when it opens without one', async () => {
  await openReminders(dependencies);
  await pressButton('New event');

  await pressButton(/Alimentari Centrale/);

  expect(await screen.findByRole('button', { name: 'Customer: Alimentari Centrale' })).toBeOnTheScreen();
});

test('refuses to save without a customer', async () => {
  await openReminders(dependencies);
  await pressButton('New event');
  await pressButton('Close');

  await pressButton('Save event');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a customer.');
});

test('refuses a reminder in the past', async () => {
  await openNewEventForm(dependencies);
  await pressButton('Remind me', 'switch');
  await chooseDateTime(/^Reminder date/, '2027-01-09T00:00');

  await pressButton('Save event');

  expect(screen.getAllByText(/This time has passed/)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Save event' })).toBeOnTheScreen();
});

test('deletes an event after confirmation', async () => {
  await insertEvent(dependencies, { customerId });
  await openTimeline(dependencies);
  await pressButton(/Direct visit/);

  await pressButton('Delete event');
  await pressButton('Delete');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('marks a due reminder as done', async () => {
  await insertEvent(dependencies, { customerId, reminderAt: getInstantInMinutes(dependencies, 1) });
  dependencies.clock.advanceTime(60_000);
  await openReminders(dependencies);
  await pressButton(/Alimentari Centrale/);

  await pressButton('Mark as done');

  expect(await screen.findByText('No reminders')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  beforeEach(async () => {
    dependencies.permissionManager.statuses.notifications = 'denied';
    await openNewEventForm(dependencies);
    await pressButton('Tomorrow', 'radio');
  });

  test('gives the reason and opens the settings', async () => {
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(dependencies.permissionManager.openSettingsCount).toBe(1);
  });

  test('removes the notice once they are allowed', async () => {
    await screen.findByText(/Notifications are off/);
    dependencies.permissionManager.statuses.notifications = 'granted';

    await changeAppState('active');

    await waitUntilHidden(/Notifications are off/);
  });

  test('saves the reminder as not scheduled', async () => {
    await saveForm();

    expect(await screen.findByText('11 Jan, 09:00 · Not scheduled')).toBeOnTheScreen();
  });

  test('schedules the saved reminder once they are allowed', async () => {
    await saveForm();
    dependencies.permissionManager.statuses.notifications = 'granted';

    await changeAppState('active');

    expect(await screen.findByText('Reminder 11 Jan, 09:00')).toBeOnTheScreen();
  });
});
