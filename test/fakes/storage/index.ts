import { createFakeFileStorage } from './fileStorage';
import { createFakeSqlDriver } from './sqlDriver';

export function createStorageFakes(documentsDirectory: string) {
  return { sqlDriver: createFakeSqlDriver(), fileStorage: createFakeFileStorage(documentsDirectory) };
}
