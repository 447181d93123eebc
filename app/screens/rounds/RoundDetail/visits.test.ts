import { screen } from '@testing-library/react-native';
import { buildPin } from '../../../../test/builders/rounds';
import { pressButton } from '../../../../test/renderApp';
import { openRound } from '../../../../test/roundScreen';

const EXACT_STOP = { name: 'Bar Roma', pin: buildPin(0) };
const APPROXIMATE_STOP = { name: 'Bar Roma', pin: buildPin(0, true) };

async function getStatus({ database }) {
  const [{ status }] = await database.execute('SELECT status FROM round_stops');
  return status;
}

async function getPinColumns({ database }) {
  const [columns] = await database.execute('SELECT lat, lon, is_pin_approximate FROM customers');
  return columns;
}

test.each([
  ['Visited', 'visited'],
  ['Skip', 'skipped'],
])('"%s" stores the status %s', async (label, expectedStatus) => {
  const dependencies = await openRound([EXACT_STOP]);
  await pressButton(label);
  expect(await getStatus(dependencies)).toBe(expectedStatus);
});

test.each(['Visited', 'Skip'])('"%s" can be undone', async (label) => {
  const dependencies = await openRound([EXACT_STOP]);
  await pressButton(label);
  await pressButton('Undo');
  expect(await getStatus(dependencies)).toBe('planned');
});

test('the menu returns a visited stop to planned', async () => {
  const dependencies = await openRound([{ ...EXACT_STOP, status: 'visited' }]);
  await pressButton('Options for Bar Roma');
  await pressButton('Mark as still to visit');
  expect(await getStatus(dependencies)).toBe('planned');
});

test.each([
  ['Log the visit', 'New event'],
  ['Start an order', 'New order'],
])('a visit offers "%s"', async (label, expectedTitle) => {
  await openRound([EXACT_STOP]);
  await pressButton('Visited');
  await pressButton(label);
  // The order editor opens behind its supplier sheet.
  expect(await screen.findByText(expectedTitle, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a visit to an exact pin does not offer the position', async () => {
  await openRound([EXACT_STOP]);
  await pressButton('Visited');
  await screen.findByText('Visited Bar Roma');
  expect(screen.queryByText('Use my position')).toBeNull();
});

test('"Use my position" replaces an approximate pin with an exact one', async () => {
  const dependencies = await openRound([APPROXIMATE_STOP]);
  await pressButton('Visited');
  await pressButton('Use my position');
  await screen.findByText('Pin saved at your position.');
  expect(await getPinColumns(dependencies)).toEqual({
    ...dependencies.locationProvider.position,
    is_pin_approximate: 0,
  });
});

test('an inaccurate position leaves the pin unchanged', async () => {
  const dependencies = await openRound([APPROXIMATE_STOP]);
  dependencies.locationProvider.accuracyMeters = 3000;
  await pressButton('Visited');
  await pressButton('Use my position');
  await screen.findByText(/isn’t accurate enough/);
  expect(await getPinColumns(dependencies)).toEqual({ lat: 44, lon: 11, is_pin_approximate: 1 });
});

test('"Use my position" explains a denied permission', async () => {
  const { permissionManager } = await openRound([APPROXIMATE_STOP]);
  permissionManager.statuses.location = 'denied';
  await pressButton('Visited');
  await pressButton('Use my position');
  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
});
