import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { DirectoryEntry, FileStorage } from '@/platform/storage';
import { simulator } from '../../simulator';

const FREE_BYTES = 8 * 2 ** 30;

/** The other stand-ins exchange blobs with the storage. */
export interface BrowserFileStorage extends FileStorage {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Returns the path of the new file. */
  writeTemporaryBlob(blob: Blob, extension: string): Promise<string>;
}

/** Keeps each file as a response in the browser's cache storage, under its URI. */
export function createFileStorage(installName: string): BrowserFileStorage {
  const cachePromise = caches.open(`orderfolio-${installName}`);
  const uriPrefix = `${location.origin}/files`;
  const cacheDirectory = `/${installName}/cache`;
  const getUri = (path: string) => uriPrefix + path.split('/').map(encodeURIComponent).join('/');

  async function findBlob(path: string): Promise<Blob | undefined> {
    return (await (await cachePromise).match(getUri(path)))?.blob();
  }

  async function readBlob(path: string): Promise<Blob> {
    const blob = await findBlob(path);
    if (!blob) throw new Error(`ENOENT: path=${path} does not exist`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (simulator.isDiskFull) throw new Error(`ENOSPC: no space left on device for path=${path}`);
    await (await cachePromise).put(getUri(path), new Response(blob));
  }

  async function listDescendantPaths(directory: string): Promise<string[]> {
    const requests = await (await cachePromise).keys();
    const paths = requests.map((request) => decodeURIComponent(request.url.slice(uriPrefix.length)));
    return paths.filter((path) => path.startsWith(`${directory}/`));
  }

  async function deletePath(path: string): Promise<void> {
    const cache = await cachePromise;
    if (await cache.delete(getUri(path))) return;
    await Promise.all((await listDescendantPaths(path)).map((filePath) => cache.delete(getUri(filePath))));
  }

  async function describeEntry(directory: string, name: string): Promise<DirectoryEntry> {
    const path = `${directory}/${name}`;
    const blob = await findBlob(path);
    return { name, path, sizeBytes: blob?.size ?? 0, isDirectory: !blob };
  }

  return {
    documentsDirectory: `/${installName}/documents`,
    cacheDirectory,
    getUri,
    readBlob,
    writeBlob,
    deletePath,
    async writeTemporaryBlob(blob, extension) {
      const path = `${cacheDirectory}/${crypto.randomUUID()}.${extension}`;
      await writeBlob(path, blob);
      return path;
    },
    async readBase64(path, byteCount) {
      const blob = await readBlob(path);
      return toBase64(new Uint8Array(await blob.slice(0, byteCount).arrayBuffer()));
    },
    readText: async (path) => (await readBlob(path)).text(),
    writeBase64: (path, base64) => writeBlob(path, new Blob([fromBase64(base64)])),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    copyFile: async (sourcePath, destinationPath) => writeBlob(destinationPath, await readBlob(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await readBlob(sourcePath));
      await deletePath(sourcePath);
    },
    getFileSize: async (path) => (await findBlob(path))?.size ?? null,
    async listDirectory(directory) {
      const paths = await listDescendantPaths(directory);
      const names = new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]));
      return Promise.all(Array.from(names, (name) => describeEntry(directory, name)));
    },
    getFreeBytes: async () => (simulator.isDiskFull ? 0 : FREE_BYTES),
  };
}
