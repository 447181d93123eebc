import * as fs from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '@/platform/storage';
import { convertPathToUri } from '../fileUri';

export function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function getFileSize(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

export const fileStorage: FileStorage = {
  documentsDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  getUri: convertPathToUri,
  getFileSize,
  async readBase64(path, byteCount) {
    if (byteCount === undefined) return fs.readFile(path, 'base64');
    // fs.read rejects for an empty file on Android.
    return (await getFileSize(path)) === 0 ? '' : fs.read(path, byteCount, 0, 'base64');
  },
  readText: (path) => fs.readFile(path, 'utf8'),
  async writeBase64(path, base64) {
    await createParentDirectory(path);
    await fs.writeFile(path, base64, 'base64');
  },
  async writeText(path, text) {
    await createParentDirectory(path);
    await fs.writeFile(path, text, 'utf8');
  },
  async copyFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    await fs.moveFile(sourcePath, destinationPath);
  },
  async deletePath(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  },
  async listDirectory(directory) {
    const entries = (await fs.exists(directory)) ? await fs.readDir(directory) : [];
    return entries.map((entry) => ({
      name: entry.name,
      path: entry.path,
      sizeBytes: entry.size,
      isDirectory: entry.isDirectory(),
    }));
  },
  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
