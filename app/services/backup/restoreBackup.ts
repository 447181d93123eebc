import { replaceAllRows } from '@/database/backupRepository';
import { DATABASE_ENTRY } from '@/domain/backup';
import type { ProgressOptions } from '@/platform/storage';
import { deleteUnreferencedMedia } from '../cleanup';
import type { Dependencies } from '../dependencies';
import { getMediaState, resolveMediaPath } from '../mediaFiles';
import { reconcileReminders } from '../reminders';
import { getMediaSizes } from '../storageUsage';
import { deleteTemporaryPath } from '../temporaryFiles';
import { getExtractionDirectory, type StagedBackup } from './stageBackup';
import { runWithStagingDatabase, scaleProgress, STAGING_DATABASE_NAME, throwIfCancelled } from './staging';

/** Moves the staged files in beside the current ones. Names are UUIDs, so an equal name is the same file. */
async function moveMediaIn({ fileStorage }: Dependencies, backup: StagedBackup, options: ProgressOptions) {
  const { stagingDirectory, stagedFileCount } = backup;
  const currentSizes = await getMediaSizes(fileStorage);
  const stagedFiles = Array.from(await getMediaSizes(fileStorage, stagingDirectory));
  // The system can purge the cache directory while the confirmation is open.
  if (stagedFiles.length !== stagedFileCount) {
    throw new Error(
      `stagingDirectory=${stagingDirectory} has ${stagedFiles.length} files, expected ${stagedFileCount}`
    );
  }
  for (const [index, [mediaPath, sizeBytes]] of stagedFiles.entries()) {
    throwIfCancelled(options);
    const currentSizeBytes = currentSizes.get(mediaPath);
    if (currentSizeBytes !== undefined && currentSizeBytes >= sizeBytes) continue;
    const destinationPath = resolveMediaPath(fileStorage, mediaPath);
    // A shorter file is a truncated copy.
    if (currentSizeBytes !== undefined) await fileStorage.deletePath(destinationPath);
    await fileStorage.moveFile(`${stagingDirectory}/${mediaPath}`, destinationPath);
    options.onProgress?.((index + 1) / stagedFiles.length);
  }
}

function replaceDatabase({ database, sqlDriver }: Dependencies, backup: StagedBackup, options: ProgressOptions) {
  return runWithStagingDatabase(sqlDriver, async () => {
    const stagedPath = `${getExtractionDirectory(backup.stagingDirectory)}/${DATABASE_ENTRY}`;
    await sqlDriver.importDatabaseFile(stagedPath, STAGING_DATABASE_NAME);
    await replaceAllRows(database, {
      databasePath: sqlDriver.getDatabasePath(STAGING_DATABASE_NAME),
      createdAt: backup.createdAt,
      onProgress(fraction) {
        options.onProgress?.(fraction);
        throwIfCancelled(options);
      },
    });
  });
}

/**
 * Replaces all data with `backup`, which is consumed whatever the outcome. The commit of the rows is the only step that
 * changes what the app shows: before it files are only added, and after it they are only removed.
 */
export async function restoreBackup(
  dependencies: Dependencies,
  { backup, ...options }: ProgressOptions & { backup: StagedBackup }
): Promise<void> {
  const { database, fileStorage } = dependencies;
  const { directoryMutex, recentPaths } = getMediaState(database);
  await directoryMutex.runExclusive(async () => {
    try {
      await moveMediaIn(dependencies, backup, scaleProgress(options, 0, 0.4));
      await replaceDatabase(dependencies, backup, scaleProgress(options, 0.4, 0.9));
      recentPaths.clear();
    } finally {
      // This deletes the old files after a commit, and the new ones after a failure. The next launch repeats it.
      await deleteUnreferencedMedia(dependencies).catch(() => undefined);
      await deleteTemporaryPath(fileStorage, backup.stagingDirectory);
    }
  });
  // The restore has succeeded even if this fails, and reminders are reconciled again on foreground.
  await reconcileReminders(dependencies).catch(() => undefined);
}
