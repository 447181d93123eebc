import { existsSync, readFileSync } from 'node:fs';
import { createTownGeocoder } from './townGeocoder';

/** Reads the files that `npm run generate:towns` writes. */
async function readGeneratedAsset(assetPath) {
  const path = `assets/generated/${assetPath}`;
  return existsSync(path) ? readFileSync(path, 'utf8') : null;
}

const geocoder = createTownGeocoder(readGeneratedAsset);

test.each([
  ['Milano', 'IT', 'Milan'],
  ['München', 'DE', 'Munich'],
  ['Muenchen', 'DE', 'Munich'],
  ['Reggio Emilia', 'IT', "Reggio nell'Emilia"],
  ['REGGIO NELL’EMILIA ', 'IT', "Reggio nell'Emilia"],
  ["Forli'", 'IT', 'Forlì'],
  ['40121 Bologna (BO)', 'IT', 'Bologna'],
  ['Springfield, IL 62701', 'US', 'Springfield'],
])('finds only one town for %j in %s', async (city, countryCode, expectedName) => {
  const match = await geocoder.lookup({ city, countryCode });

  expect(match.towns.map(({ name }) => name)).toEqual([expectedName]);
});

test('resolves with the centre of the town', async () => {
  expect(await geocoder.lookup({ city: 'Milano', countryCode: 'IT' })).toMatchObject({ lat: 45.46427, lon: 9.18951 });
});

test('lists the towns that share a name, the most populous first', async () => {
  const { towns } = await geocoder.lookup({ city: 'Castro', countryCode: 'IT' });

  expect(towns).toMatchObject([
    { regionCode: 'LE', nearbyCityName: 'Lecce' },
    { regionCode: 'BG', nearbyCityName: 'Brescia' },
  ]);
});

test('selects among towns that share a name by the province code', async () => {
  const { towns } = await geocoder.lookup({ city: 'Castro (BG)', countryCode: 'IT' });

  expect(towns).toMatchObject([{ regionCode: 'BG' }]);
});

test.each([
  ['an unknown town', 'Qwertyville', 'IT'],
  ['a town of another province', 'Bologna (MI)', 'IT'],
  ['a town of another country', 'Reggio Emilia', 'DE'],
  ['an airport code', 'ZRO', 'IT'],
  ['blank text', ' ', 'IT'],
  ['a country without a file', 'Bologna', 'ZZ'],
])('resolves with null for %s', async (_description, city, countryCode) => {
  expect(await geocoder.lookup({ city, countryCode })).toBeNull();
});

test('reads a country once for concurrent lookups', async () => {
  const readAsset = jest.fn(readGeneratedAsset);
  const { lookup } = createTownGeocoder(readAsset);

  await Promise.all(['Bologna', 'Modena'].map((city) => lookup({ city, countryCode: 'IT' })));

  expect(readAsset).toHaveBeenCalledTimes(1);
});

test('reads a country again after a failed read', async () => {
  const { lookup } = createTownGeocoder(jest.fn(readGeneratedAsset).mockRejectedValueOnce(new Error('EIO')));
  const address = { city: 'Bologna', countryCode: 'IT' };

  await expect(lookup(address)).rejects.toThrow('EIO');

  expect(await lookup(address)).not.toBeNull();
});
