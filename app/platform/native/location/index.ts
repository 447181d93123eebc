import { Linking } from 'react-native';
import type { LocationAdapters } from '@/platform/location';
import { createTownGeocoder } from '@/platform/townGeocoder';
import { PinMapView } from './PinMapView';
import { createLocationProvider } from './locationProvider';
import { readAsset } from './readAsset';

export function createLocationAdapters({ hasMapsKey }: { hasMapsKey: boolean }): LocationAdapters {
  return {
    urlOpener: { openUrl: (url) => Linking.openURL(url) },
    locationProvider: createLocationProvider(),
    geocoder: createTownGeocoder(readAsset),
    PinMapView: hasMapsKey ? PinMapView : null,
  };
}
