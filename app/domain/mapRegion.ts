import type { Coordinates } from './distance';

/** A centre, and the spans in degrees that must be visible around it. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lonSpan: number;
}

const WORLD_REGION: MapRegion = { lat: 25, lon: 10, latSpan: 110, lonSpan: 180 };
const MIN_SPAN_DEGREES = 0.008;
const PADDING_FACTOR = 1.4;

function calculateAxis(values: number[], maxSpan: number) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** Returns a region that shows every point with a margin, or the world when `points` is empty. */
export function calculateMapRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) return WORLD_REGION;
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lon }) => lon);
  const latAxis = calculateAxis(latitudes, 170);
  const lonAxis = calculateAxis(longitudes, 359);
  return { lat: latAxis.center, lon: lonAxis.center, latSpan: latAxis.span, lonSpan: lonAxis.span };
}
