import type { Database, SqlOperation } from './database';

// Sizes are in KiB, and pages are allocated on demand.

/** SQLite's default of 2 MB holds none of the indexes that an import or an analysis reads. */
export const CACHE_SIZE_PRAGMA = 'PRAGMA cache_size = -131072';

/** Holds the primary key indexes that a foreign key check searches. */
const SCAN_CACHE_SIZE_PRAGMA = 'PRAGMA cache_size = -16384';

/**
 * Like `runExclusive`, for an operation that visits every page once. Such an operation would fill the usual cache
 * without a hit, and VACUUM INTO would fill a second one of the same size.
 */
export function runFullScan<Result>(database: Database, operation: SqlOperation<Result>): Promise<Result> {
  return database.runExclusive(async (executor) => {
    await executor.execute(SCAN_CACHE_SIZE_PRAGMA);
    try {
      return await operation(executor);
    } finally {
      // `operation` may have committed, and a cache that stays small only costs speed.
      await executor.execute(CACHE_SIZE_PRAGMA).catch(() => undefined);
    }
  });
}
