import { getFormatter } from './formatter';

test.each([
  ['en-IE', 129005, '€1,290.05'],
  ['en-IE', -50, '-€0.50'],
  ['it-IT', 1290005, '12.900,05\u00a0€'],
  ['en-IE', Number.MAX_SAFE_INTEGER, '€90,071,992,547,409.91'],
])('formats money in %s: %d cents', (locale, cents, expectedText) => {
  expect(getFormatter(locale).formatMoney(cents, 'EUR')).toBe(expectedText);
});

test('formats field input with the local decimal separator and no grouping', () => {
  expect(getFormatter('it-IT').formatMoneyInput(1234550)).toBe('12345,50');
});

test.each([
  ['2027-01-04', '4 Jan'],
  ['2026-10-02', '2 Oct 2026'],
])('formats %s compactly as %s in 2027', (date, expectedText) => {
  expect(getFormatter('en-IE').formatCompactDate(date, '2027-01-10')).toBe(expectedText);
});
