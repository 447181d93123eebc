import { Platform } from 'react-native';
import { readAsset } from './readAsset';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Orderfolio.app',
  exists: async (path) => path === '/Orderfolio.app/towns/IT.json',
  readFile: async (path, encoding) => `${encoding} of bundle file ${path}`,
  existsAssets: async (path) => path === 'towns/IT.json',
  readFileAssets: async (path, encoding) => `${encoding} of asset ${path}`,
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'utf8 of asset towns/IT.json'],
  ['ios', 'utf8 of bundle file /Orderfolio.app/towns/IT.json'],
])('reads an asset on %s', async (platform, expectedText) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await readAsset('towns/IT.json')).toBe(expectedText);
});

test.each(['android', 'ios'])('resolves with null for a missing asset on %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await readAsset('towns/ZZ.json')).toBeNull();
});
