import { screen } from '@testing-library/react-native';
import { insertCustomer } from '../builders/customers';
import { createTestDependencies } from '../createTestDependencies';
import { advanceMinutes, chooseDateTime, openNewEventForm, recordAudio } from '../eventScreens';
import { fillField, pressButton, runInteraction, waitUntilHidden } from '../renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await insertCustomer(dependencies);
  await openNewEventForm(dependencies);
});

test('acceptance 8: a reminder 2 minutes ahead shows a notification that opens its event', async () => {
  const { deliveredNotifications, pressNotification } = dependencies.notificationScheduler;
  await fillField('Notes', 'Bring the samples');
  await pressButton('Remind me', 'switch');
  await chooseDateTime(/^Reminder date/, '2027-01-10T00:00');
  await chooseDateTime(/^Reminder time/, '2027-01-10T10:32');
  await pressButton('Save event');
  await waitUntilHidden('Save event');

  await advanceMinutes(dependencies, 1);
  expect(deliveredNotifications.size).toBe(0);
  await advanceMinutes(dependencies, 1);
  const [notification] = deliveredNotifications.values();
  expect(notification).toMatchObject({ title: 'Alimentari Centrale', body: 'Bring the samples' });
  await runInteraction(() => pressNotification(notification.id));

  expect(await screen.findByRole('heading', { name: 'Edit event' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the samples');
});

test('acceptance 12: 10 seconds of audio show as 0:10 in the timeline and play back', async () => {
  await recordAudio(dependencies, 10_000);
  await pressButton('Stop recording');
  await pressButton('Save event');
  await waitUntilHidden('Save event');

  expect(await screen.findByText('0:10')).toBeOnTheScreen();
  await pressButton('Play recording');

  expect(dependencies.audioPlayer).toMatchObject({ state: 'playing', content: '10000 ms of audio' });
});
