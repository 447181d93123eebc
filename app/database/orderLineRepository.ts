import type { OrderLine, OrderLineFields } from '@/domain/order';
import { assertSafeCents, calculateLineTotalCents, calculatePercentCents } from '@/domain/orderTotals';
import type { SqlExecutor } from './database';
import { PRODUCT_THUMBNAIL_COLUMN } from './productRepository';
import { insertRows, selectFirst, updateRow } from './sql';

const SELECT_LINES = `
  SELECT order_lines.id, product_id AS productId, code_snapshot AS code, name_snapshot AS name, unit_snapshot AS unit,
    order_lines.unit_price_cents AS unitPriceCents, quantity, discount_percent AS discountPercent,
    order_lines.vat_percent AS vatPercent, line_total_cents AS lineTotalCents, ${PRODUCT_THUMBNAIL_COLUMN},
    iif(is_archived, NULL, products.unit_price_cents) AS catalogPriceCents
  FROM order_lines JOIN products ON products.id = product_id`;

export function selectOrderLines(executor: SqlExecutor, orderId: string): Promise<OrderLine[]> {
  return executor.execute(`${SELECT_LINES} WHERE order_id = ? ORDER BY sort_index`, [orderId]);
}

export function selectProductLine(executor: SqlExecutor, orderId: string, productId: string) {
  return selectFirst<OrderLine>(executor, `${SELECT_LINES} WHERE order_id = ? AND product_id = ?`, [
    orderId,
    productId,
  ]);
}

export async function selectLineStatistics(executor: SqlExecutor, orderId: string) {
  const [statistics] = await executor.execute<{ lineCount: number; nextSortIndex: number }>(
    'SELECT count(*) AS lineCount, coalesce(max(sort_index) + 1, 0) AS nextSortIndex FROM order_lines WHERE order_id = ?',
    [orderId]
  );
  return statistics;
}

function buildLineColumns(line: OrderLineFields) {
  const lineTotalCents = calculateLineTotalCents(line);
  return {
    product_id: line.productId,
    code_snapshot: line.code,
    name_snapshot: line.name,
    unit_snapshot: line.unit,
    unit_price_cents: line.unitPriceCents,
    quantity: line.quantity,
    discount_percent: line.discountPercent,
    vat_percent: line.vatPercent,
    line_total_cents: lineTotalCents,
    line_vat_cents: calculatePercentCents(lineTotalCents, line.vatPercent),
  };
}

export function insertOrderLines(executor: SqlExecutor, orderId: string, lines: OrderLineFields[], firstSortIndex = 0) {
  const rows = lines.map((line, index) => ({
    id: line.id,
    order_id: orderId,
    sort_index: firstSortIndex + index,
    ...buildLineColumns(line),
  }));
  return insertRows(executor, 'order_lines', rows);
}

export function updateOrderLine(executor: SqlExecutor, line: OrderLineFields): Promise<void> {
  return updateRow(executor, 'order_lines', line.id, buildLineColumns(line));
}

export async function deleteOrderLine(executor: SqlExecutor, orderId: string, lineId: string): Promise<void> {
  await executor.execute('DELETE FROM order_lines WHERE order_id = ? AND id = ?', [orderId, lineId]);
}

/** Call in every transaction that changes the lines of `orderId`. */
export async function refreshOrderTotals(executor: SqlExecutor, orderId: string): Promise<void> {
  const [{ subtotalCents, vatCents }] = await executor.execute<{ subtotalCents: number; vatCents: number }>(
    'SELECT total(line_total_cents) AS subtotalCents, total(line_vat_cents) AS vatCents FROM order_lines WHERE order_id = ?',
    [orderId]
  );
  await updateRow(executor, 'orders', orderId, {
    subtotal_cents: subtotalCents,
    vat_cents: vatCents,
    total_cents: assertSafeCents(subtotalCents + vatCents),
  });
}
