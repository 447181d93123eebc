import { isWholePacks, stepQuantity } from './packSize';

test.each([
  [6, 1, 6, 12],
  [6, -1, 6, 0],
  [7, 1, 6, 12],
  [7, -1, 6, 6],
  [0.2, 1, 0.1, 0.3],
  [2.5, 1, null, 3.5],
])('steps %d by %d with packSize=%p to %d', (quantity, direction, packSize, expectedQuantity) => {
  expect(stepQuantity(quantity, direction, packSize)).toBe(expectedQuantity);
});

test('recognizes whole packs of a decimal size', () => {
  expect([0.3, 0.35].map((quantity) => isWholePacks(quantity, 0.1))).toEqual([true, false]);
});
