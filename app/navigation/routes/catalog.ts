import { MediaImportScreen } from '@/screens/catalog/MediaImport';
import { ProductDetailScreen } from '@/screens/catalog/ProductDetail';
import { ProductFormScreen } from '@/screens/catalog/ProductForm';
import { ProductImagesScreen } from '@/screens/catalog/ProductImages';
import { TechSheetScreen } from '@/screens/catalog/TechSheet';
import type { ScreenRegistry } from '../types';

export type CatalogRoutes = {
  ProductForm: { supplierId: string; productId?: string };
  ProductDetail: { productId: string };
  ProductImages: { productId: string; initialIndex: number };
  TechSheet: { mediaPath: string; productName: string };
  MediaImport: { supplierId: string };
};

export const CATALOG_SCREENS: ScreenRegistry<keyof CatalogRoutes> = {
  ProductForm: ProductFormScreen,
  ProductDetail: ProductDetailScreen,
  ProductImages: ProductImagesScreen,
  TechSheet: TechSheetScreen,
  MediaImport: MediaImportScreen,
};
