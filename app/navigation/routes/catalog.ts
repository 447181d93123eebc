import { ProductFormScreen } from '@/screens/catalog/ProductForm';
import type { ScreenRegistry } from '../types';

export type CatalogRoutes = {
  ProductForm: { supplierId: string; productId?: string };
  ProductDetail: { productId: string };
};

export const CATALOG_SCREENS: ScreenRegistry<keyof CatalogRoutes> = { ProductForm: ProductFormScreen };
