import { readdirSync, readFileSync } from 'node:fs';
import { restoreBackupZip, stageBackupZip } from '../../../test/builders/backups';
import { readProductMedia } from '../../../test/builders/products';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { getSettings } from '../settings';

// dev/scripts/generateBackupFixture.js writes these files.
const FIXTURE_DIRECTORY = 'test/fixtures/backups';

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  const zipBytes = readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`);
  let dependencies;

  const selectRow = async (sql) => (await dependencies.database.execute(sql))[0];
  const readText = (mediaPath) => dependencies.fileStorage.readMediaFile(mediaPath).toString();

  beforeAll(async () => {
    dependencies = await createTestDependencies();
    await restoreBackupZip(dependencies, zipBytes);
  });

  test('has every record and no missing file', async () => {
    expect(await stageBackupZip(await createTestDependencies(), zipBytes)).toMatchObject({
      counts: { suppliers: 1, products: 1, customers: 1, orders: 2, events: 1, rounds: 1 },
      missingMedia: { count: 0 },
    });
  });

  test('restores the settings', async () => {
    expect(await getSettings(dependencies)).toMatchObject({ agentName: 'Agenzia Emilia', countryCode: 'IT' });
  });

  test('restores the signed order with its PDF', async () => {
    const order = await selectRow("SELECT number, total_cents, pdf_path FROM orders WHERE status = 'signed'");

    expect([order.number, order.total_cents, readText(order.pdf_path)]).toEqual([1, 3294, '%PDF-signed order']);
  });

  test('restores the media of the product', async () => {
    const { id } = await selectRow("SELECT id FROM products WHERE code = '007'");

    expect(await readProductMedia(dependencies, id)).toEqual({
      images: ['front pixels', 'back pixels'],
      sheet: '%PDF-technical sheet',
    });
  });

  test('restores the audio note', async () => {
    expect(readText((await selectRow('SELECT path FROM attachments')).path)).toBe('audio samples');
  });
});
