import { AboutScreen } from '@/screens/settings/About';
import { AgentFormScreen } from '@/screens/settings/AgentForm';
import { BackupExportScreen } from '@/screens/settings/BackupExport';
import { BackupImportScreen } from '@/screens/settings/BackupImport';
import { LicensesScreen } from '@/screens/settings/Licenses';
import { StorageScreen } from '@/screens/settings/Storage';
import { SupplierFormScreen } from '@/screens/settings/SupplierForm';
import { SupplierListScreen } from '@/screens/settings/SupplierList';
import type { ScreenRegistry } from '../types';

export type SettingsRoutes = {
  About: undefined;
  AgentForm: undefined;
  BackupExport: undefined;
  BackupImport: undefined;
  Licenses: undefined;
  Storage: undefined;
  SupplierList: undefined;
  SupplierForm: { supplierId?: string };
};

export const SETTINGS_SCREENS: ScreenRegistry<keyof SettingsRoutes> = {
  About: AboutScreen,
  AgentForm: AgentFormScreen,
  BackupExport: BackupExportScreen,
  BackupImport: BackupImportScreen,
  Licenses: LicensesScreen,
  Storage: StorageScreen,
  SupplierList: SupplierListScreen,
  SupplierForm: SupplierFormScreen,
};
