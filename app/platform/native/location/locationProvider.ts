import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import type { LocationProvider, PositionFix } from '@/platform/location';

// `timeout` and `maximumAge` are milliseconds; Android's defaults are 10 minutes and unlimited.
const NETWORK_OPTIONS = { enableHighAccuracy: false, timeout: 6_000, maximumAge: 60_000 };
const SATELLITE_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 10_000 };

function readPosition(options: GeolocationOptions): Promise<PositionFix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ coordinates: { lat: coords.latitude, lon: coords.longitude }, accuracyMeters: coords.accuracy }),
      ({ code, message }) => reject(new Error(`getCurrentPosition failed with code=${code}: ${message}`)),
      options
    );
  });
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    // The network provider times out offline, and the satellite provider fails indoors or with approximate permission.
    getCurrentPosition: (accuracy) =>
      accuracy === 'precise'
        ? readPosition(SATELLITE_OPTIONS).catch(() => readPosition(NETWORK_OPTIONS))
        : readPosition(NETWORK_OPTIONS).catch(() => readPosition(SATELLITE_OPTIONS)),
  };
}
