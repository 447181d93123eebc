/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_DIAMETER_KM = 2 * 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  // Rounding can push the haversine of antipodal points above 1.
  const haversine = Math.min(1, latSine * latSine + cosineProduct * lonSine * lonSine);
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the point on the unit sphere. */
export function convertToUnitVector({ lat, lon }: Coordinates): { x: number; y: number; z: number } {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latRadians) * Math.cos(lonRadians),
    y: Math.cos(latRadians) * Math.sin(lonRadians),
    z: Math.sin(latRadians),
  };
}
