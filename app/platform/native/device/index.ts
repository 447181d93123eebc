import type { DeviceAdapters } from '@/platform/device';
import { DateTimeInput } from './DateTimeInput';
import { localeProvider } from './localeProvider';
import { permissionManager } from './permissionManager';

export function createDeviceAdapters(): DeviceAdapters {
  return { permissionManager, localeProvider, clock: { getCurrentTime: () => new Date() }, DateTimeInput };
}
