import type { Instant } from '@/domain/calendarDate';
import { buildCodeKey, buildProductSearchText, type Product, type ProductFields } from '@/domain/product';
import type { SqlValue } from '@/platform/storage';
import type { SqlExecutor } from './database';
import { deleteRow, hasRows, selectFirst, updateRow, upsertRow } from './sql';

export const PRODUCT_THUMBNAIL_COLUMN = `
  (SELECT thumbnail_path FROM product_images WHERE product_id = products.id ORDER BY sort_index LIMIT 1) AS thumbnailPath`;

export const PRODUCT_LIST_COLUMNS = `
  products.id, products.supplier_id AS supplierId, code, name, category, products.unit_price_cents AS unitPriceCents,
  unit, products.vat_percent AS vatPercent, pack_size AS packSize, ${PRODUCT_THUMBNAIL_COLUMN}`;

async function selectProductWhere(executor: SqlExecutor, condition: string, params: SqlValue[]) {
  const row = await selectFirst<Omit<Product, 'isArchived'> & { isArchived: number }>(
    executor,
    `SELECT ${PRODUCT_LIST_COLUMNS}, tech_sheet_path AS techSheetPath, is_archived AS isArchived
     FROM products WHERE ${condition}`,
    params
  );
  return row && { ...row, isArchived: row.isArchived === 1 };
}

export function selectProduct(executor: SqlExecutor, productId: string): Promise<Product | null> {
  return selectProductWhere(executor, 'id = ?', [productId]);
}

/** Also finds an archived product. */
export function selectProductByCode(executor: SqlExecutor, supplierId: string, code: string): Promise<Product | null> {
  return selectProductWhere(executor, 'supplier_id = ? AND code_key = ?', [supplierId, buildCodeKey(code)]);
}

/** Restores the product when it is archived. */
export function upsertProduct(executor: SqlExecutor, product: ProductFields, now: Instant): Promise<void> {
  const values = {
    id: product.id,
    code: product.code,
    code_key: buildCodeKey(product.code),
    name: product.name,
    category: product.category,
    unit_price_cents: product.unitPriceCents,
    unit: product.unit,
    vat_percent: product.vatPercent,
    pack_size: product.packSize,
    is_archived: 0,
    search_text: buildProductSearchText(product.name, product.code),
    updated_at: now,
  };
  return upsertRow(executor, 'products', values, { supplier_id: product.supplierId });
}

export function isProductOrdered(executor: SqlExecutor, productId: string): Promise<boolean> {
  return hasRows(executor, 'order_lines', 'product_id', productId);
}

export function updateProductArchived(executor: SqlExecutor, productId: string, isArchived: boolean, now: Instant) {
  return updateRow(executor, 'products', productId, { is_archived: Number(isArchived), updated_at: now });
}

export function deleteProductRow(executor: SqlExecutor, productId: string): Promise<void> {
  return deleteRow(executor, 'products', productId);
}
