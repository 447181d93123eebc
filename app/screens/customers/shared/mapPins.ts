import type { MapPin } from '@/components/PinMap';
import type { CustomerPin } from '@/domain/customer';
import type { Coordinates } from '@/domain/distance';

const TOWN_RADIUS_DEGREES = 0.02;

export function convertToMapPin({ lat, lon, isApproximate }: CustomerPin, label: string): MapPin {
  return { id: 'customer', lat, lon, label, tone: isApproximate ? 'warning' : 'primary' };
}

/** Returns the points that fit a map to the street of an exact pin, or to the town of an approximate one. */
export function getFocusPoints(pin: CustomerPin | null): Coordinates[] {
  if (!pin) return [];
  if (!pin.isApproximate) return [pin];
  return [-TOWN_RADIUS_DEGREES, TOWN_RADIUS_DEGREES].map((offset) => ({ lat: pin.lat + offset, lon: pin.lon }));
}
