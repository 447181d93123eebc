import { selectRecordCounts, writeSnapshot } from '@/database/backupRepository';
import { selectMissingMedia } from '@/database/mediaRepository';
import { selectDatabaseSizeBytes } from '@/database/schemaRepository';
import { upsertSettings } from '@/database/settingsRepository';
import {
  BACKUP_MIME_TYPE,
  type BackupSummary,
  DATABASE_ENTRY,
  MANIFEST_ENTRY,
  serializeManifest,
} from '@/domain/backup';
import { convertToCalendarDate } from '@/domain/calendarDate';
import { requireRecord } from '@/domain/errors';
import { MEDIA_ROOT_DIRECTORY } from '@/domain/mediaPath';
import type { ProgressOptions } from '@/platform/storage';
import { deleteUnreferencedMedia } from '../cleanup';
import { type Dependencies, getCurrentInstant } from '../dependencies';
import { getMediaState, resolveMediaPath } from '../mediaFiles';
import { getMediaSizes, requireFreeSpace, sumSizes } from '../storageUsage';
import { createSharePath, createTemporaryPath, deleteTemporaryPath } from '../temporaryFiles';
import { runWithStagingDatabase, scaleProgress, STAGING_DATABASE_NAME, throwIfCancelled } from './staging';

/** A zip in the cache directory. It is not a backup until the agent has saved it elsewhere. */
export interface ExportedBackup extends BackupSummary {
  zipPath: string;
  sizeBytes: number;
}

function exportDatabase({ database, sqlDriver }: Dependencies, destinationPath: string): Promise<void> {
  return runWithStagingDatabase(sqlDriver, async () => {
    await writeSnapshot(database, sqlDriver.getDatabasePath(STAGING_DATABASE_NAME));
    await sqlDriver.exportDatabaseFile(STAGING_DATABASE_NAME, destinationPath);
  });
}

/** The archive is read back, because the iOS archiver does not report every failed write. */
async function verifyArchive({ zipArchiver }: Dependencies, zipPath: string, expectedFileCount: number) {
  const fileCount = (await zipArchiver.listEntries(zipPath)).filter((entry) => !entry.isDirectory).length;
  if (fileCount < expectedFileCount) {
    throw new Error(`zipPath=${zipPath} has fileCount=${fileCount}, expected ${expectedFileCount}`);
  }
}

async function writeBackup(
  dependencies: Dependencies,
  { zipPath, stagingDirectory }: { zipPath: string; stagingDirectory: string },
  options: ProgressOptions
): Promise<ExportedBackup> {
  const { database, fileStorage, zipArchiver } = dependencies;
  // The whole media directory is archived, and files of deleted records must not leave the phone.
  await deleteUnreferencedMedia(dependencies);
  const mediaSizes = await getMediaSizes(fileStorage);
  const databaseBytes = await selectDatabaseSizeBytes(database);
  const totalBytes = databaseBytes + sumSizes(mediaSizes.values());
  await requireFreeSpace(fileStorage, totalBytes + databaseBytes);

  const createdAt = getCurrentInstant(dependencies);
  await exportDatabase(dependencies, `${stagingDirectory}/${DATABASE_ENTRY}`);
  await fileStorage.writeText(`${stagingDirectory}/${MANIFEST_ENTRY}`, serializeManifest(createdAt));
  const counts = await selectRecordCounts(database);
  const missingMedia = await selectMissingMedia(database, Array.from(mediaSizes.keys()));
  throwIfCancelled(options);

  const directories = [stagingDirectory];
  if (mediaSizes.size > 0) directories.push(resolveMediaPath(fileStorage, MEDIA_ROOT_DIRECTORY));
  await zipArchiver.createArchive({ directories, totalBytes }, zipPath, scaleProgress(options, 0.1, 1));
  await verifyArchive(dependencies, zipPath, mediaSizes.size + [DATABASE_ENTRY, MANIFEST_ENTRY].length);
  throwIfCancelled(options);
  const sizeBytes = requireRecord(await fileStorage.getFileSize(zipPath), `zipPath=${zipPath}`);
  return { zipPath, sizeBytes, createdAt, counts, missingMedia };
}

export function exportBackup(dependencies: Dependencies, options: ProgressOptions = {}): Promise<ExportedBackup> {
  const { clock, database, fileStorage } = dependencies;
  const stagingDirectory = createTemporaryPath(fileStorage);
  const baseName = `orderfolio-backup-${convertToCalendarDate(clock.getCurrentTime())}`;
  const zipPath = createSharePath(fileStorage, baseName, 'zip');
  return getMediaState(database).directoryMutex.runExclusive(async () => {
    try {
      return await writeBackup(dependencies, { zipPath, stagingDirectory }, options);
    } catch (error) {
      await deleteTemporaryPath(fileStorage, zipPath);
      throw error;
    } finally {
      await deleteTemporaryPath(fileStorage, stagingDirectory);
    }
  });
}

/** Records the time of the snapshot, not of the save: orders signed in between are not in the backup. */
export function markBackupSaved({ database }: Dependencies, backup: ExportedBackup): Promise<void> {
  return upsertSettings(database, { lastBackupAt: backup.createdAt });
}

/** Resolves with false when the agent cancels. */
export async function saveBackup(dependencies: Dependencies, backup: ExportedBackup): Promise<boolean> {
  const isSaved = await dependencies.fileSaver.saveFile(backup.zipPath, BACKUP_MIME_TYPE);
  if (isSaved) await markBackupSaved(dependencies, backup);
  return isSaved;
}
