import { screen, waitFor } from '@testing-library/react-native';
import { insertRound } from './builders/rounds';
import { createTestDependencies } from './createTestDependencies';
import { openTab, pressButton, renderApp } from './renderApp';

/** Inserts a round with `stops` (see `insertRound`) and opens it. Returns the dependencies. */
export async function openRound(stops, adapterOverrides = {}) {
  const dependencies = { ...(await createTestDependencies()), ...adapterOverrides };
  await insertRound(dependencies, { stops });
  await renderApp(dependencies);
  await openTab('Rounds');
  await pressButton(/Bologna centre/);
  await screen.findByRole('button', { name: 'Add customers' });
  return dependencies;
}

function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Waits until the list shows `expectedTitles`, such as `['09:00 Bar Roma']`. */
export function expectStops(expectedTitles) {
  const getTitles = () => screen.getAllByTestId('stop-title').map((title) => getTextContent(title).replace(/\s/g, ' '));
  return waitFor(() => expect(getTitles()).toEqual(expectedTitles));
}

/** Returns the map's pins, such as `['1 Bar Roma']`. */
export function getMapPins() {
  return screen.getAllByTestId('map-pin').map((pin) => `${getTextContent(pin)} ${pin.props['aria-label']}`);
}
