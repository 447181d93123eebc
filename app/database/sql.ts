import { splitSearchTerms } from '@/domain/search';
import type { SqlValue } from '@/platform/storage';
import type { SqlExecutor } from './database';

// Table and column names passed to these functions are constants; every value is bound as a parameter.

export type ColumnValues = Record<string, SqlValue>;

export interface Page {
  limit: number;
  offset: number;
}

/** A SQL expression and the values of its placeholders. */
export type Condition = [sql: string, ...params: SqlValue[]];

const MAX_PARAMETER_COUNT = 32_766;

export function buildPlaceholders(count: number): string {
  return new Array(count).fill('?').join(', ');
}

/** Combines the conditions that are present with AND. */
export function combineConditions(conditions: (Condition | undefined | null | false | '')[]) {
  const presentConditions = conditions.filter((condition) => Array.isArray(condition));
  return {
    sql: presentConditions.map(([sql]) => sql).join(' AND ') || 'TRUE',
    params: presentConditions.flatMap(([, ...params]) => params),
  };
}

/** Every term of `query` must occur in `column`. Unlike LIKE, instr gives `%` and `_` no meaning. */
export function buildSearchConditions(column: string, query = ''): Condition[] {
  return splitSearchTerms(query).map((term) => [`instr(${column}, ?) > 0`, term]);
}

export async function selectFirst<Row>(executor: SqlExecutor, sql: string, params: SqlValue[]): Promise<Row | null> {
  const [row] = await executor.execute<Row>(sql, params);
  return row ?? null;
}

export async function hasRows(executor: SqlExecutor, table: string, column: string, value: SqlValue) {
  return (await selectFirst(executor, `SELECT 1 FROM ${table} WHERE ${column} = ? LIMIT 1`, [value])) !== null;
}

/** Inserts rows that have the same keys, in as few statements as the parameter limit allows. */
export async function insertRows(executor: SqlExecutor, table: string, rows: ColumnValues[], conflictClause = '') {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = `(${buildPlaceholders(columns.length)})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await executor.execute(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column]))
    );
  }
}

/** Inserts the row, or updates the row that has its `id`. `insertOnlyValues` are never overwritten. */
export function upsertRow(
  executor: SqlExecutor,
  table: string,
  values: ColumnValues,
  insertOnlyValues: ColumnValues = {}
) {
  const assignments = Object.keys(values)
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  return insertRows(executor, table, [{ ...values, ...insertOnlyValues }], conflictClause);
}

export async function updateRow(executor: SqlExecutor, table: string, id: string, values: ColumnValues) {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await executor.execute(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [...Object.values(values), id]);
}

export async function deleteRow(executor: SqlExecutor, table: string, id: string) {
  await executor.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
