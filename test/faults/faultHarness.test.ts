import { resolveMediaPath } from '@/services/mediaFiles';
import { insertSupplier } from '../builders/suppliers';
import { findFaultViolations, prepareScenario } from './faultHarness';
import { FAULT_KINDS } from './faultInjector';

const NEW_LOGO_PATH = 'media/files/logo.png';

let scenario;

beforeAll(async () => {
  scenario = await prepareScenario((dependencies) => insertSupplier(dependencies, { logo: 'logo pixels' }));
});

async function findViolations(brokenStep, faultKind) {
  return (await findFaultViolations({ ...scenario, steps: [brokenStep] }, faultKind)).join('\n');
}

function writeLogo({ fileStorage }) {
  return fileStorage.writeText(resolveMediaPath(fileStorage, NEW_LOGO_PATH), 'new logo pixels');
}

function updateLogoPath({ database }) {
  return database.execute('UPDATE suppliers SET logo_path = ?', [NEW_LOGO_PATH]);
}

test.each(FAULT_KINDS)('a %s exposes two writes outside a transaction', async (faultKind) => {
  async function updateWithoutTransaction({ database }) {
    await database.execute("UPDATE suppliers SET name = 'Renamed'");
    await database.execute("UPDATE suppliers SET phone = '051'");
  }

  expect(await findViolations(updateWithoutTransaction, faultKind)).toMatch(/^operation 1 .*neither before nor after/);
});

test.each(FAULT_KINDS)('a %s exposes a file that is deleted before its row', async (faultKind) => {
  async function deleteFileFirst({ database, fileStorage }) {
    await fileStorage.deletePath(resolveMediaPath(fileStorage, fileStorage.listMediaPaths()[0]));
    await database.execute('DELETE FROM suppliers');
  }

  expect(await findViolations(deleteFileFirst, faultKind)).toMatch(/missing file/);
});

test('a full disk exposes the truncated file of an ignored write error', async () => {
  async function ignoreWriteError(dependencies) {
    await writeLogo(dependencies).catch(() => undefined);
    await updateLogoPath(dependencies);
  }

  expect(await findViolations(ignoreWriteError, 'full disk')).toMatch(/\(writeText\).*neither before nor after/);
});

test('a full disk exposes a step that rejects after its commit', async () => {
  async function readAfterCommit({ database }) {
    await database.execute('DELETE FROM suppliers');
    await database.execute('SELECT 1');
  }

  expect(await findViolations(readAfterCommit, 'full disk')).toMatch(/a committed step was rejected/);
});

describe('a step that relies on its clean-up code', () => {
  async function revertOnError(dependencies) {
    const [{ path }] = await dependencies.database.execute('SELECT logo_path AS path FROM suppliers');
    await updateLogoPath(dependencies);
    try {
      await writeLogo(dependencies);
    } catch (error) {
      await dependencies.database.execute('UPDATE suppliers SET logo_path = ?', [path]);
      throw error;
    }
  }

  test('survives a full disk', async () => {
    expect(await findViolations(revertOnError, 'full disk')).toBe('');
  });

  test('is exposed by a kill', async () => {
    expect(await findViolations(revertOnError, 'kill')).toMatch(/neither before nor after/);
  });
});
