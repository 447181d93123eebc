import { calculateDistanceKm } from './distance';

test.each([
  ['the same point', { lat: 44.5, lon: 11.3 }, { lat: 44.5, lon: 11.3 }, 0],
  ['one degree of latitude', { lat: 44, lon: 11 }, { lat: 45, lon: 11 }, 111.2],
  ['London to Paris', { lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 }, 343.6],
  ['points on both sides of the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
  ['antipodal points', { lat: 8, lon: 11 }, { lat: -8, lon: -169 }, 20_015.1],
])('measures %s', (_description, from, to, expectedKm) => {
  expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});
