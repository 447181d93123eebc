import { type Analysis, type AnalysisMatch, isInactivityAnalysis, type OrderCriteria } from '@/domain/analysis';
import { addCalendarDays, type CalendarDate, type DateRange, parseCalendarDate } from '@/domain/calendarDate';
import type { SqlExecutor } from './database';
import { combineConditions, type Condition } from './sql';

const MATCH_COLUMNS = 'id, business_name, lat, lon, is_pin_approximate, last_activity, is_from_draft';

type MatchTuple = [
  id: string,
  businessName: string,
  lat: number | null,
  lon: number | null,
  isApproximate: number,
  lastActivity: string | null,
  isFromDraft: number | null,
];

function getDayStartInstant(date: CalendarDate): string {
  return parseCalendarDate(date).toISOString();
}

/** Selects `customer_id`, `last_activity` and `is_from_draft` of each customer that has a matching order. */
function buildOrderActivity({ supplierId, category, productId }: OrderCriteria, dateRange?: DateRange): Condition {
  const where = combineConditions([
    ["status <> 'cancelled'"],
    // The unary plus leaves the planner the index that is already grouped by customer.
    supplierId && ['+supplier_id = ?', supplierId],
    dateRange && ['+order_date BETWEEN ? AND ?', dateRange.startDate, dateRange.endDate],
    productId && ['id IN (SELECT order_id FROM order_lines WHERE product_id = ?)', productId],
    // A category is in too many orders to look each one up, so here too the unary plus keeps the scan by customer.
    category && [
      '+id IN (SELECT order_id FROM products CROSS JOIN order_lines ON product_id = products.id WHERE category = ?)',
      category,
    ],
  ]);
  return [
    `SELECT customer_id, max(order_date) AS last_activity,
       max(order_date) IS NOT max(order_date) FILTER (WHERE status <> 'draft') AS is_from_draft
     FROM orders WHERE ${where.sql} GROUP BY customer_id`,
    ...where.params,
  ];
}

/** Selects the same columns as `buildOrderActivity`, from events. */
function buildEventActivity(kindId?: string, dateRange?: DateRange): Condition {
  const where = combineConditions([
    kindId && ['kind_id = ?', kindId],
    dateRange && [
      'occurred_at >= ? AND occurred_at < ?',
      getDayStartInstant(dateRange.startDate),
      getDayStartInstant(addCalendarDays(dateRange.endDate, 1)),
    ],
  ]);
  return [
    `SELECT customer_id, max(occurred_at) AS last_activity, 0 AS is_from_draft
     FROM events WHERE ${where.sql} GROUP BY customer_id`,
    ...where.params,
  ];
}

/** Returns the activity subquery, and the condition that a customer's row of it must meet. */
function buildAnalysisSql(analysis: Analysis): [activity: Condition, match: Condition] {
  const hasActivity: Condition = ['last_activity IS NOT NULL'];
  const isOlderThan = (cutoff: string): Condition => ['last_activity IS NULL OR last_activity < ?', cutoff];
  switch (analysis.type) {
    case 'noOrders':
      return [buildOrderActivity(analysis), isOlderThan(addCalendarDays(analysis.today, -analysis.dayCount))];
    case 'noEvents':
      return [
        buildEventActivity(),
        isOlderThan(getDayStartInstant(addCalendarDays(analysis.today, -analysis.dayCount))),
      ];
    case 'ordered':
      return [buildOrderActivity(analysis, analysis.dateRange), hasActivity];
    case 'events':
      return [buildEventActivity(analysis.kindId, analysis.dateRange), hasActivity];
  }
}

/** Inactivity analyses list the oldest date first, and the others the newest. Customers with no date come last. */
export async function selectAnalysisMatches(executor: SqlExecutor, analysis: Analysis): Promise<AnalysisMatch[]> {
  const [[activitySql, ...activityParams], [matchSql, ...matchParams]] = buildAnalysisSql(analysis);
  const direction = isInactivityAnalysis(analysis.type) ? 'ASC' : 'DESC';
  // One JSON value crosses from the driver far faster than thousands of rows. The aggregate keeps the order of its
  // subquery, which sorts faster than an ORDER BY inside the aggregate.
  const [{ json }] = await executor.execute<{ json: string }>(
    `SELECT json_group_array(json_array(${MATCH_COLUMNS})) AS json FROM (
       SELECT ${MATCH_COLUMNS} FROM customers LEFT JOIN (${activitySql}) ON customer_id = id
       WHERE ${matchSql} ORDER BY last_activity ${direction} NULLS LAST, search_text
     )`,
    [...activityParams, ...matchParams]
  );
  const tuples: MatchTuple[] = JSON.parse(json);
  // Destructuring a tuple runs the iterator protocol, which is slow in an interpreter.
  return tuples.map((tuple) => ({
    id: tuple[0],
    businessName: tuple[1],
    pin:
      tuple[2] === null || tuple[3] === null ? null : { lat: tuple[2], lon: tuple[3], isApproximate: tuple[4] === 1 },
    lastActivity: tuple[5],
    isFromDraft: tuple[6] === 1,
  }));
}

export async function hasCustomers(executor: SqlExecutor): Promise<boolean> {
  return (await executor.execute('SELECT 1 FROM customers LIMIT 1')).length > 0;
}

/** Includes the categories of archived products, which past orders still refer to. */
export function selectAnalysisCategories(executor: SqlExecutor, supplierId?: string): Promise<{ id: string }[]> {
  const where = combineConditions([['category IS NOT NULL'], supplierId && ['+supplier_id = ?', supplierId]]);
  return executor.execute(
    `SELECT DISTINCT category AS id FROM products WHERE ${where.sql} ORDER BY category COLLATE NOCASE`,
    where.params
  );
}
