import { buildPriceList, buildWorkbook } from '../../test/builders/importFiles';
import { expect, test } from '../support/app';
import {
  createFile,
  CUSTOMER_LIST,
  openCatalogImport,
  openCustomerImport,
  PRICE_LIST,
  selectImportSupplier,
} from '../support/importFiles';

test.beforeEach(({ app }) => app.open({ isDemo: true }));

test('updates a catalog from a price list and archives the products that it lacks', async ({ app }) => {
  await openCatalogImport(app);
  await app.chooseFiles('Choose a file', PRICE_LIST);
  await selectImportSupplier(app, /Frantoio Valverde/);
  await expect(app.getText('OL-750 · was €12.90')).toBeVisible();
  await expect(app.getText('“on request” is not a price')).toBeVisible();

  await app.pressButton('Import 5 products');
  await app.pressButton('Archive 7 products');
  await app.pressButton('Archive');
  await expect(app.getButton(/Frantoio Valverde.*5 products/)).toBeVisible();
  await expect(app.getButton(/Extra virgin olive oil.*€13\.40/)).toBeVisible();
});

for (const bookType of ['xlsx', 'xls']) {
  test(`imports the chosen sheet of an ${bookType} workbook`, async ({ app }) => {
    const rows = [
      ['SKU', 'Name', 'Price'],
      [{ t: 'n', v: 17, z: '0000' }, 'Amarone “Più”', 12.899999999999999],
    ];
    await openCatalogImport(app);
    const workbook = buildWorkbook({ Terms: [['Valid until June']], Wines: rows }, { bookType });
    await app.chooseFiles('Choose a file', createFile(`list.${bookType}`, workbook));
    await app.pressButton(/^Wines/);
    await app.pressButton('Import 1 product');
    await app.pressButton('Keep');
    await expect(app.getButton(/Amarone “Più”.*0017.*€12\.90/)).toBeVisible();
  });
}

test('cancels a long import and keeps the catalog as it was', async ({ app }) => {
  await openCatalogImport(app);
  await selectImportSupplier(app, /Frantoio Valverde/);
  await app.chooseFiles('Choose a file', createFile('long.csv', buildPriceList(150_000)));
  await app.pressButton('Import 150,000 products');
  await app.pressButton('Cancel');
  await expect(app.getText('Import cancelled. Nothing has changed.')).toBeVisible();

  await app.pressButton('Change supplier');
  await expect(app.getButton(/Frantoio Valverde.*10 products/)).toBeVisible();
});

test('imports customers without the duplicates', async ({ app, page }) => {
  await openCustomerImport(app);
  await app.chooseFiles('Choose a file', CUSTOMER_LIST);
  await expect(app.getText('You already have “Alimentari Centrale”')).toBeVisible();
  await expect(app.getText(/41121 Modena\s+Approximate pin/)).toBeVisible();

  await app.pressButton('Import 3 customers');
  await expect(app.getText('3 customers imported')).toBeVisible();
  await expect(page.getByRole('button', { name: /Alimentari Centrale/ })).toHaveCount(1);
  await app.pressButton(/Bar Aurelio/);
  await expect(app.getText(/00184 Roma/)).toBeVisible();
});
