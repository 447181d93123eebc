import { buildTownIndex, findTowns, type TownIndex } from '@/domain/towns';
import type { Geocoder } from './location';

/** Finds towns in the generated GeoNames files. `readAsset` resolves with null when `assetPath` does not exist. */
export function createTownGeocoder(readAsset: (assetPath: string) => Promise<string | null>): Geocoder {
  const indexesByCountry = new Map<string, Promise<TownIndex>>();

  async function loadIndex(countryCode: string): Promise<TownIndex> {
    const json = await readAsset(`towns/${countryCode}.json`);
    return buildTownIndex(json === null ? [] : JSON.parse(json));
  }

  return {
    async lookup({ city, countryCode }) {
      const pendingIndex = indexesByCountry.get(countryCode) ?? loadIndex(countryCode);
      indexesByCountry.set(countryCode, pendingIndex);
      try {
        const towns = findTowns(await pendingIndex, city);
        return towns.length === 0 ? null : { lat: towns[0].lat, lon: towns[0].lon, towns };
      } catch (error) {
        // A failed read is not cached, so the next lookup retries it.
        indexesByCountry.delete(countryCode);
        throw error;
      }
    },
  };
}
