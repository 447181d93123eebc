import { useAdapters } from '@/context/AdaptersContext';
import type { CustomerPin } from '@/domain/customer';
import { AppError, serializeError } from '@/domain/errors';
import { usePermissionRequest } from './usePermissionRequest';

/** A less accurate fix, such as one under the system's approximate-location permission, gives an approximate pin. */
const MAX_EXACT_ACCURACY_METERS = 200;

/**
 * Returns the function behind "Use my position". On a denial it gives the reason, offers the system settings and
 * resolves with null. Without a fix it rejects with `positionUnavailable`.
 */
export function usePositionPin(): () => Promise<CustomerPin | null> {
  const { locationProvider } = useAdapters();
  const requestPermission = usePermissionRequest();

  return async function requestPositionPin() {
    if (!(await requestPermission('location'))) return null;
    const { coordinates, accuracyMeters } = await locationProvider.getCurrentPosition('precise').catch((error) => {
      throw new AppError('positionUnavailable', serializeError(error).message);
    });
    return { ...coordinates, isApproximate: accuracyMeters > MAX_EXACT_ACCURACY_METERS };
  };
}
