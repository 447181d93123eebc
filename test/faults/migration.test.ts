import * as migrations from '@/database/migrations';
import { VERSION_1 } from '@/database/migrations/version1';
import { findFaultViolations, prepareScenario } from './faultHarness';
import { FAULT_KINDS } from './faultInjector';
import { insertSampleWithSignedOrder } from './sampleData';

// No statement is idempotent, so a launch that repeats or skips one fails or ends with other data.
const SAMPLE_UPGRADES = [
  ['UPDATE products SET unit_price_cents = unit_price_cents * 10', 'ALTER TABLE customers ADD COLUMN region TEXT'],
  ["UPDATE customers SET region = coalesce(region, '') || 'north'", 'CREATE TABLE regions (name TEXT) STRICT'],
];

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_KINDS)('after a %s at any storage operation of a launch', (faultKind) => {
  test('the next launch completes a first install', async () => {
    expect(await findFaultViolations({ failsLaunch: true }, faultKind)).toEqual([]);
  });

  test('the next launch completes an upgrade and keeps the data', async () => {
    const scenario = await prepareScenario(insertSampleWithSignedOrder);
    const { migrateDatabase } = migrations;
    const migrateSpy = jest
      .spyOn(migrations, 'migrateDatabase')
      .mockImplementation((database) => migrateDatabase(database, [VERSION_1, ...SAMPLE_UPGRADES]));

    expect(await findFaultViolations({ ...scenario, failsLaunch: true }, faultKind)).toEqual([]);
    expect(migrateSpy).toHaveBeenCalled();
  });
});
