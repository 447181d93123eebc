import * as yup from 'yup';
import { buildSearchText } from './search';
import {
  createOptionalTextSchema,
  createPriceSchema,
  createQuantitySchema,
  createRequiredTextSchema,
  createVatSchema,
} from './validation';

export const productSchema = yup.object({
  code: createRequiredTextSchema(),
  name: createRequiredTextSchema(),
  category: createOptionalTextSchema(),
  unitPrice: createPriceSchema(),
  unit: yup.string().trim().default(''),
  vatPercent: createVatSchema(),
  packSize: createQuantitySchema().nullable().default(null),
});

export type ProductInput = yup.InferType<typeof productSchema>;

export interface ProductFields extends Omit<ProductInput, 'unitPrice'> {
  id: string;
  supplierId: string;
  unitPriceCents: number;
}

export interface ProductListItem extends ProductFields {
  thumbnailPath: string | null;
}

export interface Product extends ProductListItem {
  techSheetPath: string | null;
  isArchived: boolean;
}

export interface ProductImage {
  id: string;
  path: string;
  thumbnailPath: string;
}

export interface TechSheet {
  path: string;
  sizeBytes: number;
}

export interface ProductDetails extends Product {
  /** In display order; the first is the cover. */
  images: ProductImage[];
  techSheet: TechSheet | null;
  /** An order refers to the product, so deleting it archives it. */
  isOrdered: boolean;
}

/** Codes are unique per supplier without regard to letter case. */
export function buildCodeKey(code: string): string {
  return code.trim().toLowerCase();
}

export function buildProductSearchText(name: string, code: string): string {
  return buildSearchText([name, code]);
}
