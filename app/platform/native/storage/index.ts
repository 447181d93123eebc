import type { StorageAdapters } from '@/platform/storage';
import { fileStorage } from './fileStorage';
import { sqlDriver } from './sqlDriver';

export function createStorageAdapters(): StorageAdapters {
  return { sqlDriver, fileStorage };
}
