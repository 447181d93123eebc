import type { OrderLine, OrderLineFields, Purchase } from '@/domain/order';
import { assertSafeCents, calculateLineTotalCents, calculatePercentCents } from '@/domain/orderTotals';
import type { TradingParties } from '@/domain/tradeTerms';
import type { SqlExecutor } from './database';
import { PRODUCT_THUMBNAIL_COLUMN } from './productRepository';
import { insertRows, selectFirst, updateRow } from './sql';

const SELECT_LINES = `
  SELECT order_lines.id, product_id AS productId, code_snapshot AS code, name_snapshot AS name, unit_snapshot AS unit,
    order_lines.unit_price_cents AS unitPriceCents, quantity, discount_percent AS discountPercent,
    additional_discounts_json AS additionalDiscountsJson, is_price_overridden AS isPriceOverridden,
    is_free_goods AS isFreeGoods, note, order_lines.vat_percent AS vatPercent, line_total_cents AS lineTotalCents,
    sort_index AS sortIndex, pack_size AS packSize, ${PRODUCT_THUMBNAIL_COLUMN},
    iif(is_archived, NULL, products.unit_price_cents) AS catalogPriceCents
  FROM order_lines JOIN products ON products.id = product_id`;

interface LineRow extends Omit<OrderLine, 'additionalDiscountPercents' | 'isPriceOverridden' | 'isFreeGoods'> {
  additionalDiscountsJson: string;
  isPriceOverridden: number;
  isFreeGoods: number;
}

function convertLineRow({ additionalDiscountsJson, isPriceOverridden, isFreeGoods, ...row }: LineRow): OrderLine {
  return {
    ...row,
    additionalDiscountPercents: JSON.parse(additionalDiscountsJson),
    isPriceOverridden: isPriceOverridden === 1,
    isFreeGoods: isFreeGoods === 1,
  };
}

export async function selectOrderLines(executor: SqlExecutor, orderId: string): Promise<OrderLine[]> {
  const rows = await executor.execute<LineRow>(
    `${SELECT_LINES} WHERE order_id = ? ORDER BY sort_index, is_free_goods`,
    [orderId]
  );
  return rows.map(convertLineRow);
}

export async function selectProductLine(
  executor: SqlExecutor,
  orderId: string,
  productId: string,
  isFreeGoods = false
) {
  const row = await selectFirst<LineRow>(
    executor,
    `${SELECT_LINES} WHERE order_id = ? AND product_id = ? AND is_free_goods = ?`,
    [orderId, productId, Number(isFreeGoods)]
  );
  return row && convertLineRow(row);
}

/** The FROM and WHERE clauses of the paid lines that a customer signed for. Binds the customer's and supplier's ids. */
export const PURCHASED_LINES_SOURCE = `
  FROM orders INDEXED BY orders_by_customer CROSS JOIN order_lines ON order_id = orders.id
  WHERE customer_id = ? AND orders.supplier_id = ? AND status IN ('signed', 'sent') AND NOT is_free_goods`;

/** Returns the customer's latest purchase of each of the supplier's products, by product id. */
export async function selectLastPurchases(
  executor: SqlExecutor,
  { customerId, supplierId }: TradingParties
): Promise<Partial<Record<string, Purchase>>> {
  // With max(), SQLite takes the bare columns from the row that has the maximum.
  const rows = await executor.execute<
    Pick<LineRow, 'productId' | 'quantity' | 'discountPercent' | 'additionalDiscountsJson'>
  >(
    `SELECT product_id AS productId, quantity, discount_percent AS discountPercent,
       additional_discounts_json AS additionalDiscountsJson, max(order_date || signed_at)
     ${PURCHASED_LINES_SOURCE} GROUP BY product_id`,
    [customerId, supplierId]
  );
  return Object.fromEntries(
    rows.map(({ productId, quantity, discountPercent, additionalDiscountsJson }) => [
      productId,
      { quantity, discountPercent, additionalDiscountPercents: JSON.parse(additionalDiscountsJson) },
    ])
  );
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
    additional_discounts_json: JSON.stringify(line.additionalDiscountPercents ?? []),
    is_price_overridden: line.isPriceOverridden ? 1 : 0,
    is_free_goods: line.isFreeGoods ? 1 : 0,
    note: line.note?.trim() || null,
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
