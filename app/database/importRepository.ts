import type { Instant } from '@/domain/calendarDate';
import type { RememberedColumns } from '@/domain/import/columns';
import type { CustomerIdentity } from '@/domain/import/customerList';
import type { ProductRow, StoredProduct } from '@/domain/import/priceList';
import type { ProductField } from '@/domain/import/productFields';
import { buildProductSearchText, type ProductFields } from '@/domain/product';
import type { SqlExecutor } from './database';
import { insertRows, selectFirst } from './sql';

// A batch of products crosses the driver as one JSON string, which costs far less than converting each value.

type StoredProductTuple = [
  codeKey: string,
  code: string,
  name: string,
  category: string | null,
  unitPriceCents: number,
  isArchived: number,
];

/** Returns up to `limit` products, archived ones included, whose code key follows `previousCodeKey`. */
export async function selectStoredProducts(
  executor: SqlExecutor,
  supplierId: string,
  previousCodeKey: string,
  limit: number
): Promise<StoredProduct[]> {
  const [{ json }] = await executor.execute<{ json: string }>(
    `SELECT json_group_array(json_array(code_key, code, name, category, unit_price_cents, is_archived)) AS json
     FROM (SELECT * FROM products WHERE supplier_id = ? AND code_key > ? ORDER BY code_key LIMIT ?)`,
    [supplierId, previousCodeKey, limit]
  );
  const tuples: StoredProductTuple[] = JSON.parse(json);
  return tuples.map((tuple) => ({
    codeKey: tuple[0],
    code: tuple[1],
    name: tuple[2],
    category: tuple[3],
    unitPriceCents: tuple[4],
    isArchived: tuple[5] === 1,
  }));
}

interface NewProduct {
  id: string;
  codeKey: string;
  fields: Omit<ProductFields, 'id' | 'supplierId'>;
}

export async function insertProducts(executor: SqlExecutor, supplierId: string, products: NewProduct[], now: Instant) {
  if (products.length === 0) return;
  const tuples = products.map(({ id, codeKey, fields }) => [
    id,
    codeKey,
    fields.code,
    fields.name,
    buildProductSearchText(fields.name, fields.code),
    fields.category,
    fields.unitPriceCents,
    fields.unit,
    fields.vatPercent,
    fields.packSize,
  ]);
  await executor.execute(
    `INSERT INTO products (id, code_key, code, name, search_text, category, unit_price_cents, unit, vat_percent,
       pack_size, supplier_id, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7,
       value ->> 8, value ->> 9, ?, ?
     FROM json_each(?)`,
    [supplierId, now, JSON.stringify(tuples)]
  );
}

// Joined on supplier_id and code_key directly, SQLite would scan the whole batch for each product of the supplier.
const BATCH_JOIN = `FROM json_each(?)
  WHERE products.rowid = (SELECT rowid FROM products WHERE supplier_id = ? AND code_key = value ->> 0)`;

function changesIndexedColumn({ values, storedProduct }: ProductRow): boolean {
  return (
    !storedProduct ||
    storedProduct.isArchived ||
    (values.name ?? storedProduct.name) !== storedProduct.name ||
    (values.category ?? storedProduct.category) !== storedProduct.category
  );
}

/** Changes only the fields that each row gives, and restores an archived product. */
export async function updateProducts(executor: SqlExecutor, supplierId: string, rows: ProductRow[], now: Instant) {
  if (rows.length === 0) return;
  const priceTuples = rows.map(({ codeKey, values }) => [
    codeKey,
    values.unitPriceCents,
    values.unit,
    values.vatPercent,
    values.packSize,
  ]);
  await executor.execute(
    `UPDATE products SET unit_price_cents = value ->> 1, unit = coalesce(value ->> 2, unit),
       vat_percent = coalesce(value ->> 3, vat_percent), pack_size = coalesce(value ->> 4, pack_size), updated_at = ?
     ${BATCH_JOIN}`,
    [now, JSON.stringify(priceTuples), supplierId]
  );
  // Assigning an indexed column rewrites its index entries even when the value is the same, so these run separately.
  const indexedTuples = rows
    .filter(changesIndexedColumn)
    .map(({ codeKey, values: { code, name, category } }) => [
      codeKey,
      name,
      name && buildProductSearchText(name, code),
      category,
    ]);
  await executor.execute(
    `UPDATE products SET name = coalesce(value ->> 1, name), search_text = coalesce(value ->> 2, search_text),
       category = coalesce(value ->> 3, category), is_archived = 0
     ${BATCH_JOIN}`,
    [JSON.stringify(indexedTuples), supplierId]
  );
}

export async function archiveProducts(executor: SqlExecutor, supplierId: string, codeKeys: string[], now: Instant) {
  await executor.execute(
    `UPDATE products SET is_archived = 1, updated_at = ?
     WHERE supplier_id = ? AND code_key IN (SELECT value FROM json_each(?))`,
    [now, supplierId, JSON.stringify(codeKeys)]
  );
}

export async function selectRememberedColumns(
  executor: SqlExecutor,
  supplierId: string
): Promise<RememberedColumns<ProductField>> {
  const sql = 'SELECT mapping_json AS json FROM import_mappings WHERE supplier_id = ?';
  const row = await selectFirst<{ json: string }>(executor, sql, [supplierId]);
  return row ? JSON.parse(row.json) : [];
}

export function upsertRememberedColumns(
  executor: SqlExecutor,
  supplierId: string,
  columns: RememberedColumns<ProductField>
): Promise<void> {
  const row = { supplier_id: supplierId, mapping_json: JSON.stringify(columns) };
  return insertRows(
    executor,
    'import_mappings',
    [row],
    'ON CONFLICT DO UPDATE SET mapping_json = excluded.mapping_json'
  );
}

export function selectCustomerIdentities(executor: SqlExecutor): Promise<CustomerIdentity[]> {
  return executor.execute('SELECT business_name AS businessName, city, vat_number AS vatNumber FROM customers');
}
