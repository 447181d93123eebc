import { randomUUID } from 'node:crypto';

export type FakeFileStorage = ReturnType<typeof createFakeFileStorage>;

export function createFakeFileStorage(documentsDirectory: string) {
  const files = new Map<string, Buffer>();

  function readFile(path: string): Buffer {
    const content = files.get(path);
    if (!content) throw new Error(`ENOENT: path=${path} does not exist`);
    return content;
  }

  function writeFile(path: string, content: Buffer): void {
    if (storage.isDiskFull) throw new Error(`ENOSPC: no space left on device for path=${path}`);
    files.set(path, content);
  }

  function copyFile(sourcePath: string, destinationPath: string): void {
    if (files.has(destinationPath)) throw new Error(`EEXIST: destinationPath=${destinationPath} exists`);
    writeFile(destinationPath, readFile(sourcePath));
  }

  const listPaths = (directory: string) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  const storage = {
    files,
    readFile,
    writeFile,
    isDiskFull: false,
    freeBytes: 2 ** 33,
    documentsDirectory,
    cacheDirectory: '/cache',
    /** Test setup: stores `content` in the cache directory and returns its path. */
    addTemporaryFile(content: string | Uint8Array, extension = 'tmp'): string {
      const path = `/cache/${randomUUID()}.${extension}`;
      writeFile(path, Buffer.from(content));
      return path;
    },
    /** Test assertion: the paths of all media files, relative to the documents directory. */
    listMediaPaths: () =>
      listPaths(`${documentsDirectory}/media`).map((path) => path.slice(documentsDirectory.length + 1)),
    /** Test assertion: the content of a media file. */
    readMediaFile: (mediaPath: string) => readFile(`${documentsDirectory}/${mediaPath}`),
    getUri: (path: string) => `file://${path}`,
    readBase64: async (path: string, byteCount?: number) => readFile(path).subarray(0, byteCount).toString('base64'),
    readText: async (path: string) => readFile(path).toString(),
    writeBase64: async (path: string, base64: string) => writeFile(path, Buffer.from(base64, 'base64')),
    writeText: async (path: string, text: string) => writeFile(path, Buffer.from(text)),
    copyFile: async (sourcePath: string, destinationPath: string) => copyFile(sourcePath, destinationPath),
    async moveFile(sourcePath: string, destinationPath: string) {
      copyFile(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
    async deletePath(path: string) {
      if (!files.delete(path)) listPaths(path).forEach((filePath) => files.delete(filePath));
    },
    getFileSize: async (path: string) => files.get(path)?.length ?? null,
    async listDirectory(directory: string) {
      const names = new Set(listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0]));
      return Array.from(names, (name) => {
        const path = `${directory}/${name}`;
        return { name, path, sizeBytes: files.get(path)?.length ?? 0, isDirectory: !files.has(path) };
      });
    },
    getFreeBytes: async (): Promise<number> => storage.freeBytes,
  };
  return storage;
}
