import { unzipSync } from 'fflate';
import { createBackupZip } from '../../../test/builders/backups';
import { insertOrder } from '../../../test/builders/orders';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { getSettings } from '../settings';
import { exportBackup, saveBackup } from './exportBackup';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await insertOrder(dependencies, { status: 'signed' });
});

const listCachePaths = () => dependencies.fileStorage.listDirectory('/cache');

test('archives the manifest, the database and each media file', async () => {
  const mediaEntries = dependencies.fileStorage.listMediaPaths().map((path) => path.replace('media/', ''));

  const entries = Object.keys(unzipSync(await createBackupZip(dependencies)));

  expect(mediaEntries).not.toHaveLength(0);
  expect(entries.sort()).toEqual(['database.sqlite', ...mediaEntries, 'manifest.json'].sort());
});

test('omits a file that no row refers to', async () => {
  await dependencies.fileStorage.writeText('/documents/media/files/orphan.jpg', 'pixels');

  expect(unzipSync(await createBackupZip(dependencies))).not.toHaveProperty(['files/orphan.jpg']);
});

test('reports a referenced file that the phone has lost', async () => {
  const [{ path }] = await dependencies.database.execute('SELECT signature_path AS path FROM orders');
  await dependencies.fileStorage.deletePath(`/documents/${path}`);

  expect((await exportBackup(dependencies)).missingMedia).toMatchObject({ count: 1, files: [{ path }] });
});

test('records the time of the snapshot when the file is saved', async () => {
  const snapshotTime = dependencies.clock.getCurrentTime().toISOString();
  const backup = await exportBackup(dependencies);
  dependencies.clock.advanceTime(60_000);

  await saveBackup(dependencies, backup);

  expect((await getSettings(dependencies)).lastBackupAt).toBe(snapshotTime);
});

test('records no backup when the save dialog is cancelled', async () => {
  dependencies.fileSaver.isCancelled = true;

  await saveBackup(dependencies, await exportBackup(dependencies));

  expect((await getSettings(dependencies)).lastBackupAt).toBeNull();
});

test('refuses to start without free space for the archive', async () => {
  dependencies.fileStorage.freeBytes = 1000;

  await expect(exportBackup(dependencies)).rejects.toMatchObject({ code: 'backupNeedsSpace' });
});

test('leaves no temporary file when it is cancelled', async () => {
  const controller = new AbortController();

  const result = exportBackup(dependencies, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toThrow('cancelled');
  expect(await listCachePaths()).toEqual([]);
});

test('rejects an archive that lacks entries', async () => {
  jest.spyOn(dependencies.zipArchiver, 'listEntries').mockResolvedValue([]);

  await expect(exportBackup(dependencies)).rejects.toThrow('fileCount=0');
});
