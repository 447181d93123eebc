import fc from 'fast-check';
import { createRandomIntegerGenerator } from '../../dev/random';
import { calculateDistanceKm } from './distance';
import { optimizeStopSequence } from './routeOptimization';

function measurePath(points) {
  return points.slice(1).reduce((sum, point, index) => sum + calculateDistanceKm(points[index], point), 0);
}

function measureOptimizedPath(points) {
  return measurePath(optimizeStopSequence(points).map((index) => points[index]));
}

/** Held–Karp: the exact length of the shortest open path from index 0. */
function calculateOptimalLength([origin, ...points]) {
  const count = points.length;
  const distances = points.map((from) => points.map((to) => calculateDistanceKm(from, to)));
  const bits = points.map((_, index) => 2 ** index);
  const lengthsBySubset = [];
  for (let subset = 1; subset < 2 ** count; subset++) {
    const members = [...bits.keys()].filter((index) => subset % (2 * bits[index]) >= bits[index]);
    const lengths = [];
    for (const last of members) {
      const previousLengths = lengthsBySubset[subset - bits[last]];
      let minLength = previousLengths ? Infinity : calculateDistanceKm(origin, points[last]);
      for (const previous of members) {
        const length = previous === last ? Infinity : previousLengths[previous] + distances[previous][last];
        if (length < minLength) minLength = length;
      }
      lengths[last] = minLength;
    }
    lengthsBySubset[subset] = lengths;
  }
  return Math.min(...lengthsBySubset.at(-1));
}

/** Scatters points within `spread` degrees of `townCount` random centres. */
function generatePoints(getRandomInteger, pointCount, { townCount, spread }) {
  const getOffset = (range) => (getRandomInteger(100_000) / 100_000) * range;
  const towns = Array.from({ length: townCount }, () => ({ lat: 44 + getOffset(1), lon: 11 + getOffset(1) }));
  return Array.from({ length: pointCount }, () => {
    const town = towns[getRandomInteger(townCount)];
    return { lat: town.lat + getOffset(spread), lon: town.lon + getOffset(spread) };
  });
}

const pointsArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  { minLength: 1, maxLength: 100, size: 'max' }
);

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };

test.each([
  ['uniform', 8, { townCount: 1, spread: 0.5 }],
  ['uniform', 14, { townCount: 1, spread: 0.5 }],
  ['clustered', 14, { townCount: 4, spread: 0.05 }],
])('%s rounds of %i stops average within 1%% of the optimum', (_layout, pointCount, distribution) => {
  const getRandomInteger = createRandomIntegerGenerator(2027);
  const ratios = Array.from({ length: 25 }, () => {
    const points = generatePoints(getRandomInteger, pointCount, distribution);
    return measureOptimizedPath(points) / calculateOptimalLength(points);
  });

  expect(Math.min(...ratios)).toBeCloseTo(1, 9);
  expect(ratios.reduce((sum, ratio) => sum + ratio) / ratios.length).toBeLessThan(1.01);
});

test('returns a permutation that starts at index 0', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const indexes = optimizeStopSequence(points);
      expect(indexes[0]).toBe(0);
      expect(indexes.sort((left, right) => left - right)).toEqual([...points.keys()]);
    }),
    PROPERTY_OPTIONS
  );
});

test('is never longer than the input, even an optimized one', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const optimizedPoints = optimizeStopSequence(points).map((index) => points[index]);
      expect(measurePath(optimizedPoints)).toBeLessThanOrEqual(measurePath(points));
      expect(measureOptimizedPath(optimizedPoints)).toBeLessThanOrEqual(measurePath(optimizedPoints));
    }),
    PROPERTY_OPTIONS
  );
});

test('keeps the sequence of identical points', () => {
  expect(optimizeStopSequence(new Array(4).fill({ lat: 44, lon: 11 }))).toEqual([0, 1, 2, 3]);
});

test('returns no indexes for no points', () => {
  expect(optimizeStopSequence([])).toEqual([]);
});
