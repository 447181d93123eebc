import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';

/** Starts the whole app on `adapters`, which may be the result of `createTestDependencies`. */
export async function renderApp(adapters) {
  // RTK Query expires its cache on a timer, which must not outlive the test.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  render(<App adapters={adapters} />);
  await screen.findByRole('heading', { name: /^(Customers|Clienti)$/ });
}

/** Runs `interaction` and the asynchronous work that it starts. */
export function runInteraction(interaction) {
  return act(async () => {
    await interaction();
    await new Promise(setImmediate);
  });
}

/** Waits for the control and presses it. With several matches, the topmost (last rendered) is pressed. */
export async function pressButton(name, role = 'button') {
  const matches = await screen.findAllByRole(role, { name });
  // The handler is not awaited, because it may wait for the answer to a confirmation.
  await runInteraction(() => void fireEvent.press(matches.at(-1)));
}

export async function openTab(name) {
  const tab = await screen.findByLabelText(name);
  await runInteraction(() => fireEvent.press(tab));
}

export async function fillField(label, text) {
  const matches = await screen.findAllByLabelText(label);
  await runInteraction(() => fireEvent.changeText(matches.at(-1), text));
}

export function waitUntilHidden(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}
