import { formatCsv } from './csvExport';
import { getFormatter } from './formatter';

const formatRow = (cells, locale = 'en-IE') => formatCsv([cells], getFormatter(locale)).slice(1, -2);

test('starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['Caffè'], ['Tè']], getFormatter('en-IE'))).toBe('\ufeffCaffè\r\nTè\r\n');
});

test.each([
  ['en-IE', 'Oil,1.5,1234.50,'],
  ['it-IT', 'Oil;1,5;1234,50;'],
])('uses the separators of %s', (locale, expectedRow) => {
  expect(formatRow(['Oil', 1.5, { cents: 123_450 }, null], locale)).toBe(expectedRow);
});

test.each(['=1+1', '+39 051', '-2+3', '@SUM(A1)'])('keeps %p as text', (text) => {
  expect(formatRow([text])).toBe(`'${text}`);
});

test('keeps a formula of several lines as text', () => {
  expect(formatRow(['=1+1\nx'])).toBe(`"'=1+1\nx"`);
});

test('quotes text that contains the delimiter of another locale', () => {
  expect(formatRow(['a;=1+1'])).toBe('"a;=1+1"');
});

test('leaves a negative number as a number', () => {
  expect(formatRow([-2, { cents: -5 }])).toBe('-2,-0.05');
});
