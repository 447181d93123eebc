import type { CustomerPin } from '@/domain/customer';
import { calculateDistanceKm, type Coordinates } from '@/domain/distance';
import { useFormatter } from './useFormatter';

/** Returns the distance from `position` to `pin`, or null when either is unknown. */
export function useDistanceLabel(position: Coordinates | null, pin: CustomerPin | null): string | null {
  const { formatDistance } = useFormatter();
  if (!position || !pin) return null;
  const distance = formatDistance(calculateDistanceKm(position, pin));
  return pin.isApproximate ? `≈ ${distance}` : distance;
}
