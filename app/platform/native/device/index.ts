import type { DeviceAdapters } from '@/platform/device';
import { fileStorage } from '../storage/fileStorage';
import { DateTimeInput } from './DateTimeInput';
import { localeProvider } from './localeProvider';
import { notificationScheduler } from './notificationScheduler';
import { createPermissionManager } from './permissionManager';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    permissionManager: createPermissionManager(fileStorage),
    notificationScheduler,
    localeProvider,
    clock: { getCurrentTime: () => new Date() },
    DateTimeInput,
  };
}
