import { calculateDistanceKm } from '@/domain/distance';
import { buildTownKey, type TownRow } from '@/domain/towns';

const MIN_POPULATION_FOR_ALTERNATE_NAMES = 15_000;
/** The number of a country's largest towns that can be another town's `nearbyCityName`. */
const REFERENCE_CITY_COUNT = 150;
/** Historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];
const LATIN_KEY_PATTERN = /^[a-z0-9 ]+$/;
const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;
const REGION_CODE_PATTERN = /^[A-Z]{2}$/;

type SourceTown = ReturnType<typeof parseLine>;

/** Parses a row of the GeoNames `geoname` table. */
function parseLine(line: string) {
  const columns = line.split('\t');
  const [, name, asciiName, alternateNames, lat, lon, , featureCode, countryCode, , admin1Code, admin2Code] = columns;
  const population = Number(columns[14]);
  const alternateKeys = (population > MIN_POPULATION_FOR_ALTERNATE_NAMES ? alternateNames.split(',') : [])
    .filter((alternateName) => !AIRPORT_CODE_PATTERN.test(alternateName))
    .map(buildTownKey)
    .filter((key) => LATIN_KEY_PATTERN.test(key));
  return {
    name,
    lat: Number(lat),
    lon: Number(lon),
    featureCode,
    countryCode,
    population,
    regionCode: [admin1Code, admin2Code].find((code) => REGION_CODE_PATTERN.test(code)) ?? '',
    keys: [...new Set([buildTownKey(name), buildTownKey(asciiName), ...alternateKeys])].filter(Boolean),
  };
}

function findNearestName(town: SourceTown, cities: SourceTown[]): string {
  const distancesKm = cities.map((city) => calculateDistanceKm(town, city));
  return cities[distancesKm.indexOf(Math.min(...distancesKm))]?.name ?? '';
}

/** `towns` are one country's, by descending population. */
function buildRows(towns: SourceTown[]): TownRow[] {
  const townCountsByKey = new Map<string, number>();
  for (const key of towns.flatMap(({ keys }) => keys)) townCountsByKey.set(key, (townCountsByKey.get(key) ?? 0) + 1);
  const referenceCities = towns.slice(0, REFERENCE_CITY_COUNT);
  return towns.map((town, index) => {
    const isAmbiguous = town.keys.some((key) => townCountsByKey.get(key) !== 1);
    const nearbyCityName = isAmbiguous ? findNearestName(town, referenceCities.slice(0, index)) : '';
    return [town.name, town.lat, town.lon, town.regionCode, nearbyCityName, ...town.keys];
  });
}

/** Converts the text of cities500.txt to the rows of each country's town file. */
export function buildTownFiles(sourceText: string): Map<string, TownRow[]> {
  const towns = sourceText
    .split('\n')
    .filter(Boolean)
    .map(parseLine)
    .filter(({ featureCode }) => !EXCLUDED_FEATURE_CODES.includes(featureCode))
    .sort((left, right) => right.population - left.population);
  const townsByCountry = new Map<string, SourceTown[]>();
  for (const town of towns) {
    const countryTowns = townsByCountry.get(town.countryCode) ?? [];
    countryTowns.push(town);
    townsByCountry.set(town.countryCode, countryTowns);
  }
  return new Map(Array.from(townsByCountry, ([countryCode, countryTowns]) => [countryCode, buildRows(countryTowns)]));
}
