import type { ProductListItem } from '@/domain/product';
import type { SqlExecutor } from './database';
import { PURCHASED_LINES_SOURCE } from './orderLineRepository';
import { PRODUCT_LIST_COLUMNS } from './productRepository';
import { buildSearchConditions, combineConditions, type Page } from './sql';

export interface CatalogFilter {
  supplierId: string;
  category?: string;
  query?: string;
  /** Keeps the products that this customer has signed for. */
  buyerId?: string;
}

export function selectCatalogPage(
  executor: SqlExecutor,
  filter: CatalogFilter,
  page: Page
): Promise<ProductListItem[]> {
  const where = combineConditions([
    // The purchases imply the supplier. Naming it would make SQLite scan the supplier's whole index.
    filter.buyerId
      ? [`id IN (SELECT product_id ${PURCHASED_LINES_SOURCE})`, filter.buyerId, filter.supplierId]
      : ['supplier_id = ?', filter.supplierId],
    ['is_archived = 0'],
    // The unary plus keeps the scan on the index that is in display order.
    filter.category && ['+category = ?', filter.category],
    ...buildSearchConditions('search_text', filter.query),
  ]);
  return executor.execute(
    `SELECT ${PRODUCT_LIST_COLUMNS} FROM products WHERE ${where.sql} ORDER BY search_text, category, rowid LIMIT ? OFFSET ?`,
    [...where.params, page.limit, page.offset]
  );
}

/** Seeks from each category to the next in the index, where DISTINCT would read every product. */
export async function selectCategories(executor: SqlExecutor, supplierId: string): Promise<string[]> {
  const selectNextCategory = (previousCategory: string) =>
    `SELECT min(category) FROM products WHERE category > ${previousCategory}`;
  const rows = await executor.execute<{ value: string }>(
    `WITH RECURSIVE categories (value) AS (
       ${selectNextCategory("''")}
       UNION ALL SELECT (${selectNextCategory('value')}) FROM categories WHERE value IS NOT NULL
     )
     SELECT value FROM categories
     WHERE EXISTS (SELECT 1 FROM products WHERE category = value AND supplier_id = ? AND is_archived = 0)
     ORDER BY value COLLATE NOCASE`,
    [supplierId]
  );
  return rows.map((row) => row.value);
}

export interface OrderedProductFilter {
  supplierId?: string;
  query: string;
}

/** Lists the products, archived or not, that at least one order refers to. */
export function selectOrderedProductPage(
  executor: SqlExecutor,
  filter: OrderedProductFilter,
  page: Page
): Promise<ProductListItem[]> {
  const where = combineConditions([
    filter.supplierId && ['+supplier_id = ?', filter.supplierId],
    ...buildSearchConditions('search_text', filter.query),
    ['EXISTS (SELECT 1 FROM order_lines WHERE product_id = products.id)'],
  ]);
  const displayOrder = 'ORDER BY search_text, category, rowid';
  // The index that is in display order starts with the supplier and omits archived products. The page is therefore
  // among each supplier's first products and the archived ones.
  return executor.execute(
    `WITH candidates AS (
       SELECT candidate.rowid FROM suppliers CROSS JOIN products candidate ON candidate.rowid IN (
         SELECT rowid FROM products WHERE supplier_id = suppliers.id AND is_archived = 0 AND ${where.sql}
         ${displayOrder} LIMIT ?
       )
       UNION ALL SELECT rowid FROM products WHERE is_archived = 1 AND ${where.sql}
     )
     SELECT ${PRODUCT_LIST_COLUMNS} FROM products
     WHERE rowid IN (SELECT rowid FROM products WHERE rowid IN candidates ${displayOrder} LIMIT ? OFFSET ?)
     ${displayOrder}`,
    [...where.params, page.offset + page.limit, ...where.params, page.limit, page.offset]
  );
}
