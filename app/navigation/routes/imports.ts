import { CatalogImportScreen } from '@/screens/imports/CatalogImport';
import { CustomerImportScreen } from '@/screens/imports/CustomerImport';
import type { ScreenRegistry } from '../types';

export type ImportRoutes = {
  CatalogImport: { supplierId: string };
  CustomerImport: undefined;
};

export const IMPORT_SCREENS: ScreenRegistry<keyof ImportRoutes> = {
  CatalogImport: CatalogImportScreen,
  CustomerImport: CustomerImportScreen,
};
