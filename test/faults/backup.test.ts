import { exportBackup, saveBackup } from '@/services/backup/exportBackup';
import { createBackupZip, restoreBackupZip } from '../builders/backups';
import { createTestDependencies } from '../createTestDependencies';
import { findFaultViolations, prepareScenario } from './faultHarness';
import { FAULT_KINDS } from './faultInjector';
import { insertSampleWithSignedOrder } from './sampleData';

let scenario;

beforeAll(async () => {
  const otherInstall = await createTestDependencies();
  await insertSampleWithSignedOrder(otherInstall, 'Backed up');
  scenario = await prepareScenario(async (dependencies) => {
    await insertSampleWithSignedOrder(dependencies, 'Current');
    return { zipBytes: await createBackupZip(otherInstall) };
  });
});

test.each(FAULT_KINDS)('a restore is atomic under a %s at every storage operation', async (faultKind) => {
  const steps = [(dependencies, { zipBytes }) => restoreBackupZip(dependencies, zipBytes)];

  expect(await findFaultViolations({ ...scenario, steps }, faultKind)).toEqual([]);
});

test.each(FAULT_KINDS)('an export changes only the backup date under a %s', async (faultKind) => {
  const steps = [async (dependencies) => saveBackup(dependencies, await exportBackup(dependencies))];

  expect(await findFaultViolations({ ...scenario, steps }, faultKind)).toEqual([]);
});
