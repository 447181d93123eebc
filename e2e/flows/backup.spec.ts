import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/app';

async function openSignedPdf({ app, page }) {
  await app.openTab('Orders');
  await app.pressButton(/No\. \d+ .*Signed$/);
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
  const pdfBytes = await readFile(await (await app.downloadFile('Share')).path());
  await app.pressButton('Back');
  return pdfBytes;
}

test('moves the demo data to an empty install, where its PDF, image and audio open', async ({ app, page }) => {
  await app.open({ isDemo: true, simulator: { shareOutcome: 'dismissed' } });
  const expectedPdfBytes = await openSignedPdf({ app, page });
  await app.setSimulator({ shareOutcome: 'completed' });
  await app.openTab('Settings');
  await app.pressButton(/^Export backup/);
  await app.pressButton('Create backup');
  const zipPath = await (await app.downloadFile('Save file')).path();
  await expect(app.getButton('Export backup Today')).toBeVisible();

  await app.open();
  await app.openTab('Settings');
  await expect(app.getButton('Suppliers 0')).toBeVisible();
  await app.pressButton('Import backup');
  await app.chooseFiles('Choose backup file', zipPath);
  await app.pressButton('Replace all data');
  await app.pressButton('Replace');
  await expect(app.getText('Backup imported.')).toBeVisible();
  await app.open();

  await test.step('the signed PDF has the same bytes', async () => {
    expect((await openSignedPdf({ app, page })).equals(expectedPdfBytes)).toBe(true);
  });

  await test.step('the product image loads', async () => {
    await app.openTab('Catalog');
    await app.pressButton(/OL-750/);
    const image = app.getButton('Enlarge photo 1').locator('img');
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
    await app.pressButton('Back');
  });

  await test.step('the audio note plays', async () => {
    await app.openTab('Customers');
    await app.pressButton(/Alimentari Centrale/);
    await app.pressButton(/^Events/, 'tab');
    await app.pressButton('Play recording');
    await expect(app.getText(/^0:0[1-9] \/ 0:10$/)).toBeVisible();
  });
});
