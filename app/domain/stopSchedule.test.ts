import fc from 'fast-check';
import { changeStopTime, generateAppendedTimes, generateStopTimes, moveStop } from './stopSchedule';
import { addMinutesToTime } from './timeOfDay';

const STOPS = [
  { id: 'A', plannedTime: '09:00' },
  { id: 'B', plannedTime: '10:00' },
  { id: 'C', plannedTime: '11:00' },
];

function formatStops(stops) {
  return stops.map(({ id, plannedTime }) => `${id} ${plannedTime}`);
}

test('moving a stop up reassigns the same times in the new sequence', () => {
  expect(formatStops(moveStop(STOPS, 2, 0))).toEqual(['C 09:00', 'A 10:00', 'B 11:00']);
});

test('moving a stop down reassigns the same times in the new sequence', () => {
  expect(formatStops(moveStop(STOPS, 0, 1))).toEqual(['B 09:00', 'A 10:00', 'C 11:00']);
});

test('a changed time moves only that stop', () => {
  expect(formatStops(changeStopTime(STOPS, 2, '08:15'))).toEqual(['C 08:15', 'A 09:00', 'B 10:00']);
});

test('a stop that takes the time of another follows it', () => {
  expect(formatStops(changeStopTime(STOPS, 0, '10:00'))).toEqual(['B 10:00', 'A 10:00', 'C 11:00']);
});

test('an unchanged time keeps the sequence of equal times', () => {
  const stops = STOPS.map((stop) => ({ ...stop, plannedTime: '09:00' }));
  expect(changeStopTime(stops, 0, '09:00')).toEqual(stops);
});

test('spaces times by the interval', () => {
  expect(generateStopTimes({ startTime: '08:30', intervalMinutes: 45 }, 3)).toEqual(['08:30', '09:15', '10:00']);
});

test('reduces an interval that would pass midnight', () => {
  expect(generateStopTimes({ startTime: '22:00', intervalMinutes: 60 }, 3)).toEqual(['22:00', '22:59', '23:58']);
});

test('generated times are valid and ascending for any timing', () => {
  const ranges = [
    { min: 0, max: 1439 },
    { min: 1, max: 120 },
    { min: 0, max: 100 },
  ];
  fc.assert(
    fc.property(...ranges.map((range) => fc.integer(range)), (startMinutes, intervalMinutes, stopCount) => {
      const times = generateStopTimes(
        { startTime: addMinutesToTime('00:00', startMinutes), intervalMinutes },
        stopCount
      );
      expect(times.filter((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time))).toHaveLength(stopCount);
      expect(times).toEqual([...times].sort());
    }),
    { seed: 5 }
  );
});

test.each([
  ['start at the start time of an empty round', [], ['08:00', '08:30']],
  ['follow the last stop', STOPS, ['11:30', '12:00']],
  ['stay before midnight', [{ id: 'A', plannedTime: '23:59' }], ['23:59', '23:59']],
])('appended times %s', (_title, stops, expectedTimes) => {
  expect(generateAppendedTimes({ startTime: '08:00', intervalMinutes: 30 }, stops, 2)).toEqual(expectedTimes);
});
