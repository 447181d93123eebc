import { createOptionalTextSchema, createPercentSchema, createPriceSchema, createQuantitySchema } from './validation';

test.each([
  ['12.90', 12.9],
  ['12,90', 12.9],
  [' 7 ', 7],
  [',5', 0.5],
  ['0', 0],
])('parses the price %p as %d', (text, expectedPrice) => {
  expect(createPriceSchema().validateSync(text)).toBe(expectedPrice);
});

test.each([
  ['', 'validation.required'],
  ['12abc', 'validation.number'],
  ['1e3', 'validation.number'],
  ['1.234,50', 'validation.number'],
  ['1,800', 'validation.maxDecimals2'],
  ['0.195', 'validation.maxDecimals2'],
  ['-3', 'validation.priceRange'],
])('rejects the price %p with %s', (text, expectedMessage) => {
  expect(() => createPriceSchema().validateSync(text)).toThrow(expectedMessage);
});

test.each(['0', '999999.001', '1000000'])('rejects the quantity %p as out of range', (text) => {
  expect(() => createQuantitySchema().validateSync(text)).toThrow('validation.quantityRange');
});

test('rejects a percentage above 100', () => {
  expect(() => createPercentSchema().validateSync('100.01')).toThrow('validation.percentRange');
});

test('converts blank optional text to null', () => {
  expect(createOptionalTextSchema().validateSync('  ')).toBeNull();
});
