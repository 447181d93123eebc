import type { MissingFile, MissingMedia } from '@/domain/backup';
import { MEDIA_DIRECTORY } from '@/domain/mediaPath';
import type { SqlExecutor } from './database';
import { selectTableColumns, type TableColumn } from './schemaRepository';

// These queries span every column named `path` or `*_path`, so a new column needs no change here, only an index if
// its table is large. A list of paths is bound as one JSON array, which has no parameter limit.

const MAX_LISTED_FILE_COUNT = 50;
const PATH_BATCH_SIZE = 1000;

/** By table, an expression over its row `r` that names the record for the agent. */
const OWNER_NAME_SQL: Record<string, string | undefined> = {
  suppliers: 'r.name',
  products: 'r.name',
  product_images: '(SELECT name FROM products WHERE id = r.product_id)',
  orders: "(SELECT name FROM suppliers WHERE id = r.supplier_id) || ' #' || r.number",
  attachments: '(SELECT business_name FROM events e JOIN customers c ON c.id = e.customer_id WHERE e.id = r.event_id)',
};

/** Combines one SELECT for each path column, over its non-null rows `r`. */
async function buildReferenceQuery(
  executor: SqlExecutor,
  buildResultColumns = ({ column }: TableColumn) => `r.${column} AS path`
): Promise<string> {
  return (await selectTableColumns(executor))
    .filter(({ column }) => /(^|_)path$/.test(column))
    .map((source) => `SELECT ${buildResultColumns(source)} FROM ${source.table} r WHERE r.${source.column} IS NOT NULL`)
    .join(' UNION ALL ');
}

/** Returns those of `mediaPaths` that no row refers to. It works in batches, so that other queries run in between. */
export async function selectUnreferencedPaths(executor: SqlExecutor, mediaPaths: string[]): Promise<string[]> {
  const references = await buildReferenceQuery(executor);
  const unreferencedPaths = new Set<string>();
  for (let startIndex = 0; startIndex < mediaPaths.length; startIndex += PATH_BATCH_SIZE) {
    const rows = await executor.execute<{ value: string }>(
      `SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM (${references}) r WHERE r.path = value)`,
      [JSON.stringify(mediaPaths.slice(startIndex, startIndex + PATH_BATCH_SIZE))]
    );
    for (const { value } of rows) unreferencedPaths.add(value);
  }
  return Array.from(unreferencedPaths);
}

/** Returns the references to files that are not among `availablePaths`. */
export async function selectMissingMedia(executor: SqlExecutor, availablePaths: string[]): Promise<MissingMedia> {
  const references = await buildReferenceQuery(
    executor,
    ({ table, column }) =>
      `r.${column} AS path, '${table}' AS "table", '${column}' AS "column", ${OWNER_NAME_SQL[table] ?? 'NULL'} AS ownerName`
  );
  const rows = await executor.execute<MissingFile & { count: number }>(
    `WITH available AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT *, count(*) OVER () AS count FROM (${references}) WHERE path NOT IN available LIMIT ?`,
    [JSON.stringify(availablePaths), MAX_LISTED_FILE_COUNT]
  );
  return {
    count: rows[0]?.count ?? 0,
    files: rows.map(({ path, table, column, ownerName }) => ({ path, table, column, ownerName })),
  };
}

/** Returns a stored path that is not a plain file name in the media directory, or null. */
export async function findUnsafeMediaPath(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.execute<{ path: string }>(
    `SELECT path FROM (${await buildReferenceQuery(executor)}) WHERE path NOT GLOB ? OR path GLOB ? LIMIT 1`,
    [`${MEDIA_DIRECTORY}/[0-9A-Za-z]*`, `${MEDIA_DIRECTORY}/*[^0-9A-Za-z._-]*`]
  );
  return row?.path ?? null;
}
