// Must be first: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeAdapters } from '@/platform/native';
import { registerBackgroundNotificationHandler } from '@/platform/native/device/notificationScheduler';
import { name as appName } from './app.json';

/** MainActivity and AppDelegate pass `hasMapsKey` as an initial property. */
function NativeApp({ hasMapsKey }) {
  const [adapters] = useState(() => createNativeAdapters({ hasMapsKey }));
  return <App adapters={adapters} />;
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => NativeApp);
