import type { SqlDriver } from '@/platform/storage';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrations';

const DATABASE_NAME = 'orderfolio.sqlite';

const CONNECTION_PRAGMAS = ['PRAGMA foreign_keys = ON', 'PRAGMA journal_mode = WAL', 'PRAGMA synchronous = FULL'];

/** Opens and migrates the database. On failure the file is left as it is. */
export async function openDatabase(sqlDriver: SqlDriver): Promise<Database> {
  const database = createDatabase(await sqlDriver.open(DATABASE_NAME));
  try {
    for (const pragma of CONNECTION_PRAGMAS) await database.execute(pragma);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
