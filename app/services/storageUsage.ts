import { selectDatabaseSizeBytes } from '@/database/schemaRepository';
import { AppError } from '@/domain/errors';
import { MEDIA_DIRECTORY } from '@/domain/mediaPath';
import type { FileStorage } from '@/platform/storage';
import type { Dependencies } from './dependencies';

// Android counts reserved blocks as free.
const FREE_SPACE_MARGIN_BYTES = 50 * 2 ** 20;

export interface StorageUsage {
  databaseBytes: number;
  mediaBytes: number;
  mediaFileCount: number;
  freeBytes: number;
}

/** Returns the size of each file in the media directory under `baseDirectory`, by media path. */
export async function getMediaSizes(fileStorage: FileStorage, baseDirectory = fileStorage.documentsDirectory) {
  const entries = await fileStorage.listDirectory(`${baseDirectory}/${MEDIA_DIRECTORY}`);
  return new Map(entries.map((entry) => [`${MEDIA_DIRECTORY}/${entry.name}`, entry.sizeBytes]));
}

export function sumSizes(sizes: Iterable<number>): number {
  return Array.from(sizes).reduce((total, sizeBytes) => total + sizeBytes, 0);
}

export async function getStorageUsage({ database, fileStorage }: Dependencies): Promise<StorageUsage> {
  const mediaSizes = await getMediaSizes(fileStorage);
  return {
    databaseBytes: await selectDatabaseSizeBytes(database),
    mediaBytes: sumSizes(mediaSizes.values()),
    mediaFileCount: mediaSizes.size,
    freeBytes: await fileStorage.getFreeBytes(),
  };
}

export async function requireFreeSpace(fileStorage: FileStorage, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStorage.getFreeBytes();
  const missingBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES - freeBytes;
  if (missingBytes <= 0) return;
  throw new AppError('backupNeedsSpace', `requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`, {
    megabytes: Math.ceil(missingBytes / 2 ** 20),
  });
}
