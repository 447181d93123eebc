import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTheme } from 'react-native-paper';
import { AudioPlaybackProvider } from '@/components/AudioPlaybackProvider';
import { FeedbackProvider } from '@/components/FeedbackProvider';
import type { AppTheme } from '@/config/theme';
import { EventLifecycle } from '@/screens/events/EventLifecycle';
import { TabNavigator } from './TabNavigator';
import { CATALOG_SCREENS } from './routes/catalog';
import { CUSTOMER_SCREENS } from './routes/customers';
import { EVENT_SCREENS } from './routes/events';
import { IMPORT_SCREENS } from './routes/imports';
import { ORDER_SCREENS } from './routes/orders';
import { ROUND_SCREENS } from './routes/rounds';
import { SALES_SCREENS } from './routes/sales';
import { SETTINGS_SCREENS } from './routes/settings';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS = Object.entries({
  Tabs: TabNavigator,
  ...CUSTOMER_SCREENS,
  ...CATALOG_SCREENS,
  ...IMPORT_SCREENS,
  ...ORDER_SCREENS,
  ...EVENT_SCREENS,
  ...ROUND_SCREENS,
  ...SALES_SCREENS,
  ...SETTINGS_SCREENS,
}) as [keyof StackRoutes, ComponentType][];

// No screen is presented as a native modal, because it would cover the sheets and dialogs of FeedbackProvider.
export function RootNavigator() {
  const theme = useTheme<AppTheme>();
  return (
    <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
      <FeedbackProvider>
        <AudioPlaybackProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {SCREENS.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </AudioPlaybackProvider>
        <EventLifecycle />
      </FeedbackProvider>
    </NavigationContainer>
  );
}
