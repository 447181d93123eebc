import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionManager, PermissionName, PermissionStatus } from '@/platform/device';

function getSystemPermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? { camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] }
      : {
          // The system camera app takes the picture, so Android needs no permission.
          camera: [],
          microphone: [ANDROID.RECORD_AUDIO],
          location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
        };
  return permissions[name];
}

/** Any one granted status suffices: approximate location is accepted. */
function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.length === 0 || statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  return statuses.includes('denied') ? 'requestable' : 'denied';
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') return combineStatuses([(await checkNotifications()).status]);
  return combineStatuses(Object.values(await checkMultiple(getSystemPermissions(name))));
}

export const permissionManager: PermissionManager = {
  checkPermission,
  async requestPermission(name) {
    // After a grant of approximate location, a request would prompt again on Android for the precise one.
    if ((await checkPermission(name)) === 'granted') return 'granted';
    const statuses =
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(getSystemPermissions(name)));
    return combineStatuses(statuses) === 'granted' ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
