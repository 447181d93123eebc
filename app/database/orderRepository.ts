import type { Instant } from '@/domain/calendarDate';
import type { Order, OrderFilter, OrderHeader, OrderListItem, OrderMetrics, OrderStatus } from '@/domain/order';
import { calculatePercentCents } from '@/domain/orderTotals';
import type { TradeTerms } from '@/domain/tradeTerms';
import type { SqlExecutor } from './database';
import { combineConditions, deleteRow, insertRows, type Page, selectFirst, updateRow } from './sql';
import { buildTradeTermsColumns, TRADE_TERMS_COLUMNS } from './tradeTermsRepository';

// CROSS JOIN keeps `orders` as the outer loop, so that its index supplies the display order.
const SELECT_ORDERS = `
  SELECT orders.id, number, customer_id AS customerId, supplier_id AS supplierId, status, order_date AS orderDate,
    delivery_date AS deliveryDate, orders.notes, currency, signature_path AS signaturePath, signed_at AS signedAt,
    pdf_path AS pdfPath, subtotal_cents AS subtotalCents, vat_cents AS vatCents, total_cents AS totalCents,
    business_name AS customerName, suppliers.name AS supplierName, logo_path AS supplierLogoPath,
    ${TRADE_TERMS_COLUMNS}
  FROM orders
  CROSS JOIN customers ON customers.id = customer_id
  CROSS JOIN suppliers ON suppliers.id = supplier_id`;

export function selectOrder(executor: SqlExecutor, orderId: string): Promise<Order | null> {
  return selectFirst(executor, `${SELECT_ORDERS} WHERE orders.id = ?`, [orderId]);
}

function buildFilterCondition({ status, supplierId, customerId, dateRange }: OrderFilter) {
  // Most orders are sent, so any other status is more selective than a supplier. The unary plus excludes its index.
  const supplierColumn = status && status !== 'sent' ? '+supplier_id' : 'supplier_id';
  return combineConditions([
    status && ['status = ?', status],
    supplierId && [`${supplierColumn} = ?`, supplierId],
    customerId && ['customer_id = ?', customerId],
    dateRange && ['order_date BETWEEN ? AND ?', dateRange.startDate, dateRange.endDate],
  ]);
}

export function selectOrderPage(executor: SqlExecutor, filter: OrderFilter, page: Page): Promise<Order[]> {
  const where = buildFilterCondition(filter);
  return executor.execute(
    `${SELECT_ORDERS} WHERE ${where.sql} ORDER BY order_date DESC, orders.created_at DESC LIMIT ? OFFSET ?`,
    [...where.params, page.limit, page.offset]
  );
}

/** Counts only the days that the page spans, so the cost does not depend on the number of older orders. */
export async function selectOrderPageWithDayCounts(
  executor: SqlExecutor,
  filter: OrderFilter,
  page: Page
): Promise<OrderListItem[]> {
  const orders = await selectOrderPage(executor, filter, page);
  if (orders.length === 0) return [];
  const dateRange = { startDate: orders[orders.length - 1].orderDate, endDate: orders[0].orderDate };
  const where = buildFilterCondition({ ...filter, dateRange });
  const days = await executor.execute<{ date: string; orderCount: number }>(
    `SELECT order_date AS date, count(*) AS orderCount FROM orders WHERE ${where.sql} GROUP BY order_date`,
    where.params
  );
  const orderCounts = new Map(days.map(({ date, orderCount }) => [date, orderCount]));
  return orders.map((order) => ({ ...order, dayOrderCount: orderCounts.get(order.orderDate) ?? 0 }));
}

export async function selectOrderMetrics(
  executor: SqlExecutor,
  { supplierId, dateRange }: OrderFilter
): Promise<OrderMetrics> {
  const signed = buildFilterCondition({ supplierId, dateRange });
  const unsent = buildFilterCondition({ supplierId, status: 'signed' });
  const signedSubtotals = await executor.execute<OrderMetrics['signedSubtotals'][number]>(
    `SELECT currency, total(subtotal_cents) AS subtotalCents FROM orders INDEXED BY orders_by_status
     WHERE status IN ('signed', 'sent') AND ${signed.sql} GROUP BY currency ORDER BY currency`,
    signed.params
  );
  const [{ unsentOrderCount }] = await executor.execute<{ unsentOrderCount: number }>(
    `SELECT count(*) AS unsentOrderCount FROM orders INDEXED BY orders_by_status WHERE ${unsent.sql}`,
    unsent.params
  );
  return { signedSubtotals, unsentOrderCount };
}

/** Returns the customer's latest signed or sent order from each supplier, the most recent first. */
export function selectLastOrders(executor: SqlExecutor, customerId: string): Promise<Order[]> {
  return executor.execute(
    `${SELECT_ORDERS} WHERE orders.rowid IN (
       SELECT (
         SELECT rowid FROM orders INDEXED BY orders_by_customer
         WHERE customer_id = ? AND supplier_id = suppliers.id AND status IN ('signed', 'sent')
         ORDER BY order_date DESC, created_at DESC LIMIT 1
       ) FROM suppliers
     ) ORDER BY order_date DESC, orders.created_at DESC`,
    [customerId]
  );
}

export async function allocateOrderNumber(executor: SqlExecutor, supplierId: string): Promise<number> {
  const [{ number }] = await executor.execute<{ number: number }>(
    `INSERT INTO order_counters (supplier_id, next_number) VALUES (?, 2)
     ON CONFLICT (supplier_id) DO UPDATE SET next_number = next_number + 1
     RETURNING next_number - 1 AS number`,
    [supplierId]
  );
  return number;
}

type NumberedHeader = OrderHeader & { number: number };

function buildHeaderColumns(header: NumberedHeader) {
  return {
    number: header.number,
    customer_id: header.customerId,
    supplier_id: header.supplierId,
    order_date: header.orderDate,
    delivery_date: header.deliveryDate,
    notes: header.notes?.trim() || null,
  };
}

export function insertDraft(executor: SqlExecutor, header: NumberedHeader, currency: string, now: Instant) {
  const row = { id: header.id, ...buildHeaderColumns(header), status: 'draft', currency, created_at: now };
  return insertRows(executor, 'orders', [row]);
}

export function updateOrderHeader(executor: SqlExecutor, header: NumberedHeader): Promise<void> {
  return updateRow(executor, 'orders', header.id, buildHeaderColumns(header));
}

export function updateOrderTerms(executor: SqlExecutor, orderId: string, terms: TradeTerms): Promise<void> {
  return updateRow(executor, 'orders', orderId, buildTradeTermsColumns(terms));
}

export function updateOrderStatus(executor: SqlExecutor, orderId: string, status: OrderStatus): Promise<void> {
  return updateRow(executor, 'orders', orderId, { status });
}

/** Also snapshots the supplier's commission. `Order` omits it, so no order screen or document can show it. */
export async function updateOrderSignature(
  executor: SqlExecutor,
  orderId: string,
  signaturePath: string,
  now: Instant
) {
  const [{ subtotalCents, percent }] = await executor.execute<{ subtotalCents: number; percent: number | null }>(
    `SELECT subtotal_cents AS subtotalCents, suppliers.commission_percent AS percent
     FROM orders JOIN suppliers ON suppliers.id = supplier_id WHERE orders.id = ?`,
    [orderId]
  );
  await updateRow(executor, 'orders', orderId, {
    status: 'signed',
    signature_path: signaturePath,
    signed_at: now,
    commission_percent: percent,
    commission_cents: calculatePercentCents(subtotalCents, percent ?? 0),
  });
}

export function updateOrderPdf(executor: SqlExecutor, orderId: string, pdfPath: string): Promise<void> {
  return updateRow(executor, 'orders', orderId, { pdf_path: pdfPath });
}

export function deleteOrderRow(executor: SqlExecutor, orderId: string): Promise<void> {
  return deleteRow(executor, 'orders', orderId);
}
