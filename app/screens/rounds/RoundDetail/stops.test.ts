import { fireEvent, screen } from '@testing-library/react-native';
import { buildPin } from '../../../../test/builders/rounds';
import { pressButton, runInteraction } from '../../../../test/renderApp';
import { expectStops, getMapPins, openRound } from '../../../../test/roundScreen';

const STOPS = [
  { name: 'A', time: '09:00', pin: buildPin(0) },
  { name: 'B', time: '10:00', pin: buildPin(8) },
  { name: 'C', time: '11:00', pin: buildPin(3) },
];

const STOPS_WITH_UNLOCATED = [STOPS[0], { ...STOPS[1], pin: null, address: 'Via Roma 1' }, STOPS[2]];

const ORIGINAL_TITLES = ['09:00 A', '10:00 B', '11:00 C'];

async function chooseStopOption(name, option) {
  await pressButton(`Options for ${name}`);
  await pressButton(option);
}

function dropStop(from, to) {
  return runInteraction(() => fireEvent(screen.getByTestId('stop-list'), 'dragEnd', { from, to }));
}

describe('map and navigation', () => {
  test('an unlocated stop is listed and leaves a gap in the pin numbers', async () => {
    await openRound(STOPS_WITH_UNLOCATED);
    await expectStops(ORIGINAL_TITLES);
    expect(getMapPins()).toEqual(['1 A', '3 C']);
  });

  test('an unlocated stop has Navigate disabled', async () => {
    await openRound(STOPS_WITH_UNLOCATED);
    expect(screen.getByRole('button', { name: 'Navigate to B' })).toBeDisabled();
  });

  test('the list works without a Maps key', async () => {
    await openRound(STOPS, { PinMapView: null });
    expect(screen.queryByTestId('pin-map')).toBeNull();
    await expectStops(ORIGINAL_TITLES);
  });

  test('the full map pans and zooms', async () => {
    await openRound(STOPS);
    await pressButton('Open the full map');
    expect((await screen.findAllByTestId('pin-map')).at(-1)).toHaveProp('isInteractive', true);
  });

  test('tapping a stop opens directions', async () => {
    const { urlOpener } = await openRound(STOPS);
    await pressButton(/09:00/);
    expect(urlOpener.openedUrls).toEqual(['maps://?daddr=44.000000,11.000000']);
  });

  test('a stop with an approximate pin navigates to the written address', async () => {
    const { urlOpener } = await openRound([
      { name: 'A', pin: buildPin(0, true), address: 'Via Roma 1', city: 'Imola' },
    ]);
    await pressButton(/Via Roma 1, Imola · Approximate pin/);
    expect(urlOpener.openedUrls).toEqual(['maps://?daddr=Via%20Roma%201%2C%20Imola']);
  });

  test('a route through an approximate pin has an approximate distance', async () => {
    await openRound([STOPS[0], { ...STOPS[1], pin: buildPin(8, true) }]);
    expect(screen.getByText('About 8 km in a straight line')).toBeOnTheScreen();
  });

  test('shows a message when no app opens the URL', async () => {
    const { urlOpener } = await openRound(STOPS);
    urlOpener.hasHandler = false;
    await pressButton('Navigate to A');
    expect(await screen.findByText(/No maps app/)).toBeOnTheScreen();
  });
});

describe('sequence', () => {
  test('a drop reassigns the times', async () => {
    await openRound(STOPS);
    await dropStop(2, 0);
    await expectStops(['09:00 C', '10:00 A', '11:00 B']);
  });

  test('a drop that cannot be stored shows the error and restores the sequence', async () => {
    const { database } = await openRound(STOPS);
    await database.execute(
      "CREATE TRIGGER fail BEFORE UPDATE ON round_stops BEGIN SELECT RAISE(ABORT, 'disk is full'); END"
    );
    await dropStop(2, 0);
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    await expectStops(ORIGINAL_TITLES);
  });

  test.each([
    ['Move up', ['09:00 B', '10:00 A', '11:00 C']],
    ['Move down', ['09:00 A', '10:00 C', '11:00 B']],
  ])('"%s" reorders without dragging', async (option, expectedTitles) => {
    await openRound(STOPS);
    await chooseStopOption('B', option);
    await expectStops(expectedTitles);
  });

  test('a changed time keeps the list in time order', async () => {
    await openRound(STOPS);
    await chooseStopOption('A', /Change time/);
    await runInteraction(() =>
      fireEvent(screen.getByTestId('date-time-input'), 'confirm', new Date(2027, 0, 1, 10, 30))
    );
    await expectStops(['10:00 B', '10:30 A', '11:00 C']);
  });

  test('removing a stop keeps the other times', async () => {
    await openRound(STOPS);
    await chooseStopOption('B', 'Remove from round');
    await pressButton('Remove');
    await expectStops(['09:00 A', '11:00 C']);
  });

  test('"Shorten route" resequences the stops and shows the saving', async () => {
    await openRound(STOPS);
    await pressButton('Shorten route');
    await expectStops(['09:00 A', '10:00 C', '11:00 B']);
    expect(screen.getByText('5 km shorter')).toBeOnTheScreen();
  });

  test('"Shorten route" can be undone', async () => {
    await openRound(STOPS);
    await pressButton('Shorten route');
    await pressButton('Undo');
    await expectStops(ORIGINAL_TITLES);
  });

  test('a later change ends the undo of "Shorten route"', async () => {
    await openRound(STOPS);
    await pressButton('Shorten route');
    await screen.findByText('5 km shorter');
    await chooseStopOption('A', 'Move down');
    await expectStops(['09:00 C', '10:00 A', '11:00 B']);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('"Shorten route" reports a route that is already short', async () => {
    await openRound([STOPS[0], STOPS[1], { ...STOPS[2], pin: buildPin(9) }]);
    await pressButton('Shorten route');
    expect(await screen.findByText('No shorter route was found.')).toBeOnTheScreen();
  });
});
