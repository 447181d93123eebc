import type { Instant } from '@/domain/calendarDate';
import type { Order, OrderFilter, OrderHeader, OrderStatus } from '@/domain/order';
import { calculatePercentCents } from '@/domain/orderTotals';
import type { SqlExecutor } from './database';
import { combineConditions, deleteRow, insertRows, type Page, selectFirst, updateRow } from './sql';

// CROSS JOIN keeps `orders` as the outer loop, so that its index supplies the display order.
const SELECT_ORDERS = `
  SELECT orders.id, number, customer_id AS customerId, supplier_id AS supplierId, status, order_date AS orderDate,
    delivery_date AS deliveryDate, orders.notes, currency, signature_path AS signaturePath, signed_at AS signedAt,
    pdf_path AS pdfPath, subtotal_cents AS subtotalCents, vat_cents AS vatCents, total_cents AS totalCents,
    business_name AS customerName, suppliers.name AS supplierName, logo_path AS supplierLogoPath
  FROM orders
  CROSS JOIN customers ON customers.id = customer_id
  CROSS JOIN suppliers ON suppliers.id = supplier_id`;

export function selectOrder(executor: SqlExecutor, orderId: string): Promise<Order | null> {
  return selectFirst(executor, `${SELECT_ORDERS} WHERE orders.id = ?`, [orderId]);
}

export function selectOrderPage(executor: SqlExecutor, filter: OrderFilter, page: Page): Promise<Order[]> {
  const where = combineConditions([
    filter.status && ['status = ?', filter.status],
    // The unary plus excludes the (supplier_id, number) index, which would need a sort of all the supplier's orders.
    filter.supplierId && ['+supplier_id = ?', filter.supplierId],
    filter.customerId && ['customer_id = ?', filter.customerId],
    filter.dateRange && ['order_date BETWEEN ? AND ?', filter.dateRange.startDate, filter.dateRange.endDate],
  ]);
  return executor.execute(
    `${SELECT_ORDERS} WHERE ${where.sql} ORDER BY order_date DESC, orders.created_at DESC LIMIT ? OFFSET ?`,
    [...where.params, page.limit, page.offset]
  );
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
