import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { AnalysesScreen } from '@/screens/analyses/Analyses';
import { CatalogScreen } from '@/screens/catalog/Catalog';
import { CustomerListScreen } from '@/screens/customers/CustomerList';
import { OrderListScreen } from '@/screens/orders/OrderList';
import { RoundListScreen } from '@/screens/rounds/RoundList';
import { SettingsMenuScreen } from '@/screens/settings/SettingsMenu';
import type { TabRoutes } from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; component: ComponentType; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Customers', component: CustomerListScreen, icon: 'account-group-outline', selectedIcon: 'account-group' },
  { name: 'Catalog', component: CatalogScreen, icon: 'view-grid-outline', selectedIcon: 'view-grid' },
  { name: 'Orders', component: OrderListScreen, icon: 'receipt-text-outline', selectedIcon: 'receipt-text' },
  { name: 'Rounds', component: RoundListScreen, icon: 'map-marker-path', selectedIcon: 'map-marker-path' },
  { name: 'Analyses', component: AnalysesScreen, icon: 'chart-box-outline', selectedIcon: 'chart-box' },
  { name: 'Settings', component: SettingsMenuScreen, icon: 'cog-outline', selectedIcon: 'cog' },
];

export function TabNavigator() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, component, icon, selectedIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? selectedIcon : icon} size={24} color={focused ? 'primary' : 'secondaryText'} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="micro"
                weight={focused ? 'bold' : 'regular'}
                color={focused ? 'primary' : 'secondaryText'}
                allowFontScaling={false}
                style={[styles.label, isNarrow && styles.narrowLabel]}
              >
                {t(`tabs.${name}`)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

// The negative margin lets a label use the padding of its tab at a window width of 320.
const styles = StyleSheet.create({
  label: { flexShrink: 0, marginHorizontal: -8, textAlign: 'center' },
  narrowLabel: { fontSize: 10 },
});
