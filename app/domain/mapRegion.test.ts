import { calculateMapRegion } from './mapRegion';

test('centres the region on the points, with a margin', () => {
  const region = calculateMapRegion([
    { lat: 44, lon: 10 },
    { lat: 45, lon: 12 },
  ]);

  expect(region).toEqual({ lat: 44.5, lon: 11, latSpan: 1.4, lonSpan: 2.8 });
});

test('gives identical points a street-sized region', () => {
  const point = { lat: 44, lon: 10 };

  expect(calculateMapRegion([point, point])).toEqual({ ...point, latSpan: 0.008, lonSpan: 0.008 });
});

test('shows the world without points', () => {
  expect(calculateMapRegion([]).lonSpan).toBe(180);
});
