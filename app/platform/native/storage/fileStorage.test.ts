import * as fs from '@dr.pogodin/react-native-fs';
import { fileStorage } from './fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const names = ['copyFile', 'exists', 'mkdir', 'moveFile', 'read', 'readDir', 'stat', 'unlink', 'writeFile'];
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
});

beforeEach(() => jest.resetAllMocks());

test('percent-encodes a path as a URI', () => {
  expect(fileStorage.getUri('/cache/Order 5%.pdf')).toBe('file:///cache/Order%205%25.pdf');
});

test.each([
  ['copyFile', ['/cache/a', '/documents/media/b']],
  ['moveFile', ['/cache/a', '/documents/media/b']],
  ['writeBase64', ['/documents/media/b', 'AAAA']],
  ['writeText', ['/documents/media/b', 'text']],
])('%s creates the parent directory', async (method, args) => {
  await fileStorage[method](...args);

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/media');
});

test.each([
  ['deletePath', undefined],
  ['getFileSize', null],
  ['listDirectory', []],
])('%s does not reject for a missing path', async (method, expectedResult) => {
  fs.exists.mockResolvedValue(false);
  for (const operation of [fs.unlink, fs.stat, fs.readDir]) operation.mockRejectedValue(new Error('ENOENT'));

  expect(await fileStorage[method]('/missing')).toEqual(expectedResult);
});

test('reads a prefix from position 0', async () => {
  await fileStorage.readBase64('/cache/a', 5);

  expect(fs.read).toHaveBeenCalledWith('/cache/a', 5, 0, 'base64');
});

test('reads the prefix of an empty file as empty text', async () => {
  fs.exists.mockResolvedValue(true);
  fs.stat.mockResolvedValue({ size: 0 });

  expect(await fileStorage.readBase64('/cache/a', 5)).toBe('');
});

test('translates directory entries', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readDir.mockResolvedValue([{ name: 'a', path: '/cache/a', size: 3, isDirectory: () => false }]);

  expect(await fileStorage.listDirectory('/cache')).toEqual([
    { name: 'a', path: '/cache/a', sizeBytes: 3, isDirectory: false },
  ]);
});
