import { readFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import { test } from '../support/screenshots';

const buildZipFile = (content) => ({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(content) });

test('settings', async ({ app, capture }) => {
  await app.open();
  await app.setSimulator({ failingSql: 'pragma_page_count' });
  await app.openTab('Settings');
  await app.pressButton(/^Storage used/);
  await app.getButton('Retry').waitFor();
  await capture('settings-storage-error');
  await app.setSimulator({ failingSql: null });
  await app.pressButton('Retry');
  await capture('settings-storage');
  await app.pressButton('Back');
  await app.pressButton(/^Country/);
  await capture('settings-country');
  await app.fillFields({ 'Search countries': 'atlantis' });
  await capture('settings-country-no-match');
  await app.pressButton('Close');
  await app.pressButton(/^Appearance/);
  await capture('settings-appearance');
  await app.pressButton('Close');
  await app.pressButton('About');
  await capture('settings-about');
  await app.pressButton('Open-source licences');
  await capture('settings-licenses');
  await app.pressButton(/^Raleway/);
  await capture('settings-license');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/^Language/);
  await app.pressButton('Italiano');
  await capture('settings-italian');
});

test('agent details and typed settings', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Settings');
  await app.pressButton(/Add your name/);
  await capture('settings-agent');
  await app.fillFields({ 'Agent name': 'Agenzia Emilia' });
  await app.pressButton('Close');
  await capture('settings-discard');
  await app.pressButton('Discard');
  await app.pressButton(/^Currency/);
  await capture('settings-currency');
  await app.pressButton('Close');
  await app.pressButton(/^Default VAT/);
  await app.getButton('Default VAT', 'textbox').fill('120');
  await app.pressButton('Save');
  await capture('settings-vat-invalid');
});

test('suppliers', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Settings');
  await app.pressButton(/^Suppliers/);
  await capture('suppliers-empty');
  await app.pressButton('Add your first supplier');
  await app.fillFields({ 'E-mail': 'orders@' });
  await app.pressButton('Save');
  await capture('supplier-form-invalid');
  await app.fillFields({ Name: 'Frantoio Valverde', 'E-mail': 'orders@example.com' });
  await app.setSimulator({ isDiskFull: true });
  await app.pressButton('Save');
  await capture('supplier-form-disk-full');
  await app.setSimulator({ isDiskFull: false });
  await app.pressButton('Save');
  await app.pressButton(/0 products/);
  await app.pressButton('Delete supplier');
  await capture('supplier-delete');
});

test('failed supplier query', async ({ app, capture }) => {
  await app.open({ simulator: { failingSql: 'product_count AS productCount' } });
  await app.openTab('Catalog');
  await capture('catalog-error');
  await app.openTab('Settings');
  await app.pressButton(/^Suppliers/);
  await capture('suppliers-error');
});

test('failed start', async ({ app, capture }) => {
  await app.launch({ simulator: { failingSql: 'user_version' } });
  await app.getButton('Retry').waitFor();
  await capture('startup-error');
});

test('backup', async ({ app, capture, page }) => {
  await app.open({ isDemo: true });
  await app.openTab('Settings');
  await capture('settings-menu');
  await app.pressButton(/^Export backup/);
  await capture('backup-export');
  await app.setSimulator({ isDiskFull: true });
  await app.pressButton('Create backup');
  await app.getButton('Retry').waitFor();
  await capture('backup-export-error');
  await app.setSimulator({ isDiskFull: false });
  await app.pressButton('Retry');
  await app.getButton('Save file').waitFor();
  await capture('backup-export-ready');
  const zipBytes = await readFile(await (await app.downloadFile('Save file')).path());

  await app.open();
  await app.openTab('Settings');
  await app.pressButton('Import backup');
  await capture('backup-import');
  await app.chooseFiles('Choose backup file', buildZipFile(zipBytes.subarray(0, 1000)));
  await app.getText('Nothing was imported').waitFor();
  await capture('backup-import-error');

  // The backup loses three files, and the extraction pauses halfway until `resumeWrites` is called.
  const entries = Object.entries(unzipSync(zipBytes)).slice(0, -3);
  await page.evaluate((allowedWriteCount) => {
    const { prototype } = globalThis.Cache;
    const { put } = prototype;
    const resumed = new Promise((resolve) => Object.assign(globalThis, { resumeWrites: resolve }));
    let writeCount = 0;
    prototype.put = async function (...args) {
      if (++writeCount > allowedWriteCount) await resumed;
      return put.apply(this, args);
    };
  }, entries.length / 2);
  await app.chooseFiles('Choose backup file', buildZipFile(zipSync(Object.fromEntries(entries))));
  await app.getText(/^4\d%$/).waitFor();
  await capture('backup-progress');
  await page.evaluate(() => globalThis.resumeWrites());
  await app.getButton('Replace all data').waitFor();
  await capture('backup-import-review');
  await app.pressButton('Replace all data');
  await capture('backup-import-confirm');
});
