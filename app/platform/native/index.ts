import type { PlatformAdapters } from '@/platform';
import { createDeviceAdapters } from './device';
import { createDocumentAdapters } from './documents';
import { createLocationAdapters } from './location';
import { createMediaAdapters } from './media';
import { createStorageAdapters } from './storage';

export function createNativeAdapters(buildOptions: { hasMapsKey: boolean }): PlatformAdapters {
  return {
    ...createStorageAdapters(),
    ...createMediaAdapters(),
    ...createDocumentAdapters(),
    ...createDeviceAdapters(),
    ...createLocationAdapters(buildOptions),
  };
}
