import { v4 as createUuid } from 'uuid';
import { buildFileName } from '@/domain/fileName';
import type { FileStorage } from '@/platform/storage';
import { resolveMediaPath } from './mediaFiles';

/** Returns a unique path in the cache directory. */
export function createTemporaryPath(fileStorage: FileStorage): string {
  return `${fileStorage.cacheDirectory}/${createUuid()}`;
}

/** Ignores a failure, because the next launch deletes what is left. */
export function deleteTemporaryPath(fileStorage: FileStorage, path: string): Promise<void> {
  return fileStorage.deletePath(path).catch(() => undefined);
}

/** Returns a new path that the share sheet can read, and whose file name the recipient sees. */
export function createSharePath(fileStorage: FileStorage, baseName: string, extension: string): string {
  return `${createTemporaryPath(fileStorage)}/${buildFileName(baseName, extension)}`;
}

export async function copyPdfForSharing(fileStorage: FileStorage, mediaPath: string, baseName: string) {
  const sharePath = createSharePath(fileStorage, baseName, 'pdf');
  await fileStorage.copyFile(resolveMediaPath(fileStorage, mediaPath), sharePath);
  return sharePath;
}
