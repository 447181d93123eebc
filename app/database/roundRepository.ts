import type { CalendarDate, Instant } from '@/domain/calendarDate';
import type { Round, RoundStop, RoundSummary, StopTime } from '@/domain/round';
import { convertPinColumns, PIN_COLUMNS, type PinColumns } from './customerRepository';
import type { SqlExecutor } from './database';
import { buildPlaceholders, insertRows, type Page, selectFirst, upsertRow } from './sql';

const ROUND_COLUMNS = 'id, name, date, start_time AS startTime, interval_minutes AS intervalMinutes';

const SUMMARY_COLUMNS = `${ROUND_COLUMNS},
  (SELECT count(*) FROM round_stops WHERE round_id = rounds.id) AS stopCount,
  (SELECT count(*) FROM round_stops WHERE round_id = rounds.id AND status = 'visited') AS visitedCount,
  (SELECT count(*) FROM round_stops WHERE round_id = rounds.id AND status = 'skipped') AS skippedCount`;

/** Today's and upcoming rounds, soonest first, then past rounds, latest first. Parameter 1 is today's date. */
const LIST_ORDER = 'date < ?1, abs(julianday(date) - julianday(?1)), created_at, id';

export function selectRoundPage(executor: SqlExecutor, today: CalendarDate, page: Page): Promise<RoundSummary[]> {
  // The inner query limits the stop counts to the rounds of the page.
  return executor.execute(
    `SELECT ${SUMMARY_COLUMNS} FROM (SELECT * FROM rounds ORDER BY ${LIST_ORDER} LIMIT ?2 OFFSET ?3) AS rounds
    ORDER BY ${LIST_ORDER}`,
    [today, page.limit, page.offset]
  );
}

export interface RoundChoice extends RoundSummary {
  hasCustomer: boolean;
}

/** Returns the rounds from `today` on, and whether each already has a stop at `customerId`. */
export async function selectRoundChoices(
  executor: SqlExecutor,
  today: CalendarDate,
  customerId: string
): Promise<RoundChoice[]> {
  const rows = await executor.execute<RoundSummary & { hasCustomer: number }>(
    `SELECT ${SUMMARY_COLUMNS},
      EXISTS (SELECT 1 FROM round_stops WHERE customer_id = ?2 AND round_id = rounds.id) AS hasCustomer
    FROM rounds WHERE date >= ?1 ORDER BY ${LIST_ORDER}`,
    [today, customerId]
  );
  return rows.map((row) => ({ ...row, hasCustomer: row.hasCustomer === 1 }));
}

export function selectRound(executor: SqlExecutor, roundId: string): Promise<Round | null> {
  return selectFirst(executor, `SELECT ${ROUND_COLUMNS} FROM rounds WHERE id = ?`, [roundId]);
}

export function upsertRound(executor: SqlExecutor, round: Round, now: Instant): Promise<void> {
  const { id, name, date, startTime, intervalMinutes } = round;
  const columns = { id, name, date, start_time: startTime, interval_minutes: intervalMinutes };
  return upsertRow(executor, 'rounds', columns, { created_at: now });
}

type StopRow = Omit<RoundStop, 'id' | 'customer'> &
  Omit<RoundStop['customer'], 'pin'> &
  PinColumns & { stopId: string };

export async function selectStops(executor: SqlExecutor, roundId: string): Promise<RoundStop[]> {
  const rows = await executor.execute<StopRow>(
    `SELECT round_stops.id AS stopId, planned_time AS plannedTime, status, customers.id, business_name AS businessName,
      address, postal_code AS postalCode, city, ${PIN_COLUMNS},
      (SELECT max(order_date) FROM orders WHERE customer_id = customers.id AND orders.status <> 'cancelled')
        AS lastOrderDate
    FROM round_stops JOIN customers ON customers.id = customer_id
    WHERE round_id = ? ORDER BY planned_time, sort_index`,
    [roundId]
  );
  return rows.map(({ stopId, plannedTime, status, ...customer }) => ({
    id: stopId,
    plannedTime,
    status,
    customer: convertPinColumns(customer),
  }));
}

/** Returns the customers of `customerIds` that exist, in the sequence of `customerIds`. */
export async function selectCustomerPins(executor: SqlExecutor, customerIds: string[]) {
  const rows = await executor.execute<PinColumns & { id: string }>(
    `SELECT id, ${PIN_COLUMNS} FROM customers WHERE id IN (${buildPlaceholders(customerIds.length)})`,
    customerIds
  );
  return rows
    .map(convertPinColumns)
    .sort((left, right) => customerIds.indexOf(left.id) - customerIds.indexOf(right.id));
}

/** Inserts planned stops. They follow the round's existing stops that have an equal time. */
export async function insertStops(
  executor: SqlExecutor,
  roundId: string,
  stops: (StopTime & { customerId: string })[]
) {
  const [{ nextIndex }] = await executor.execute<{ nextIndex: number }>(
    'SELECT coalesce(max(sort_index) + 1, 0) AS nextIndex FROM round_stops WHERE round_id = ?',
    [roundId]
  );
  const rows = stops.map((stop, index) => ({
    id: stop.id,
    round_id: roundId,
    customer_id: stop.customerId,
    planned_time: stop.plannedTime,
    sort_index: nextIndex + index,
    status: 'planned',
  }));
  await insertRows(executor, 'round_stops', rows);
}

/** Stores the times and the sequence of `schedule` in one statement. Stops that no longer exist are ignored. */
export async function updateSchedule(executor: SqlExecutor, schedule: StopTime[]): Promise<void> {
  if (schedule.length === 0) return;
  await executor.execute(
    `WITH schedule (id, planned_time, sort_index) AS (VALUES ${schedule.map(() => '(?, ?, ?)').join(', ')})
    UPDATE round_stops SET planned_time = schedule.planned_time, sort_index = schedule.sort_index
    FROM schedule WHERE schedule.id = round_stops.id`,
    schedule.flatMap((stop, index) => [stop.id, stop.plannedTime, index])
  );
}
