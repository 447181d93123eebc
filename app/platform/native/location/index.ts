import { Linking } from 'react-native';
import type { LocationAdapters } from '@/platform/location';

export function createLocationAdapters(_buildOptions: { hasMapsKey: boolean }): LocationAdapters {
  return { urlOpener: { openUrl: (url) => Linking.openURL(url) } };
}
