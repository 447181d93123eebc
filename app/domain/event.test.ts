import { formatDuration } from './event';

test.each([
  [0, '0:00'],
  [9.9, '0:09'],
  [10, '0:10'],
  [754, '12:34'],
  [3605, '1:00:05'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
