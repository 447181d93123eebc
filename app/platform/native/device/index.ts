import type { DeviceAdapters } from '@/platform/device';
import { DateTimeInput } from './DateTimeInput';
import { localeProvider } from './localeProvider';
import { notificationScheduler } from './notificationScheduler';
import { permissionManager } from './permissionManager';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    permissionManager,
    notificationScheduler,
    localeProvider,
    clock: { getCurrentTime: () => new Date() },
    DateTimeInput,
  };
}
