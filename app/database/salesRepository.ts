import type { CalendarDate } from '@/domain/calendarDate';
import type { RankedSale, SalesFilter, SalesGroup } from '@/domain/sales';
import type { SqlExecutor } from './database';
import { combineConditions } from './sql';

const RANKING_LENGTH = 5;

export type RankingFilter = SalesFilter & { currency: string };

export interface SoldOrder {
  orderDate: CalendarDate;
  number: number;
  supplierName: string;
  customerName: string;
  currency: string;
  subtotalCents: number;
  vatCents: number;
  totalCents: number;
  commissionPercent: number | null;
  commissionCents: number | null;
}

function buildSalesConditions({ dateRange, supplierId, currency }: SalesFilter & { currency?: string }) {
  return combineConditions([
    ["status IN ('signed', 'sent') AND order_date BETWEEN ? AND ?", dateRange.startDate, dateRange.endDate],
    supplierId && ['+orders.supplier_id = ?', supplierId],
    currency && ['currency = ?', currency],
  ]);
}

export function selectSalesGroups(executor: SqlExecutor, filter: SalesFilter): Promise<SalesGroup[]> {
  const where = buildSalesConditions(filter);
  return executor.execute(
    `SELECT currency, substr(order_date, 1, 8) || '01' AS month, supplier_id AS supplierId,
       (SELECT name FROM suppliers WHERE id = supplier_id) AS supplierName, count(*) AS orderCount,
       total(subtotal_cents) AS subtotalCents, total(total_cents) AS totalCents, total(commission_cents) AS commissionCents
     FROM orders WHERE ${where.sql} GROUP BY month, supplier_id, currency`,
    where.params
  );
}

export function selectTopCustomers(executor: SqlExecutor, filter: RankingFilter): Promise<RankedSale[]> {
  const where = buildSalesConditions(filter);
  return executor.execute(
    `SELECT id, business_name AS name, subtotalCents
     FROM (
       SELECT customer_id, total(subtotal_cents) AS subtotalCents FROM orders WHERE ${where.sql}
       GROUP BY +customer_id ORDER BY subtotalCents DESC LIMIT ${RANKING_LENGTH}
     ) JOIN customers ON id = customer_id
     ORDER BY subtotalCents DESC`,
    where.params
  );
}

/**
 * A product has one supplier, so the top products are among each supplier's own, and several small sorts beat a large
 * one. IN visits the orders by id, so the covering index of the lines is read in one forward pass.
 */
export function selectTopProducts(executor: SqlExecutor, filter: RankingFilter): Promise<RankedSale[]> {
  const orderWhere = buildSalesConditions({ ...filter, supplierId: undefined });
  const supplierWhere = combineConditions([filter.supplierId && ['suppliers.id = ?', filter.supplierId]]);
  const supplierRankingJson = `
    SELECT json_group_object(product_id, subtotalCents) FROM (
      SELECT product_id, sum(line_total_cents) AS subtotalCents FROM order_lines
      WHERE order_id IN (
        SELECT id FROM orders INDEXED BY orders_by_supplier WHERE supplier_id = suppliers.id AND ${orderWhere.sql}
      )
      GROUP BY product_id ORDER BY subtotalCents DESC LIMIT ${RANKING_LENGTH}
    )`;
  return executor.execute(
    `SELECT products.id, products.name, ranking.value AS subtotalCents
     FROM suppliers
     CROSS JOIN json_each((${supplierRankingJson})) AS ranking
     CROSS JOIN products ON products.id = ranking.key
     WHERE ${supplierWhere.sql} ORDER BY subtotalCents DESC LIMIT ${RANKING_LENGTH}`,
    [...orderWhere.params, ...supplierWhere.params]
  );
}

export function selectSoldOrders(executor: SqlExecutor, filter: SalesFilter): Promise<SoldOrder[]> {
  const where = buildSalesConditions(filter);
  return executor.execute(
    `SELECT order_date AS orderDate, number, suppliers.name AS supplierName, business_name AS customerName, currency,
       subtotal_cents AS subtotalCents, vat_cents AS vatCents, total_cents AS totalCents,
       orders.commission_percent AS commissionPercent, commission_cents AS commissionCents
     FROM orders JOIN suppliers ON suppliers.id = supplier_id JOIN customers ON customers.id = customer_id
     WHERE ${where.sql} ORDER BY order_date, orders.created_at, number`,
    where.params
  );
}
