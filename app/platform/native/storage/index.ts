import type { StorageAdapters } from '@/platform/storage';
import { fileSaver } from './fileSaver';
import { fileStorage } from './fileStorage';
import { sqlDriver } from './sqlDriver';
import { zipArchiver } from './zipArchiver';

export function createStorageAdapters(): StorageAdapters {
  return { sqlDriver, fileStorage, zipArchiver, fileSaver };
}
