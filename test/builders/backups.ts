import { unzipSync, zipSync } from 'fflate';
import { createDatabase } from '@/database/database';
import { selectTableNames } from '@/database/schemaRepository';
import { exportBackup, saveBackup } from '@/services/backup/exportBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { stageBackup } from '@/services/backup/stageBackup';

/** Exports and saves a backup, and returns the bytes of the zip. */
export async function createBackupZip(dependencies) {
  const backup = await exportBackup(dependencies);
  await saveBackup(dependencies, backup);
  await dependencies.fileStorage.deletePath(backup.zipPath);
  return dependencies.fileSaver.savedFiles.at(-1).content;
}

export function stageBackupZip(dependencies, zipBytes, options = {}) {
  return stageBackup(dependencies, { zipPath: dependencies.fileStorage.addTemporaryFile(zipBytes), ...options });
}

export async function restoreBackupZip(dependencies, zipBytes) {
  await restoreBackup(dependencies, { backup: await stageBackupZip(dependencies, zipBytes) });
}

/** Returns a copy of the zip with `contentsByPath` replaced or added. A null content removes its entry. */
export function replaceZipEntries(zipBytes, contentsByPath) {
  const entries = Object.entries({ ...unzipSync(zipBytes), ...contentsByPath });
  return zipSync(
    Object.fromEntries(
      entries.filter(([, content]) => content !== null).map(([path, content]) => [path, Buffer.from(content)])
    )
  );
}

/** Returns a copy of the zip whose database has had `sql` run on it, with foreign keys off. */
export async function editZipDatabase({ fileStorage, sqlDriver }, zipBytes, sql) {
  const path = fileStorage.addTemporaryFile(unzipSync(zipBytes)['database.sqlite']);
  await sqlDriver.importDatabaseFile(path, 'edited.sqlite');
  const database = createDatabase(await sqlDriver.open('edited.sqlite'));
  await database.execute(sql);
  await database.close();
  await sqlDriver.exportDatabaseFile('edited.sqlite', path);
  const content = fileStorage.readFile(path);
  await fileStorage.deletePath(path);
  return replaceZipEntries(zipBytes, { 'database.sqlite': content });
}

/** Returns every row and every media file of an install, in a form that is equal for equal data. */
export async function readInstallData({ database, fileStorage }) {
  const rowsByTable = {};
  for (const table of await selectTableNames(database)) {
    rowsByTable[table] = (await database.execute(`SELECT * FROM ${table}`)).map((row) => JSON.stringify(row)).sort();
  }
  const files = fileStorage.listMediaPaths().map((path) => [path, fileStorage.readMediaFile(path).toString('base64')]);
  return { rowsByTable, filesByPath: Object.fromEntries(files) };
}
