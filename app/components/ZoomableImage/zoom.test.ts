import { clampToViewport, NO_ZOOM, scaleAroundPoint } from './zoom';

const VIEWPORT = { width: 400, height: 800 };

test('keeps the focal point in place while scaling', () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.2, 1],
  [50, 6],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('stops a pan at the edge of the image', () => {
  expect(clampToViewport({ scale: 3, x: 9000, y: -9000 }, VIEWPORT, 1)).toEqual({ scale: 3, x: 400, y: -200 });
});

test('centres the image on an axis where it fits the viewport', () => {
  expect(clampToViewport({ scale: 2, x: 0, y: 90 }, VIEWPORT, 2).y).toBe(0);
});
