import { AppError } from '@/domain/errors';
import type { Database } from '../database';
import { VERSION_1 } from './version1';

/** Append only. Entry N holds the statements that raise `user_version` from N to N + 1. */
const MIGRATIONS: string[][] = [VERSION_1];

/** Returns 0 for a database that has never been migrated. */
export async function selectSchemaVersion(database: Database): Promise<number> {
  const [{ user_version: version }] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  return version;
}

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const storedVersion = await selectSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new AppError('databaseTooNew', `user_version=${storedVersion}, expected at most ${migrations.length}`);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async (transaction) => {
      for (const statement of migrations[version]) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
