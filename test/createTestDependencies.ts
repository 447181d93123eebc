import { openDatabase } from '@/database/openDatabase';
import { createFakeAdapters } from './fakes';

/** Returns the fakes and an open, migrated database. */
export async function createTestDependencies(adapters = createFakeAdapters()) {
  return { ...adapters, database: await openDatabase(adapters.sqlDriver) };
}
