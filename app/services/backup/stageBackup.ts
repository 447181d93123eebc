import { countOrdersSignedAfter, selectRecordCounts } from '@/database/backupRepository';
import type { Database } from '@/database/database';
import { findUnsafeMediaPath, selectMissingMedia } from '@/database/mediaRepository';
import { openDatabase } from '@/database/openDatabase';
import { runFullScan } from '@/database/pageCache';
import { findIntegrityViolation, selectTableColumns } from '@/database/schemaRepository';
import {
  type BackupSummary,
  DATABASE_ENTRY,
  isUnsafeEntryPath,
  MANIFEST_ENTRY,
  parseManifest,
  type RecordCounts,
} from '@/domain/backup';
import { AppError, type ErrorCode, serializeError } from '@/domain/errors';
import { MEDIA_ROOT_DIRECTORY } from '@/domain/mediaPath';
import type { ProgressOptions } from '@/platform/storage';
import type { Dependencies } from '../dependencies';
import { getMediaState } from '../mediaFiles';
import { getMediaSizes, requireFreeSpace, sumSizes } from '../storageUsage';
import { createTemporaryPath, deleteTemporaryPath } from '../temporaryFiles';
import { runWithStagingDatabase, scaleProgress, STAGING_DATABASE_NAME, throwIfCancelled } from './staging';

/** The bytes `PK`. */
const ZIP_SIGNATURE_BASE64 = 'UEs=';

const MAX_MANIFEST_BYTES = 2 ** 16;

/** A backup that is extracted, verified and migrated. Nothing outside `stagingDirectory` has changed. */
export interface StagedBackup extends BackupSummary {
  stagingDirectory: string;
  stagedFileCount: number;
  /** What a restore would replace. */
  currentCounts: RecordCounts;
  /** The orders that were signed on this phone after the backup was made. */
  newerOrderCount: number;
}

/** Returns the directory that the archive is extracted to. Media paths then resolve against `stagingDirectory`. */
export function getExtractionDirectory(stagingDirectory: string): string {
  return `${stagingDirectory}/${MEDIA_ROOT_DIRECTORY}`;
}

/** Returns a rejection handler that gives `fallbackCode` to an error that has no code of its own. */
function rethrowAs(fallbackCode: ErrorCode) {
  return (error: unknown): never => {
    const { code, message, params } = serializeError(error);
    if (code === 'databaseTooNew') throw new AppError('backupTooNew', message);
    throw new AppError(code === 'unexpected' ? fallbackCode : code, message, params);
  };
}

/** Refuses, from the archive's index alone, a file that must not or cannot be extracted. */
async function checkArchive({ fileStorage, zipArchiver }: Dependencies, zipPath: string): Promise<void> {
  if ((await fileStorage.readBase64(zipPath, 2)) !== ZIP_SIGNATURE_BASE64) {
    throw new AppError('backupForeign', `zipPath=${zipPath} has no zip signature`);
  }
  const entries = await zipArchiver.listEntries(zipPath).catch(rethrowAs('backupDamaged'));
  const unsafeEntry = entries.find((entry) => isUnsafeEntryPath(entry.path));
  if (unsafeEntry) throw new AppError('backupUnsafe', `entry path=${unsafeEntry.path} leaves the archive`);
  if (!entries.some((entry) => entry.path === MANIFEST_ENTRY && entry.sizeBytes <= MAX_MANIFEST_BYTES)) {
    throw new AppError('backupForeign', `zipPath=${zipPath} has no ${MANIFEST_ENTRY}`);
  }
  // Besides the extracted files, the restored rows are written twice: to the WAL, then to the database.
  const databaseBytes = entries.find((entry) => entry.path === DATABASE_ENTRY)?.sizeBytes ?? 0;
  await requireFreeSpace(fileStorage, sumSizes(entries.map((entry) => entry.sizeBytes)) + 2 * databaseBytes);
}

async function verifyDatabase(stagedDatabase: Database, expectedColumnsJson: string): Promise<void> {
  const violation = await runFullScan(stagedDatabase, findIntegrityViolation);
  if (violation) throw new AppError('backupDatabaseCorrupt', violation);
  const columnsJson = JSON.stringify(await selectTableColumns(stagedDatabase));
  if (columnsJson !== expectedColumnsJson) {
    throw new AppError('backupDatabaseCorrupt', `columns=${columnsJson}, expected ${expectedColumnsJson}`);
  }
  const unsafePath = await findUnsafeMediaPath(stagedDatabase);
  if (unsafePath !== null) throw new AppError('backupUnsafe', `stored path=${unsafePath} is not a media path`);
}

/** Migrates, verifies and summarizes the extracted database. */
async function inspectDatabase({ database, fileStorage, sqlDriver }: Dependencies, stagingDirectory: string) {
  const expectedColumnsJson = JSON.stringify(await selectTableColumns(database));
  const stagedPaths = Array.from((await getMediaSizes(fileStorage, stagingDirectory)).keys());
  // Media files are immutable, so one that the archive lacks can come from this phone.
  const availablePaths = stagedPaths.concat(Array.from((await getMediaSizes(fileStorage)).keys()));
  const databasePath = `${getExtractionDirectory(stagingDirectory)}/${DATABASE_ENTRY}`;

  await sqlDriver.importDatabaseFile(databasePath, STAGING_DATABASE_NAME);
  const stagedDatabase = await openDatabase(sqlDriver, { databaseName: STAGING_DATABASE_NAME, mustExist: true });
  let summary;
  try {
    await verifyDatabase(stagedDatabase, expectedColumnsJson);
    summary = {
      stagedFileCount: stagedPaths.length,
      counts: await selectRecordCounts(stagedDatabase),
      missingMedia: await selectMissingMedia(stagedDatabase, availablePaths),
    };
    // Leaving WAL mode moves every change into the one file that is exported.
    await stagedDatabase.execute('PRAGMA journal_mode = DELETE');
  } finally {
    await stagedDatabase.close();
  }
  await sqlDriver.exportDatabaseFile(STAGING_DATABASE_NAME, databasePath);
  return summary;
}

/** Consumes the temporary file `zipPath`. The caller passes the result to `restoreBackup`, or deletes its directory. */
export async function stageBackup(
  dependencies: Dependencies,
  { zipPath, ...options }: ProgressOptions & { zipPath: string }
): Promise<StagedBackup> {
  const { database, fileStorage, sqlDriver, zipArchiver } = dependencies;
  const stagingDirectory = createTemporaryPath(fileStorage);
  const extractionDirectory = getExtractionDirectory(stagingDirectory);
  try {
    await checkArchive(dependencies, zipPath);
    await zipArchiver
      .extractArchive(zipPath, extractionDirectory, scaleProgress(options, 0, 0.9))
      .catch(rethrowAs('backupDamaged'));
    const { createdAt } = parseManifest(await fileStorage.readText(`${extractionDirectory}/${MANIFEST_ENTRY}`));
    throwIfCancelled(options);
    const summary = await getMediaState(database)
      .directoryMutex.runExclusive(() =>
        runWithStagingDatabase(sqlDriver, () => inspectDatabase(dependencies, stagingDirectory))
      )
      .catch(rethrowAs('backupDatabaseCorrupt'));
    const currentCounts = await selectRecordCounts(database);
    const newerOrderCount = await countOrdersSignedAfter(database, createdAt);
    throwIfCancelled(options);
    return { ...summary, createdAt, stagingDirectory, currentCounts, newerOrderCount };
  } catch (error) {
    await deleteTemporaryPath(fileStorage, stagingDirectory);
    throwIfCancelled(options);
    throw error;
  } finally {
    await deleteTemporaryPath(fileStorage, zipPath);
  }
}
