import { AppError } from '@/domain/errors';
import type { Database } from '../database';
import { VERSION_1 } from './version1';

/** Append only. Entry N holds the statements that raise `user_version` from N to N + 1. */
const MIGRATIONS: string[][] = [VERSION_1];

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [{ user_version: storedVersion }] = await database.execute<{ user_version: number }>('PRAGMA user_version');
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
