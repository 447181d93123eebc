import type { Instant } from '@/domain/calendarDate';
import { buildSearchText } from '@/domain/search';
import type { Supplier } from '@/domain/supplier';
import type { SqlExecutor } from './database';
import { deleteRow, hasRows, selectFirst, upsertRow } from './sql';

const SELECT_SUPPLIERS = `
  SELECT id, name, logo_path AS logoPath, address, vat_number AS vatNumber, email, phone,
    commission_percent AS commissionPercent, product_count AS productCount
  FROM suppliers`;

export function selectSuppliers(executor: SqlExecutor): Promise<Supplier[]> {
  return executor.execute(`${SELECT_SUPPLIERS} ORDER BY search_text`);
}

export function selectSupplier(executor: SqlExecutor, supplierId: string): Promise<Supplier | null> {
  return selectFirst(executor, `${SELECT_SUPPLIERS} WHERE id = ?`, [supplierId]);
}

export function upsertSupplier(executor: SqlExecutor, supplier: Omit<Supplier, 'productCount'>, now: Instant) {
  const values = {
    id: supplier.id,
    name: supplier.name,
    logo_path: supplier.logoPath,
    address: supplier.address,
    vat_number: supplier.vatNumber,
    email: supplier.email,
    phone: supplier.phone,
    commission_percent: supplier.commissionPercent,
    search_text: buildSearchText([supplier.name]),
  };
  return upsertRow(executor, 'suppliers', values, { created_at: now });
}

/** Call in every transaction that adds, archives, restores or deletes products of `supplierId`. */
export async function refreshProductCount(executor: SqlExecutor, supplierId: string): Promise<void> {
  await executor.execute(
    `UPDATE suppliers SET product_count = (SELECT count(*) FROM products WHERE supplier_id = ? AND is_archived = 0)
     WHERE id = ?`,
    [supplierId, supplierId]
  );
}

export function hasSupplierOrders(executor: SqlExecutor, supplierId: string): Promise<boolean> {
  return hasRows(executor, 'orders', 'supplier_id', supplierId);
}

/** Returns the logo and every image and technical sheet of the supplier's products. */
export async function selectSupplierMediaPaths(executor: SqlExecutor, supplierId: string): Promise<(string | null)[]> {
  const rows = await executor.execute<{ path: string; thumbnailPath: string | null }>(
    `SELECT logo_path AS path, NULL AS thumbnailPath FROM suppliers WHERE id = ?1
     UNION ALL SELECT tech_sheet_path, NULL FROM products WHERE supplier_id = ?1 AND tech_sheet_path IS NOT NULL
     UNION ALL SELECT path, thumbnail_path FROM product_images
       JOIN products ON products.id = product_id WHERE supplier_id = ?1`,
    [supplierId]
  );
  return rows.flatMap((row) => [row.path, row.thumbnailPath]);
}

export function deleteSupplierRow(executor: SqlExecutor, supplierId: string): Promise<void> {
  return deleteRow(executor, 'suppliers', supplierId);
}
