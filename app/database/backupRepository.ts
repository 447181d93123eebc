import type { InstantRange, RecordCounts } from '@/domain/backup';
import type { Instant } from '@/domain/calendarDate';
import { type Database, runInTransaction, type SqlExecutor } from './database';
import { runFullScan } from './pageCache';
import { selectTableNames, selectTriggers } from './schemaRepository';
import { upsertSettings } from './settingsRepository';
import { selectFirst } from './sql';

export async function selectRecordCounts(executor: SqlExecutor): Promise<RecordCounts> {
  const [counts] = await executor.execute<RecordCounts>(
    `SELECT (SELECT count(*) FROM suppliers) AS suppliers,
       (SELECT count(*) FROM products WHERE is_archived = 0) AS products,
       (SELECT count(*) FROM customers) AS customers,
       (SELECT count(*) FROM orders) AS orders,
       (SELECT count(*) FROM events) AS events,
       (SELECT count(*) FROM rounds) AS rounds`
  );
  return counts;
}

export async function hasOrderSignedIn(executor: SqlExecutor, { after, before }: InstantRange): Promise<boolean> {
  const sql = 'SELECT 1 FROM orders WHERE signed_at > ? AND signed_at < ? LIMIT 1';
  return (await selectFirst(executor, sql, [after, before])) !== null;
}

export async function countOrdersSignedAfter(executor: SqlExecutor, instant: Instant): Promise<number> {
  const sql = 'SELECT count(*) AS count FROM orders WHERE signed_at > ?';
  const [{ count }] = await executor.execute<{ count: number }>(sql, [instant]);
  return count;
}

/** Writes a consistent copy of the database to `databasePath`, which must not exist. */
export async function writeSnapshot(database: Database, databasePath: string): Promise<void> {
  await runFullScan(database, (executor) => executor.execute('VACUUM INTO ?', [databasePath]));
}

async function copyTable(transaction: SqlExecutor, table: string): Promise<void> {
  if (table === 'order_counters') {
    // A number that either side has issued is never issued again. `WHERE TRUE` disambiguates ON from a join's.
    await transaction.execute(
      `INSERT INTO main.order_counters SELECT * FROM backup.order_counters WHERE TRUE
       ON CONFLICT (supplier_id) DO UPDATE SET next_number = max(next_number, excluded.next_number)`
    );
    return;
  }
  await transaction.execute(`DELETE FROM main.${table}`);
  // OR ROLLBACK spares the statement journal, which would hold the whole table in memory.
  await transaction.execute(`INSERT OR ROLLBACK INTO main.${table} SELECT * FROM backup.${table}`);
}

interface ReplaceRequest {
  /** A verified database that has the same schema. */
  databasePath: string;
  createdAt: Instant;
  /** Called after each table. Throwing rolls the transaction back. */
  onProgress(fraction: number): void;
}

async function copyTables(transaction: SqlExecutor, { createdAt, onProgress }: ReplaceRequest): Promise<void> {
  // The backup already holds the values that triggers derive, so they must not fire.
  const triggers = await selectTriggers(transaction);
  for (const { name } of triggers) await transaction.execute(`DROP TRIGGER main.${name}`);
  const tables = await selectTableNames(transaction);
  for (const [index, table] of tables.entries()) {
    await copyTable(transaction, table);
    onProgress((index + 1) / tables.length);
  }
  for (const { sql } of triggers) await transaction.execute(sql);
  await upsertSettings(transaction, { lastBackupAt: createdAt });
}

/** Replaces the rows of every table in one transaction, inside SQLite. */
export function replaceAllRows(database: Database, request: ReplaceRequest): Promise<void> {
  return runFullScan(database, async (executor) => {
    await executor.execute('ATTACH DATABASE ? AS backup', [request.databasePath]);
    try {
      // With foreign keys off, tables can be replaced in any order, and SQLite copies them without a lookup per row.
      await executor.execute('PRAGMA foreign_keys = OFF');
      await runInTransaction(executor, (transaction) => copyTables(transaction, request));
    } finally {
      await executor.execute('PRAGMA foreign_keys = ON');
      await executor.execute('DETACH DATABASE backup');
    }
  });
}
