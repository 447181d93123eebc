import { createZipArchiver } from '../../../dev/adapters/storage/zipArchiver';
import { createFakeFileStorage } from './fileStorage';
import { createFakeSqlDriver } from './sqlDriver';

export function createStorageFakes(documentsDirectory: string) {
  const fileStorage = createFakeFileStorage(documentsDirectory);
  const zipArchiver = createZipArchiver({
    listDirectory: fileStorage.listDirectory,
    readBytes: async (path) => fileStorage.readFile(path),
    writeBytes: async (path, content) => fileStorage.writeFile(path, Buffer.from(content)),
  });
  const fileSaver = {
    isCancelled: false,
    savedFiles: [] as { path: string; content: Buffer }[],
    async saveFile(path: string): Promise<boolean> {
      if (!fileSaver.isCancelled) fileSaver.savedFiles.push({ path, content: fileStorage.readFile(path) });
      return !fileSaver.isCancelled;
    },
  };
  return { sqlDriver: createFakeSqlDriver(fileStorage), fileStorage, zipArchiver, fileSaver };
}
