import { unzipSync, zipSync } from 'fflate';
import {
  createBackupZip,
  editZipDatabase,
  readInstallData,
  replaceZipEntries,
  stageBackupZip,
} from '../../../test/builders/backups';
import { insertOrder } from '../../../test/builders/orders';
import { createTestDependencies } from '../../../test/createTestDependencies';

let source;
let target;
let zipBytes;

beforeEach(async () => {
  source = await createTestDependencies();
  await insertOrder(source, { status: 'signed' });
  zipBytes = await createBackupZip(source);
  target = await createTestDependencies();
  await insertOrder(target, { status: 'signed' });
});

const replaceDatabase = (content) => replaceZipEntries(zipBytes, { 'database.sqlite': content });
const replaceManifest = (fields) =>
  replaceZipEntries(zipBytes, { 'manifest.json': JSON.stringify({ format: 'orderfolio-backup', ...fields }) });
const editDatabase = (sql) => editZipDatabase(source, zipBytes, sql);
const readDatabase = () => unzipSync(zipBytes)['database.sqlite'];

async function removeSignatureEntry() {
  const [{ path }] = await source.database.execute('SELECT signature_path AS path FROM orders');
  return replaceZipEntries(zipBytes, { [path.replace('media/', '')]: null });
}

test.each([
  ['a truncated zip', 'backupDamaged', () => zipBytes.subarray(0, zipBytes.length / 2)],
  ['a manifest without a date', 'backupDamaged', () => replaceManifest({ formatVersion: 1 })],
  ['an empty file', 'backupForeign', () => ''],
  ['a file that is not a zip', 'backupForeign', () => '%PDF-1.7'],
  ['a zip without a manifest', 'backupForeign', () => zipSync({ 'photo.jpg': Buffer.from('pixels') })],
  ["another app's manifest", 'backupForeign', () => replaceManifest({ format: 'notes', formatVersion: 9 })],
  ['a manifest that is not JSON', 'backupForeign', () => replaceZipEntries(zipBytes, { 'manifest.json': '<xml/>' })],
  ['a newer format', 'backupTooNew', () => replaceManifest({ formatVersion: 2 })],
  ['a newer schema', 'backupTooNew', () => editDatabase('PRAGMA user_version = 999')],
  ['a missing database', 'backupDatabaseCorrupt', () => replaceDatabase(null)],
  ['an empty database file', 'backupDatabaseCorrupt', () => replaceDatabase('')],
  ['a database file of one byte', 'backupDatabaseCorrupt', () => replaceDatabase('x')],
  ['a database that is not SQLite', 'backupDatabaseCorrupt', () => replaceDatabase('text '.repeat(1000))],
  ['overwritten database pages', 'backupDatabaseCorrupt', () => replaceDatabase(readDatabase().fill(7, 8192, 40_960))],
  ['a dangling foreign key', 'backupDatabaseCorrupt', () => editDatabase('DELETE FROM customers')],
  ['a missing table', 'backupDatabaseCorrupt', () => editDatabase('DROP TABLE round_stops')],
  ['an entry with a parent segment', 'backupUnsafe', () => replaceZipEntries(zipBytes, { 'files/../../a': 'a' })],
  ['an absolute entry', 'backupUnsafe', () => replaceZipEntries(zipBytes, { '/documents/a': 'a' })],
  [
    'a row that names the database',
    'backupUnsafe',
    () => editDatabase("UPDATE orders SET pdf_path = 'orderfolio.sqlite'"),
  ],
  ['a row that names a directory', 'backupUnsafe', () => editDatabase("UPDATE orders SET pdf_path = 'media/files/..'")],
  [
    'a row with a parent segment',
    'backupUnsafe',
    () => editDatabase("UPDATE orders SET pdf_path = 'media/files/a/../..'"),
  ],
])('refuses %s with %s and changes nothing', async (_description, expectedCode, buildZip) => {
  const expectedData = await readInstallData(target);

  await expect(stageBackupZip(target, await buildZip())).rejects.toMatchObject({ code: expectedCode });

  expect(await readInstallData(target)).toEqual(expectedData);
  expect(await target.fileStorage.listDirectory('/cache')).toEqual([]);
});

test('refuses a backup that does not fit before extracting it', async () => {
  target.fileStorage.freeBytes = 2 ** 20;
  const extractArchive = jest.spyOn(target.zipArchiver, 'extractArchive');

  await expect(stageBackupZip(target, zipBytes)).rejects.toMatchObject({ code: 'backupNeedsSpace' });

  expect(extractArchive).not.toHaveBeenCalled();
});

test('accepts a valid backup after a corrupt one', async () => {
  await stageBackupZip(target, replaceDatabase('text '.repeat(1000))).catch(() => undefined);

  expect((await stageBackupZip(target, zipBytes)).counts).toMatchObject({ orders: 1, customers: 1, events: 0 });
});

test('names the record of a file that the archive lacks', async () => {
  const { missingMedia } = await stageBackupZip(target, await removeSignatureEntry());

  expect(missingMedia).toMatchObject({
    count: 1,
    files: [{ column: 'signature_path', ownerName: 'Frantoio Valverde #1' }],
  });
});

test('does not report a file that the archive lacks and the phone has', async () => {
  expect((await stageBackupZip(source, await removeSignatureEntry())).missingMedia.count).toBe(0);
});

test('counts the orders that were signed after the backup', async () => {
  source.clock.advanceTime(60_000);
  await insertOrder(source, { status: 'signed' });

  expect((await stageBackupZip(source, zipBytes)).newerOrderCount).toBe(1);
});
