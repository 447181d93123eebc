import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { selectEvent } from '@/database/eventRepository';
import { deleteEvent, saveEventDraft } from '@/services/events';
import { getInstantInMinutes, insertEvent } from '../../../../test/builders/events';
import { changeAppState } from '../../../../test/changeAppState';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { advanceMinutes, openNewEventForm, recordAudio } from '../../../../test/eventScreens';
import { fillField, pressButton, renderApp, runInteraction, waitUntilHidden } from '../../../../test/renderApp';

let dependencies;
let scheduler;
let eventId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  dependencies.permissionManager.statuses.notifications = 'granted';
  scheduler = dependencies.notificationScheduler;
  eventId = await insertEvent(dependencies, { text: 'Call back', reminderAt: getInstantInMinutes(dependencies, 2) });
});

/** Unlike `renderApp`, does not wait for the tabs, which a form covers. A new driver object means a new process. */
function launchApp() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  render(<App adapters={{ ...dependencies, sqlDriver: { ...dependencies.sqlDriver } }} />);
}

const pressNotification = (id = eventId) => runInteraction(() => scheduler.pressNotification(id));

test('opens the event of a notification pressed in the background', async () => {
  await renderApp(dependencies);
  await changeAppState('background');

  await pressNotification();
  await changeAppState('active');

  expect(await screen.findByDisplayValue('Call back')).toBeOnTheScreen();
});

test('opens the event of the notification that started the app', async () => {
  scheduler.pressNotification(eventId);

  launchApp();

  expect(await screen.findByDisplayValue('Call back')).toBeOnTheScreen();
});

test('opens one form for a press that is reported twice', async () => {
  await renderApp(dependencies);
  await runInteraction(() => [eventId, eventId].forEach(scheduler.pressNotification));

  await pressButton('Close');

  await waitUntilHidden('Edit event');
});

test('keeps the input of the form that a pressed notification covers', async () => {
  await openNewEventForm(dependencies);
  await fillField('Notes', 'Half written');
  await pressNotification();
  await screen.findByDisplayValue('Call back');

  await pressButton('Close');

  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});

test('says that the event of a pressed notification was deleted', async () => {
  await deleteEvent(dependencies, eventId);
  await renderApp(dependencies);

  await pressNotification();

  expect(await screen.findByText('The event of this reminder has been deleted.')).toBeOnTheScreen();
});

test('schedules missing notifications at launch', async () => {
  scheduler.pendingNotifications.clear();

  await renderApp(dependencies);

  await waitFor(() => expect(scheduler.pendingNotifications.has(eventId)).toBe(true));
});

test('schedules the 51st reminder when the first is delivered', async () => {
  let lastEventId;
  for (let index = 0; index < 50; index++) {
    lastEventId = await insertEvent(dependencies, { reminderAt: getInstantInMinutes(dependencies, 10 + index) });
  }
  await renderApp(dependencies);

  await advanceMinutes(dependencies, 2);

  await waitFor(() => expect(scheduler.pendingNotifications.has(lastEventId)).toBe(true));
});

test('reopens a form with its notes and recording after a kill behind the camera', async () => {
  await openNewEventForm(dependencies);
  await recordAudio(dependencies, 3000);
  await pressButton('Stop recording');
  await fillField('Notes', 'Half written');
  dependencies.mediaPicker.pickMedia = () => new Promise(() => undefined);
  await pressButton('Photo');
  screen.unmount();

  launchApp();

  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
  await pressButton('Play recording');
  expect(dependencies.audioPlayer.content).toBe('3000 ms of audio');
});

test('opens the unfinished edit of the event whose notification started the app', async () => {
  await saveEventDraft(dependencies, { ...(await selectEvent(dependencies.database, eventId)), text: 'Edited' });
  scheduler.pressNotification(eventId);

  launchApp();

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Edited');
});
