import { selectUnreferencedPaths } from '@/database/mediaRepository';
import type { FileStorage } from '@/platform/storage';
import { STAGING_DATABASE_NAME } from './backup/staging';
import type { Dependencies } from './dependencies';
import { deleteMediaFiles, getMediaState } from './mediaFiles';
import { getMediaSizes } from './storageUsage';

// The app, the document picker, the resizer and the PDF generator name their files by UUID. The other entries of the
// cache directory belong to the system, the web view and the map.
const LEFTOVER_NAME_PATTERN = /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|rn_image_picker_lib_temp_)/i;

/** Call it before the first screen renders, when no temporary file is in use. */
export async function listLeftoverPaths(fileStorage: FileStorage): Promise<string[]> {
  const entries = await fileStorage.listDirectory(fileStorage.cacheDirectory);
  return entries.filter((entry) => LEFTOVER_NAME_PATTERN.test(entry.name)).map((entry) => entry.path);
}

/** The caller holds the media directory's mutex. */
export async function deleteUnreferencedMedia({ database, fileStorage }: Dependencies): Promise<void> {
  const mediaSizes = await getMediaSizes(fileStorage);
  const { recentPaths } = getMediaState(database);
  const earlierPaths = Array.from(mediaSizes.keys()).filter((mediaPath) => !recentPaths.has(mediaPath));
  if (earlierPaths.length === 0) return;
  await deleteMediaFiles(fileStorage, await selectUnreferencedPaths(database, earlierPaths));
}

/** Deletes what earlier launches left. It is safe while the app is in use. */
export function deleteLeftovers(dependencies: Dependencies, leftoverPaths: string[]): Promise<void> {
  const { database, fileStorage, sqlDriver } = dependencies;
  return getMediaState(database).directoryMutex.runExclusive(async () => {
    await Promise.allSettled(leftoverPaths.map((path) => fileStorage.deletePath(path)));
    await sqlDriver.deleteDatabase(STAGING_DATABASE_NAME);
    await deleteUnreferencedMedia(dependencies);
  });
}
