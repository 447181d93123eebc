import type { DeviceAdapters } from './device';
import type { DocumentAdapters } from './documents';
import type { LocationAdapters } from './location';
import type { MediaAdapters } from './media';
import type { StorageAdapters } from './storage';

export type PlatformAdapters = StorageAdapters & MediaAdapters & DocumentAdapters & DeviceAdapters & LocationAdapters;
