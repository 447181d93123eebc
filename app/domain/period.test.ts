import { resolvePeriod } from './period';

test.each([
  ['last7Days', '2028-02-25', '2028-03-02'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['last12Months', '2027-04-01', '2028-03-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('resolves %s on 2028-03-02', (preset, startDate, endDate) => {
  expect(resolvePeriod(preset, '2028-03-02')).toEqual({ startDate, endDate });
});
