import { createTestDependencies } from '../../test/createTestDependencies';
import { runFullScan } from './pageCache';

async function selectCacheMegabytes(executor) {
  const [{ cache_size: cacheSize }] = await executor.execute('PRAGMA cache_size');
  return -cacheSize / 1024;
}

test('limits the page cache during a full scan', async () => {
  const { database } = await createTestDependencies();

  expect(await runFullScan(database, selectCacheMegabytes)).toBe(16);
});

test('restores the cache size after a full scan fails', async () => {
  const { database } = await createTestDependencies();

  await expect(runFullScan(database, (executor) => executor.execute('SELECT missing'))).rejects.toThrow('missing');

  expect(await selectCacheMegabytes(database)).toBe(128);
});
