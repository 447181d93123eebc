import type { LocationAdapters } from '@/platform/location';
import { simulator } from '../../simulator';
import { PinMapView } from './PinMapView';
import { createGeocoder } from './geocoder';

export function createLocationAdapters(): LocationAdapters {
  return {
    geocoder: createGeocoder(),
    PinMapView: simulator.hasMapsKey ? PinMapView : null,
    locationProvider: {
      async getCurrentPosition() {
        if (!simulator.position) throw new Error('simulator.position is null');
        return { coordinates: simulator.position, accuracyMeters: 10 };
      },
    },
    urlOpener: {
      async openUrl(url) {
        simulator.openedUrls.push(url);
        console.info(`A phone would open ${url}`);
      },
    },
  };
}
