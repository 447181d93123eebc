import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp, runInteraction } from './renderApp';

/** Starts the app and opens the Events tab of the customer that `insertCustomer` creates by default. */
export async function openTimeline(dependencies) {
  await renderApp(dependencies);
  await pressButton(/Alimentari Centrale/);
  await pressButton(/^Events/, 'tab');
}

export async function openNewEventForm(dependencies) {
  await openTimeline(dependencies);
  await pressButton('New event');
}

export async function openReminders(dependencies) {
  await renderApp(dependencies);
  await pressButton(/reminder/i);
}

/** Starts a recording in the open form and lets it run for `durationMs`. */
export async function recordAudio({ audioRecorder }, durationMs) {
  await pressButton('Audio');
  await screen.findByRole('button', { name: 'Stop recording' });
  await runInteraction(() => audioRecorder.advanceTime(durationMs));
}

/** Opens the date or time field whose label matches `name`, and confirms the local `time`. */
export async function chooseDateTime(name, time) {
  await pressButton(name);
  await runInteraction(() => fireEvent(screen.getByTestId('date-time-input'), 'confirm', new Date(time)));
}

/** Advances the clock, and lets the system deliver the notifications that are due. */
export function advanceMinutes({ clock, notificationScheduler }, minuteCount) {
  return runInteraction(() => {
    clock.advanceTime(minuteCount * 60_000);
    notificationScheduler.deliverDueNotifications();
  });
}
