import { createBackupZip, readInstallData, restoreBackupZip, stageBackupZip } from '../../../test/builders/backups';
import { getInstantInMinutes, insertEvent } from '../../../test/builders/events';
import { insertOrder } from '../../../test/builders/orders';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { createFakeAdapters } from '../../../test/fakes';
import { restoreBackup } from './restoreBackup';

let source;
let target;
let supplierId;

beforeEach(async () => {
  source = await createTestDependencies();
  supplierId = await insertSupplier(source, { logo: 'logo pixels' });
  await insertOrder(source, { supplierId, status: 'signed' });
  target = await createTestDependencies(createFakeAdapters({ documentsDirectory: '/other phone/documents' }));
});

async function insertOrderAndGetNumber(dependencies) {
  const { id } = await insertOrder(dependencies, { supplierId });
  const [{ number }] = await dependencies.database.execute('SELECT number FROM orders WHERE id = ?', [id]);
  return number;
}

function runOnBothInstalls(sql) {
  return Promise.all([source.database.execute(sql), target.database.execute(sql)]);
}

test('reproduces every row and file under another documents directory', async () => {
  await restoreBackupZip(target, await createBackupZip(source));

  expect(await readInstallData(target)).toEqual(await readInstallData(source));
});

test('removes the rows and files that were added after the backup', async () => {
  const zipBytes = await createBackupZip(source);
  const expectedData = await readInstallData(source);
  await insertSupplier(source, { name: 'Later supplier', logo: 'later logo' });

  await restoreBackupZip(source, zipBytes);

  expect(await readInstallData(source)).toEqual(expectedData);
});

test('replaces a truncated copy of a file', async () => {
  const zipBytes = await createBackupZip(source);
  const [{ path }] = await source.database.execute('SELECT logo_path AS path FROM suppliers');
  await source.fileStorage.writeText(`/documents/${path}`, 'logo');

  await restoreBackupZip(source, zipBytes);

  expect(source.fileStorage.readMediaFile(path).toString()).toBe('logo pixels');
});

test("continues the backup's order numbers on an empty install", async () => {
  await restoreBackupZip(target, await createBackupZip(source));

  expect(await insertOrderAndGetNumber(target)).toBe(2);
});

test('does not reuse a number that was issued after the backup', async () => {
  const zipBytes = await createBackupZip(source);
  await insertOrder(source, { supplierId });

  await restoreBackupZip(source, zipBytes);

  expect(await insertOrderAndGetNumber(source)).toBe(3);
});

test("schedules the backup's reminders in place of the old ones", async () => {
  target.permissionManager.statuses.notifications = 'granted';
  await insertEvent(target, { reminderAt: getInstantInMinutes(target, 5) });
  const eventId = await insertEvent(source, { reminderAt: getInstantInMinutes(source, 10) });

  await restoreBackupZip(target, await createBackupZip(source));

  expect(await target.notificationScheduler.listPendingNotifications()).toMatchObject([{ id: eventId }]);
});

test('restores a table and a path column that it has no code for', async () => {
  await runOnBothInstalls('CREATE TABLE brochures (cover_path TEXT)');
  await source.fileStorage.writeText('/documents/media/files/cover.jpg', 'cover');
  await source.database.execute("INSERT INTO brochures VALUES ('media/files/cover.jpg')");

  await restoreBackupZip(target, await createBackupZip(source));

  expect(target.fileStorage.readMediaFile('media/files/cover.jpg').toString()).toBe('cover');
});

test('keeps triggers without firing them', async () => {
  await runOnBothInstalls(
    "CREATE TRIGGER refuse_order BEFORE INSERT ON orders BEGIN SELECT RAISE(ABORT, 'trigger fired'); END"
  );

  await restoreBackupZip(target, await createBackupZip(source));

  await expect(insertOrder(target)).rejects.toThrow('trigger fired');
});

test('enforces foreign keys afterwards', async () => {
  await restoreBackupZip(target, await createBackupZip(source));

  await expect(target.database.execute('DELETE FROM customers')).rejects.toThrow('FOREIGN KEY');
});

test('leaves no temporary file', async () => {
  await restoreBackupZip(target, await createBackupZip(source));

  expect(await target.fileStorage.listDirectory('/cache')).toEqual([]);
});

describe('keeps all of the old data', () => {
  let backup;
  let expectedData;

  beforeEach(async () => {
    await insertOrder(target, { status: 'signed' });
    expectedData = await readInstallData(target);
    backup = await stageBackupZip(target, await createBackupZip(source));
  });

  test.each([0.1, 0.5, 0.9])('when it is cancelled at fraction %d', async (cancelFraction) => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= cancelFraction && controller.abort();

    const result = restoreBackup(target, { backup, signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'backupCancelled' });
    expect(await readInstallData(target)).toEqual(expectedData);
  });

  test('when the disk fills during the transaction', async () => {
    const onProgress = (fraction) => Object.assign(target.sqlDriver, { isDiskFull: fraction > 0.7 });

    await expect(restoreBackup(target, { backup, onProgress })).rejects.toThrow('disk is full');

    expect(await readInstallData(target)).toEqual(expectedData);
  });

  test('when the system has purged a staged file', async () => {
    await target.fileStorage.deletePath(`${backup.stagingDirectory}/${source.fileStorage.listMediaPaths()[0]}`);

    await expect(restoreBackup(target, { backup })).rejects.toThrow('stagingDirectory');

    expect(await readInstallData(target)).toEqual(expectedData);
  });
});
