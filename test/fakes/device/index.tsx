import { View } from 'react-native';
import type { DateTimeInputProps } from '@/platform/device';
import { createFakeClock, createFakeLocaleProvider, createFakePermissionManager } from './system';

/** Choose a value with `fireEvent(screen.getByTestId('date-time-input'), 'confirm', date)`. */
function DateTimeInput(_props: DateTimeInputProps) {
  return <View testID="date-time-input" />;
}

export function createDeviceFakes() {
  return {
    permissionManager: createFakePermissionManager(),
    localeProvider: createFakeLocaleProvider(),
    clock: createFakeClock(),
    DateTimeInput,
  };
}
