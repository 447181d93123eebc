import type { Coordinates } from './distance';
import { normalizeSearchText } from './search';

export interface Town extends Coordinates {
  name: string;
  /** The two letters of the state or province, in countries that use them; otherwise empty. */
  regionCode: string;
  /** The nearest larger city, which distinguishes towns that share a name; empty when there is none. */
  nearbyCityName: string;
}

/** A country's town file is a JSON array of these rows, by descending population. `keys` are `buildTownKey` values. */
export type TownRow = [
  name: string,
  lat: number,
  lon: number,
  regionCode: string,
  nearbyCityName: string,
  ...keys: string[],
];

export type TownIndex = Map<string, TownRow[]>;

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

// Matches keys such as "40121 bologna", "castro le" and "springfield il 62701".
const QUALIFIED_KEY_PATTERN = /^(?:\d+ )*(.+?)(?: ([a-z]{2}))?(?: \d+)*$/;

/** Removes the differences of letter case, accents, punctuation and spacing. */
export function buildTownKey(name: string): string {
  return normalizeSearchText(name).replace(SEPARATOR_PATTERN, ' ').trim();
}

export function buildTownIndex(rows: TownRow[]): TownIndex {
  const index: TownIndex = new Map();
  for (const row of rows) {
    const [, , , , , ...keys] = row;
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), row]);
  }
  return index;
}

function getTowns(index: TownIndex, key: string): Town[] {
  const rows = index.get(key) ?? [];
  return rows.map(([name, lat, lon, regionCode, nearbyCityName]) => ({ name, lat, lon, regionCode, nearbyCityName }));
}

/** Returns the towns named `city`, which may include a postal code and a state or province code. */
export function findTowns(index: TownIndex, city: string): Town[] {
  const key = buildTownKey(city);
  if (index.has(key)) return getTowns(index, key);
  const [, nameKey = '', regionKey] = QUALIFIED_KEY_PATTERN.exec(key) ?? [];
  return getTowns(index, nameKey).filter(
    ({ regionCode }) => !regionKey || !regionCode || regionCode.toLowerCase() === regionKey
  );
}
