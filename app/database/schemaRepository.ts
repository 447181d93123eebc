import type { SqlExecutor } from './database';

export interface TableColumn {
  table: string;
  column: string;
}

const USER_TABLE_CONDITION = "t.type = 'table' AND t.name NOT GLOB 'sqlite_*'";

export function selectTableColumns(executor: SqlExecutor): Promise<TableColumn[]> {
  return executor.execute(
    `SELECT t.name AS "table", c.name AS "column"
     FROM main.sqlite_schema t, pragma_table_info(t.name, 'main') c
     WHERE ${USER_TABLE_CONDITION} ORDER BY t.name, c.cid`
  );
}

export async function selectTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ name: string }>(
    `SELECT name FROM main.sqlite_schema t WHERE ${USER_TABLE_CONDITION} ORDER BY name`
  );
  return rows.map((row) => row.name);
}

export function selectTriggers(executor: SqlExecutor): Promise<{ name: string; sql: string }[]> {
  return executor.execute("SELECT name, sql FROM main.sqlite_schema WHERE type = 'trigger' ORDER BY rowid");
}

export async function selectDatabaseSizeBytes(executor: SqlExecutor): Promise<number> {
  const [{ sizeBytes }] = await executor.execute<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size'
  );
  return sizeBytes;
}

/**
 * Returns a description of the first damaged page, violated constraint, index with a wrong entry count or dangling
 * foreign key, or null. `integrity_check` would also look up every row in every index, which takes eight times as long
 * on a large database.
 */
export async function findIntegrityViolation(executor: SqlExecutor): Promise<string | null> {
  const [{ quick_check: result }] = await executor.execute<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (result !== 'ok') return result;
  const [violation] = await executor.execute('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  return violation ? `foreign key violation: ${JSON.stringify(violation)}` : null;
}
