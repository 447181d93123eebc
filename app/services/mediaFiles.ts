import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { Database } from '@/database/database';
import { AppError, serializeError } from '@/domain/errors';
import { MEDIA_DIRECTORY } from '@/domain/mediaPath';
import type { ResizeOptions } from '@/platform/media';
import type { FileStorage } from '@/platform/storage';
import type { Dependencies } from './dependencies';

// A media path is relative to the documents directory, whose absolute path changes on iOS updates. Media files are
// immutable. A file is written before its row is committed, and deleted after its row is.

interface MediaState {
  /** The files written since launch. Cleanup keeps them, because an open form may not have stored their rows yet. */
  recentPaths: Set<string>;
  /** Held by the operations on the whole media directory: cleanup, export and restore. */
  directoryMutex: Mutex;
}

const mediaStates = new WeakMap<Database, MediaState>();

export function getMediaState(database: Database): MediaState {
  const state = mediaStates.get(database) ?? { recentPaths: new Set<string>(), directoryMutex: new Mutex() };
  mediaStates.set(database, state);
  return state;
}

export function resolveMediaPath(fileStorage: FileStorage, mediaPath: string): string {
  return `${fileStorage.documentsDirectory}/${mediaPath}`;
}

/** Ignores failures: an undeleted file has no row, so it wastes space but corrupts nothing. */
export async function deleteMediaFiles(fileStorage: FileStorage, mediaPaths: (string | null | undefined)[]) {
  for (const mediaPath of mediaPaths) {
    if (mediaPath) await fileStorage.deletePath(resolveMediaPath(fileStorage, mediaPath)).catch(() => undefined);
  }
}

/** Each method stores one new media file and returns its media path. */
export interface MediaWriter {
  writeBase64(base64: string, extension: string): Promise<string>;
  moveFile(sourcePath: string, extension: string): Promise<string>;
  /** Leaves the file at `sourcePath` in place. */
  writeResizedImage(sourcePath: string, options: ResizeOptions): Promise<string>;
}

/** Runs `operation`, which writes media files and then commits their rows. If it fails, the files are deleted. */
export async function runWithMediaWriter<Result>(
  { database, fileStorage, imageResizer }: Dependencies,
  operation: (mediaWriter: MediaWriter) => Promise<Result>
): Promise<Result> {
  const { recentPaths } = getMediaState(database);
  const createdPaths: string[] = [];

  async function createFile(extension: string, writeFile: (path: string) => Promise<void>): Promise<string> {
    const mediaPath = `${MEDIA_DIRECTORY}/${createUuid()}.${extension}`;
    createdPaths.push(mediaPath);
    recentPaths.add(mediaPath);
    await writeFile(resolveMediaPath(fileStorage, mediaPath));
    return mediaPath;
  }

  const mediaWriter: MediaWriter = {
    writeBase64: (base64, extension) => createFile(extension, (path) => fileStorage.writeBase64(path, base64)),
    moveFile: (sourcePath, extension) => createFile(extension, (path) => fileStorage.moveFile(sourcePath, path)),
    async writeResizedImage(sourcePath, options) {
      const resizedPath = await imageResizer.resizeImage(sourcePath, options).catch((error) => {
        const { code, message } = serializeError(error);
        throw new AppError(code === 'unexpected' ? 'imageUnreadable' : code, `sourcePath=${sourcePath}: ${message}`);
      });
      return mediaWriter.moveFile(resizedPath, options.format);
    },
  };

  try {
    return await operation(mediaWriter);
  } catch (error) {
    await deleteMediaFiles(fileStorage, createdPaths);
    throw error;
  }
}
