import { createTestDependencies } from '../../test/createTestDependencies';
import { migrateDatabase } from './migrations';
import { openDatabase } from './openDatabase';
import { selectStoredSettings, upsertSettings } from './settingsRepository';

test('rolls back a failed transaction and rethrows its error', async () => {
  const { database } = await createTestDependencies();
  const failure = new Error('operation failed');

  const result = database.runTransaction(async (transaction) => {
    await upsertSettings(transaction, { agentName: 'Uncommitted' });
    throw failure;
  });

  await expect(result).rejects.toBe(failure);
  expect(await selectStoredSettings(database)).not.toHaveProperty('agentName');
});

test('keeps a concurrent write out of a failing transaction', async () => {
  const { database } = await createTestDependencies();

  await Promise.allSettled([
    database.runTransaction(() => Promise.reject(new Error('operation failed'))),
    upsertSettings(database, { agentName: 'Committed' }),
  ]);

  expect(await selectStoredSettings(database)).toMatchObject({ agentName: 'Committed' });
});

test('keeps its rows after it is closed and opened', async () => {
  const { database, sqlDriver } = await createTestDependencies();
  await upsertSettings(database, { agentName: 'Agenzia Emilia' });
  await database.close();

  expect(await selectStoredSettings(await openDatabase(sqlDriver))).toMatchObject({ agentName: 'Agenzia Emilia' });
});

test('refuses a database from a newer version', async () => {
  const { database, sqlDriver } = await createTestDependencies();
  await database.execute('PRAGMA user_version = 999');

  await expect(openDatabase(sqlDriver)).rejects.toMatchObject({ code: 'databaseTooNew' });
});

test('rolls back every statement of a failed migration', async () => {
  const { database } = await createTestDependencies();
  await database.execute('PRAGMA user_version = 0');

  await expect(migrateDatabase(database, [['CREATE TABLE partial (id)', 'NOT SQL']])).rejects.toThrow('syntax error');

  expect(await database.execute("SELECT 1 FROM sqlite_schema WHERE name = 'partial'")).toEqual([]);
});
