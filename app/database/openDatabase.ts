import type { SqlDriver } from '@/platform/storage';
import { createDatabase, type Database } from './database';
import { migrateDatabase, selectSchemaVersion } from './migrations';
import { CACHE_SIZE_PRAGMA } from './pageCache';

export const DATABASE_NAME = 'orderfolio.sqlite';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Keys are UUID strings, so the default of 4096 makes deep indexes. It applies to a new file only, and before WAL.
  'PRAGMA page_size = 8192',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  CACHE_SIZE_PRAGMA,
  // Android has none of the directories in which SQLite looks for temporary files.
  'PRAGMA temp_store = MEMORY',
  // A restore or an import would otherwise leave the WAL file at its peak size.
  'PRAGMA journal_size_limit = 8388608',
];

/** Opens and migrates the database. On failure the file is left as it is. */
export async function openDatabase(
  sqlDriver: SqlDriver,
  { databaseName = DATABASE_NAME, mustExist = false } = {}
): Promise<Database> {
  const database = createDatabase(await sqlDriver.open(databaseName));
  try {
    for (const pragma of CONNECTION_PRAGMAS) await database.execute(pragma);
    // SQLite opens a missing, empty or one-byte file as a new database.
    if (mustExist && (await selectSchemaVersion(database)) < 1) {
      throw new Error(`databaseName=${databaseName} has no user_version`);
    }
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
