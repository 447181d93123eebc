import type { PlatformAdapters } from '@/platform';
import { createDeviceAdapters } from './device';
import { createDocumentAdapters } from './documents';
import { createLocationAdapters } from './location';
import { createMediaAdapters } from './media';
import { createStorageAdapters } from './storage';

/** Each `installName` has its own database and files. */
export function createPreviewAdapters(installName: string): PlatformAdapters {
  const storageAdapters = createStorageAdapters(installName);
  return {
    ...storageAdapters,
    ...createMediaAdapters(storageAdapters.fileStorage),
    ...createDocumentAdapters(storageAdapters.fileStorage),
    ...createDeviceAdapters(),
    ...createLocationAdapters(),
  };
}
