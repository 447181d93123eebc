import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { createFakeAdapters } from '../../test/fakes';
import { deleteLeftovers } from './cleanup';
import { getMediaState, runWithMediaWriter } from './mediaFiles';
import { getSettings } from './settings';
import { startServices } from './startup';

async function startAndWaitForCleanup(adapters) {
  const { database } = await startServices(adapters);
  await getMediaState(database).directoryMutex.waitForUnlock();
}

test("keeps the first launch's currency and country after the device's region changes", async () => {
  const adapters = createFakeAdapters();
  const dependencies = await startServices(adapters);

  Object.assign(adapters.localeProvider.deviceLocale, { countryCode: 'CH', currencyCode: 'CHF' });

  expect(await getSettings(dependencies)).toMatchObject({ countryCode: 'IE', currency: 'EUR' });
});

test('opens the database once when the app is mounted again', async () => {
  const adapters = createFakeAdapters();
  const open = jest.spyOn(adapters.sqlDriver, 'open');

  await Promise.all([startServices(adapters), startServices({ ...adapters })]);

  expect(open).toHaveBeenCalledTimes(1);
});

test('opens the database on a retry after a failure', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.sqlDriver, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(startServices(adapters)).rejects.toThrow('disk I/O error');

  expect(await getSettings(await startServices(adapters))).toMatchObject({ currency: 'EUR' });
});

test('starts without waiting for the cleanup', async () => {
  const adapters = createFakeAdapters();
  adapters.fileStorage.addTemporaryFile('leftover');
  jest.spyOn(adapters.fileStorage, 'deletePath').mockReturnValue(new Promise(() => undefined));

  await expect(startServices(adapters)).resolves.toHaveProperty('database');
});

test("deletes only the app's own leftovers from the cache directory", async () => {
  const adapters = createFakeAdapters();
  adapters.fileStorage.addTemporaryFile('leftover');
  await adapters.fileStorage.writeText('/cache/rn_image_picker_lib_temp_1.mp4', 'video');
  await adapters.fileStorage.writeText('/cache/WebView/index', 'system');

  await startAndWaitForCleanup(adapters);

  expect([...adapters.fileStorage.files.keys()]).toEqual(['/cache/WebView/index']);
});

test('keeps a temporary file that is written after start-up', async () => {
  const adapters = createFakeAdapters();
  await startServices(adapters);
  const path = adapters.fileStorage.addTemporaryFile('in use');

  await startAndWaitForCleanup(adapters);

  expect(adapters.fileStorage.files.has(path)).toBe(true);
});

test('deletes only the media files that no row refers to', async () => {
  const dependencies = await createTestDependencies();
  await insertSupplier(dependencies, { logo: 'logo pixels' });
  const expectedPaths = dependencies.fileStorage.listMediaPaths();
  await dependencies.fileStorage.writeText('/documents/media/files/orphan.jpg', 'pixels');

  await startAndWaitForCleanup(dependencies);

  expect(dependencies.fileStorage.listMediaPaths()).toEqual(expectedPaths);
});

test('keeps a media file whose row is not committed yet', async () => {
  const dependencies = await createTestDependencies();
  const mediaPath = await runWithMediaWriter(dependencies, (writer) => writer.writeBase64('AAAA', 'jpg'));

  await deleteLeftovers(dependencies, []);

  expect(dependencies.fileStorage.listMediaPaths()).toEqual([mediaPath]);
});
