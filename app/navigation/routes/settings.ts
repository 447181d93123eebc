import { AgentFormScreen } from '@/screens/settings/AgentForm';
import { SupplierFormScreen } from '@/screens/settings/SupplierForm';
import { SupplierListScreen } from '@/screens/settings/SupplierList';
import type { ScreenRegistry } from '../types';

export type SettingsRoutes = {
  AgentForm: undefined;
  SupplierList: undefined;
  SupplierForm: { supplierId?: string };
};

export const SETTINGS_SCREENS: ScreenRegistry<keyof SettingsRoutes> = {
  AgentForm: AgentFormScreen,
  SupplierList: SupplierListScreen,
  SupplierForm: SupplierFormScreen,
};
