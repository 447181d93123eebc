import { buildFileName } from './fileName';

test.each([
  ['Order 4 - Caffè Roma', 'Order 4 - Caffè Roma.pdf'],
  ['../../A/B: 100% "x"', 'A B 100 x.pdf'],
  ['///', 'file.pdf'],
])('converts %p to %p', (baseName, expectedName) => {
  expect(buildFileName(baseName, 'pdf')).toBe(expectedName);
});
