import { simulator } from '../../simulator';
import { downloadBlob } from '../browserFiles';
import { createFileStorage } from './fileStorage';
import { createSqlDriver } from './sqlDriver';
import { createZipArchiver } from './zipArchiver';

export function createStorageAdapters(installName: string) {
  const fileStorage = createFileStorage(installName);
  return {
    fileStorage,
    sqlDriver: createSqlDriver(installName, fileStorage),
    zipArchiver: createZipArchiver({
      listDirectory: fileStorage.listDirectory,
      readBytes: async (path) => new Uint8Array(await (await fileStorage.readBlob(path)).arrayBuffer()),
      writeBytes: (path, content) => fileStorage.writeBlob(path, new Blob([content.slice()])),
    }),
    fileSaver: {
      async saveFile(path: string) {
        if (simulator.shareOutcome === 'dismissed') return false;
        downloadBlob(await fileStorage.readBlob(path), path.slice(path.lastIndexOf('/') + 1));
        return true;
      },
    },
  };
}
