import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { fileStorage } from './fileStorage';
import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('./fileStorage', () => ({ createParentDirectory: jest.fn(), fileStorage: { getFileSize: jest.fn() } }));

const SOURCE = { directories: ['/cache/staging', '/documents/media'], totalBytes: 200 };
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  subscribe.mockReturnValue(subscription);
});

test('lists the uncompressed size of each entry', async () => {
  listContents.mockResolvedValue([{ path: 'a.jpg', size: 9, compressedSize: 4, isDirectory: false }]);

  expect(await zipArchiver.listEntries('/a.zip')).toEqual([{ path: 'a.jpg', sizeBytes: 9, isDirectory: false }]);
});

test('forwards the progress of an extraction', async () => {
  const onProgress = jest.fn();
  unzip.mockImplementation(async () => subscribe.mock.calls[0][0]({ progress: 0.5 }));

  await zipArchiver.extractArchive('/a.zip', '/out', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('unsubscribes after a failed extraction', async () => {
  unzip.mockRejectedValue(new Error('corrupt'));

  await expect(zipArchiver.extractArchive('/a.zip', '/out')).rejects.toThrow('corrupt');

  expect(subscription.remove).toHaveBeenCalled();
});

test('passes the signal to both operations', async () => {
  const { signal } = new AbortController();

  await zipArchiver.extractArchive('/a.zip', '/out', { signal });
  await zipArchiver.createArchive(SOURCE, '/a.zip', { signal });

  expect(unzip).toHaveBeenCalledWith('/a.zip', '/out', { signal });
  expect(zip).toHaveBeenCalledWith(SOURCE.directories, '/a.zip', { compressionLevel: 1, signal });
});

test('derives the progress of a new archive from its size', async () => {
  const onProgress = jest.fn();
  fileStorage.getFileSize.mockResolvedValue(50);
  zip.mockImplementation(() => jest.advanceTimersToNextTimerAsync());

  await zipArchiver.createArchive(SOURCE, '/a.zip', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('stops polling after a failure', async () => {
  zip.mockRejectedValue(new Error('unable to zip'));

  await expect(zipArchiver.createArchive(SOURCE, '/a.zip')).rejects.toThrow('unable to zip');

  expect(jest.getTimerCount()).toBe(0);
});
