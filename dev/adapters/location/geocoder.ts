import type { Geocoder } from '@/platform/location';
import { createTownGeocoder } from '@/platform/townGeocoder';
import { simulator } from '../../simulator';

const FIXED_COORDINATES = { lat: 44.49381, lon: 11.33875 };

async function fetchAsset(assetPath: string): Promise<string | null> {
  const response = await fetch(`/${assetPath}`);
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`assetPath=${assetPath} returned status=${response.status}`);
  return response.text();
}

/** Runs the release's lookup, or the fake that `simulator.geocoder` selects. */
export function createGeocoder(): Geocoder {
  const townGeocoder = createTownGeocoder(fetchAsset);
  return {
    async lookup(address) {
      switch (simulator.geocoder) {
        case 'towns':
          return townGeocoder.lookup(address);
        case 'fixed': {
          const town = { ...FIXED_COORDINATES, name: address.city, regionCode: '', nearbyCityName: '' };
          return { ...FIXED_COORDINATES, towns: [town] };
        }
        case 'noMatch':
          return null;
        case 'offline':
          throw new Error('simulator.geocoder is offline');
      }
    },
  };
}
