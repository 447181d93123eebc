import type { Coordinates } from '@/domain/distance';
import { buildTownIndex, findTowns, type TownRow } from '@/domain/towns';
import { PinMapView } from './PinMapView';

const TOWN_ROWS: TownRow[] = [
  ['Milan', 45.46427, 9.18951, 'MI', '', 'milan', 'milano'],
  ['Bologna', 44.49381, 11.33875, 'BO', '', 'bologna'],
  ['Modena', 44.64783, 10.92539, 'MO', '', 'modena'],
  ['Castro', 40.00702, 18.42573, 'LE', 'Lecce', 'castro'],
  ['Castro', 45.80378, 10.0659, 'BG', 'Brescia', 'castro'],
];

function createFakeUrlOpener() {
  const urlOpener = {
    hasHandler: true,
    openedUrls: [] as string[],
    async openUrl(url: string): Promise<void> {
      if (!urlOpener.hasHandler) throw new Error(`No app handles url=${url}`);
      urlOpener.openedUrls.push(url);
    },
  };
  return urlOpener;
}

function createFakeLocationProvider() {
  const provider = {
    /** Null simulates the lack of a position fix. */
    position: { lat: 44.4938, lon: 11.3387 } as Coordinates | null,
    accuracyMeters: 10,
    requestCount: 0,
    async getCurrentPosition() {
      provider.requestCount += 1;
      if (!provider.position) throw new Error('locationProvider.position is null');
      return { coordinates: provider.position, accuracyMeters: provider.accuracyMeters };
    },
  };
  return provider;
}

/** Finds the towns of `TOWN_ROWS` under `countryCode`, which starts as the fake device's region. */
function createFakeGeocoder() {
  const index = buildTownIndex(TOWN_ROWS);
  const geocoder = {
    countryCode: 'IE',
    isOffline: false,
    async lookup({ city, countryCode }) {
      if (geocoder.isOffline) throw new Error('geocoder.isOffline is true');
      const towns = countryCode === geocoder.countryCode ? findTowns(index, city) : [];
      return towns.length === 0 ? null : { lat: towns[0].lat, lon: towns[0].lon, towns };
    },
  };
  return geocoder;
}

/** Set `PinMapView` to null for a build without a Maps key. */
export function createLocationFakes() {
  return {
    urlOpener: createFakeUrlOpener(),
    locationProvider: createFakeLocationProvider(),
    geocoder: createFakeGeocoder(),
    PinMapView,
  };
}
