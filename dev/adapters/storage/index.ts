import { createFileStorage } from './fileStorage';
import { createSqlDriver } from './sqlDriver';

export function createStorageAdapters(installName: string) {
  return { sqlDriver: createSqlDriver(installName), fileStorage: createFileStorage(installName) };
}
