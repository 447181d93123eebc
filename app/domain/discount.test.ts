import { createDiscountTextSchema, formatDiscount, parseDiscount } from './discount';
import { getFormatter } from './formatter';

const parseTypedText = (text) => parseDiscount(createDiscountTextSchema().validateSync(text));

test.each([
  ['', ''],
  ['0', ''],
  ['10', '10%'],
  ['10+50', '10+50%'],
  [' 45% + 2,5% ', '45+2.5%'],
])('prints the typed discount %p as %p', (text, expectedText) => {
  expect(formatDiscount(parseTypedText(text), getFormatter('en-IE'))).toBe(expectedText);
});

test.each([
  ['50+', 'orders.discountFormat'],
  ['1+1+1+1+1+1', 'orders.discountFormat'],
  ['50+101', 'validation.percentRange'],
  ['50+1.234', 'validation.maxDecimals2'],
  ['half', 'validation.number'],
])('rejects %p with the message %s', (text, expectedMessage) => {
  expect(() => parseTypedText(text)).toThrow(expectedMessage);
});
