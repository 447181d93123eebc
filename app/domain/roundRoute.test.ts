import { buildPin } from '../../test/builders/rounds';
import { measureRoute, shortenRoute } from './roundRoute';

/** Each entry is `[id, pin, status]`. Times are hourly from 10:00. */
function buildStops(entries) {
  return entries.map(([id, pin, status = 'planned'], index) => ({
    id,
    plannedTime: `${10 + index}:00`,
    status,
    customer: { pin },
  }));
}

function formatShortenedRoute(entries) {
  return shortenRoute(buildStops(entries)).map(({ id, plannedTime }) => `${id} ${plannedTime}`);
}

test('the first planned stop stays first, although another start is shorter', () => {
  const entries = [
    ['A', buildPin(2)],
    ['B', buildPin(9)],
    ['C', buildPin(0)],
  ];
  expect(formatShortenedRoute(entries)).toEqual(['A 10:00', 'C 11:00', 'B 12:00']);
});

test.each([
  ['visited', ['X', buildPin(5), 'visited']],
  ['skipped', ['X', buildPin(5), 'skipped']],
  ['unlocated', ['X', null]],
])('a %s stop keeps its time', (_title, fixedEntry) => {
  const entries = [['A', buildPin(0)], ['B', buildPin(9)], fixedEntry, ['C', buildPin(1)]];
  expect(formatShortenedRoute(entries)).toEqual(['A 10:00', 'C 11:00', 'X 12:00', 'B 13:00']);
});

test('measures only the located stops of the status', () => {
  const stops = buildStops([
    ['A', buildPin(0)],
    ['B', buildPin(50), 'skipped'],
    ['C', null],
    ['D', buildPin(3)],
  ]);
  expect(measureRoute(stops, 'planned')).toEqual({
    distanceKm: expect.closeTo(3),
    pointCount: 2,
    isApproximate: false,
  });
});

test('an approximate pin makes the distance approximate', () => {
  const stops = buildStops([
    ['A', buildPin(0)],
    ['B', buildPin(3, true)],
  ]);
  expect(measureRoute(stops, 'planned').isApproximate).toBe(true);
});
