import { buildPriceList, buildWorkbook } from '../../test/builders/importFiles';
import {
  createFile,
  CUSTOMER_LIST,
  openCatalogImport,
  openCustomerImport,
  PRICE_LIST,
  selectImportSupplier,
} from '../support/importFiles';
import { test } from '../support/screenshots';

test.beforeEach(({ app }) => app.open({ isDemo: true }));

test('price list', async ({ app, capture }) => {
  await openCatalogImport(app);
  await selectImportSupplier(app, /Frantoio Valverde/);
  await capture('import-start');
  await app.chooseFiles('Choose a file', PRICE_LIST);
  await app.getButton('Review').waitFor();
  await capture('import-preview');
  await app.pressButton('Review');
  await capture('import-mapping');
  await app.pressButton(/^Price ?Prezzo/);
  await capture('import-column');
  await app.pressButton(/^Prezzo/);
  await app.pressButton('Apply');
  await app.pressButton('Import 5 products');
  await app.getButton('Keep').waitFor();
  await capture('import-missing-products');
});

test('questions about a price list', async ({ app, capture }) => {
  const text = 'Art;Descrizione;Prezzo;IVA\nA1;Tiramis\xF9;1,800;R17\nA2;Olio;0,195;N4\nA3;Sale;2.50;22';
  await openCatalogImport(app);
  await app.chooseFiles('Choose a file', createFile('listino.csv', Buffer.from(text, 'latin1')));
  await app.getButton(/^Tiramisù/).waitFor();
  await capture('import-encoding');
  await app.pressButton(/Western European$/);
  await capture('import-columns-question');
  await app.pressButton('Choose columns');
  await app.pressButton(/^Code/);
  await app.pressButton(/^Art/);
  await app.pressButton('Apply');
  await capture('import-decimals');
  await app.pressButton(/The comma/);
  await app.pressButton('Price changes', 'radio');
  await capture('import-corrections');
  await app.pressButton('Assign rates');
  await capture('import-vat-rates');
});

test('worksheets, progress and errors', async ({ app, capture }) => {
  await openCatalogImport(app);
  const workbook = buildWorkbook({ Oils: [['code', 'price']], Wines: [['code', 'price']] });
  await app.chooseFiles('Choose a file', createFile('list.xlsx', workbook));
  await app.getButton(/^Wines/).waitFor();
  await capture('import-worksheet');
  await app.chooseFiles('Change', createFile('list.pdf', '%PDF-1.7'));
  await app.getButton('Choose another file').waitFor();
  await capture('import-refused');
  await app.setSimulator({ failingSql: 'import_mappings' });
  await app.chooseFiles('Choose another file', createFile('long.csv', buildPriceList(200_000)));
  await app.getButton('Retry').waitFor();
  await capture('import-error');
  await app.setSimulator({ failingSql: null });
  await app.pressButton('Retry');
  await app.pressButton('Import 200,000 products');
  await capture('import-progress');
});

test('customers', async ({ app, capture }) => {
  await openCustomerImport(app);
  await capture('import-customers-start');
  await app.chooseFiles('Choose a file', CUSTOMER_LIST);
  await app.getButton('Review').waitFor();
  await capture('import-customers-preview');
});
