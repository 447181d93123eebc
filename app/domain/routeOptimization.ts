import { calculateDistanceKm, type Coordinates } from './distance';

// A path is an array of point indexes that starts with 0 and ends with a virtual terminal, whose distance to every
// point is zero. Both ends are then fixed, and the moves need no special case for the open end.

type DistanceMatrix = Float64Array[];

/** A smaller gain is rounding noise, and accepting it could make the search cycle. */
const MIN_GAIN_KM = 1e-6;

const MAX_SEGMENT_LENGTH = 3;

/** One local search costs about pointCount² steps, so this allows 2 restarts at 100 points and all of them up to 27. */
const RESTART_BUDGET = 20_000;

function buildDistanceMatrix(points: Coordinates[]): DistanceMatrix {
  const size = points.length + 1;
  const distances = Array.from({ length: size }, () => new Float64Array(size));
  for (let row = 0; row < points.length; row++) {
    for (let column = 0; column < row; column++) {
      distances[row][column] = distances[column][row] = calculateDistanceKm(points[row], points[column]);
    }
  }
  return distances;
}

function calculatePathLength(path: number[], distances: DistanceMatrix): number {
  return path.slice(1).reduce((length, point, index) => length + distances[path[index]][point], 0);
}

/** Starts with 0 and `secondPoint`, then always continues to the nearest remaining point. */
function buildNearestNeighborPath(secondPoint: number, distances: DistanceMatrix): number[] {
  const terminal = distances.length - 1;
  const path = [0, secondPoint];
  const remainingPoints = [...distances.keys()].filter((point) => point !== terminal && !path.includes(point));
  while (remainingPoints.length > 0) {
    const fromLast = distances[path[path.length - 1]];
    let nearestIndex = 0;
    for (let index = 1; index < remainingPoints.length; index++) {
      if (fromLast[remainingPoints[index]] < fromLast[remainingPoints[nearestIndex]]) nearestIndex = index;
    }
    path.push(...remainingPoints.splice(nearestIndex, 1));
  }
  return [...path, terminal];
}

/** One 2-opt pass: reverses each segment whose reversal shortens `path`. Returns whether `path` changed. */
function reverseSegments(path: number[], distances: DistanceMatrix): boolean {
  const terminalIndex = path.length - 1;
  let hasChanged = false;
  for (let start = 1; start < terminalIndex; start++) {
    const fromPrevious = distances[path[start - 1]];
    for (let end = start + 1; end < terminalIndex; end++) {
      const first = path[start];
      const last = path[end];
      const fromNext = distances[path[end + 1]];
      if (fromPrevious[first] + fromNext[last] - fromPrevious[last] - fromNext[first] > MIN_GAIN_KM) {
        path.splice(start, end - start + 1, ...path.slice(start, end + 1).reverse());
        hasChanged = true;
      }
    }
  }
  return hasChanged;
}

/** Moves `path[start..end]`, in either direction, into the first edge where that shortens `path`. */
function relocateSegment(path: number[], start: number, end: number, distances: DistanceMatrix): boolean {
  const fromFirst = distances[path[start]];
  const fromLast = distances[path[end]];
  const previous = path[start - 1];
  const next = path[end + 1];
  const maxInsertionCost = fromFirst[previous] + fromLast[next] - distances[previous][next] - MIN_GAIN_KM;
  if (maxInsertionCost <= 0) return false;
  for (let index = 1; index < path.length; index++) {
    if (index >= start && index <= end + 1) continue;
    const left = path[index - 1];
    const right = path[index];
    const maxLinkCost = maxInsertionCost + distances[left][right];
    const forwardCost = fromFirst[left] + fromLast[right];
    const reversedCost = fromLast[left] + fromFirst[right];
    if (forwardCost < maxLinkCost || reversedCost < maxLinkCost) {
      const segment = path.splice(start, end - start + 1);
      if (reversedCost < forwardCost) segment.reverse();
      path.splice(index > end ? index - segment.length : index, 0, ...segment);
      return true;
    }
  }
  return false;
}

/** One Or-opt pass over all short segments. Returns whether `path` changed. */
function relocateSegments(path: number[], distances: DistanceMatrix): boolean {
  let hasChanged = false;
  for (let length = 1; length <= MAX_SEGMENT_LENGTH; length++) {
    for (let start = 1; start + length < path.length; start++) {
      if (relocateSegment(path, start, start + length - 1, distances)) hasChanged = true;
    }
  }
  return hasChanged;
}

/** Shortens `path` in place until no 2-opt or Or-opt move improves it, and returns its length. */
function improvePath(path: number[], distances: DistanceMatrix): number {
  let hasChanged = true;
  while (hasChanged) hasChanged = reverseSegments(path, distances) || relocateSegments(path, distances);
  return calculatePathLength(path, distances);
}

/**
 * Returns the indexes of `points` as a short open path that starts at index 0. It runs a local search from the input
 * sequence and from several nearest-neighbor paths, so the result is deterministic and never longer than the input.
 */
export function optimizeStopSequence(points: Coordinates[]): number[] {
  const distances = buildDistanceMatrix(points);
  let bestPath = [...distances.keys()];
  let bestLength = improvePath(bestPath, distances);

  const secondPoints = [...points.keys()]
    .slice(1)
    .sort((left, right) => distances[0][left] - distances[0][right])
    .slice(0, Math.ceil(RESTART_BUDGET / points.length ** 2));
  for (const secondPoint of secondPoints) {
    const path = buildNearestNeighborPath(secondPoint, distances);
    const length = improvePath(path, distances);
    if (bestLength - length > MIN_GAIN_KM) {
      bestPath = path;
      bestLength = length;
    }
  }
  return bestPath.slice(0, -1);
}
