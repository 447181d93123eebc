import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlValue } from '@/platform/storage';

/** What repositories run statements on: the database itself or an open transaction. */
export interface SqlExecutor {
  execute<Row = never>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export type SqlOperation<Result> = (executor: SqlExecutor) => Promise<Result>;

export interface Database extends SqlExecutor {
  /** Inside `operation`, use only its executor: a call on the database waits for the commit and deadlocks. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Like `runTransaction`, without the transaction: for ATTACH, VACUUM and the pragmas that cannot run in one. */
  runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** `executor` must come from `runExclusive`. */
export async function runInTransaction<Result>(executor: SqlExecutor, operation: SqlOperation<Result>) {
  await executor.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may already have rolled back; that ROLLBACK error must not replace `error`.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serializes access to `connection`, so that no statement sees or joins another operation's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = { execute: (sql, params = []) => connection.execute(sql, params) };
  return {
    execute: (sql, params) => mutex.runExclusive(() => executor.execute(sql, params)),
    runTransaction: (operation) => mutex.runExclusive(() => runInTransaction(executor, operation)),
    runExclusive: (operation) => mutex.runExclusive(() => operation(executor)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
