import { getNextWeeklyDate } from './round';

test.each([
  ['an upcoming round', '2027-01-12', '2027-01-19'],
  ['a round of today', '2027-01-10', '2027-01-17'],
  ['a past round', '2026-12-01', '2027-01-12'],
])('the next weekly date of %s has its weekday and is not in the past', (_title, date, expectedDate) => {
  expect(getNextWeeklyDate(date, '2027-01-10')).toBe(expectedDate);
});
