import { View } from 'react-native';
import type { DateTimeInputProps } from '@/platform/device';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakeClock, createFakeLocaleProvider, createFakePermissionManager } from './system';

/** Choose a value with `fireEvent(screen.getByTestId('date-time-input'), 'confirm', date)`. */
function DateTimeInput(_props: DateTimeInputProps) {
  return <View testID="date-time-input" />;
}

export function createDeviceFakes() {
  const clock = createFakeClock();
  return {
    notificationScheduler: createFakeNotificationScheduler(clock),
    permissionManager: createFakePermissionManager(),
    localeProvider: createFakeLocaleProvider(),
    clock,
    DateTimeInput,
  };
}
