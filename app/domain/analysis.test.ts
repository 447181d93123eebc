import { buildAnalysisResults } from './analysis';
import { calculateDistanceKm } from './distance';

const position = { lat: 44.5, lon: 11.3 };
const far = { id: 'far', pin: { lat: 45, lon: 11.3 } };
const near = { id: 'near', pin: { lat: 44.55, lon: 11.3 } };
const unlocated = { id: 'unlocated', pin: null };

function buildResults(options) {
  const { results, excludedCount } = buildAnalysisResults([unlocated, far, near], {
    position,
    radiusKm: null,
    sort: 'date',
    ...options,
  });
  return { ids: results.map(({ id }) => id), excludedCount };
}

test('includes a customer at exactly the radius', () => {
  expect(buildResults({ radiusKm: calculateDistanceKm(position, near.pin) }).ids).toEqual(['near']);
});

test('counts as excluded only the customers without coordinates', () => {
  expect(buildResults({ radiusKm: 10 }).excludedCount).toBe(1);
});

test('ignores the radius without a position', () => {
  expect(buildResults({ position: null, radiusKm: 10 })).toEqual({
    ids: ['unlocated', 'far', 'near'],
    excludedCount: 0,
  });
});

test('sorts customers without coordinates last by distance', () => {
  expect(buildResults({ sort: 'distance' }).ids).toEqual(['near', 'far', 'unlocated']);
});
