import { expect, test } from '../support/app';
import { enterFirstRecords, openFirstPicker } from '../support/mainJob';
import { readPdfPages } from '../support/pdf';

const CODES = Array.from({ length: 60 }, (_, index) => `LONG-${String(index + 1).padStart(3, '0')}`);

const NAMES = [
  'Extra virgin olive oil from hand-picked Moraiolo olives, cold pressed, in a dark glass bottle with pourer, 750 ml',
  'WHOLE PEELED SAN MARZANO TOMATOES WITH BASIL, WOODEN GIFT BOX OF 12 × 400 G, MAMMOTH WHOLESALE FORMAT',
  'Bronze-cut tagliatelle, slowly dried, 500 g',
];

async function importProducts(app) {
  const rows = CODES.map((code, index) => `${code};${NAMES[index % NAMES.length]};${index + 1}.90;bottle;10`);
  const buffer = Buffer.from(['code;name;price;unit;vat', ...rows].join('\n'));
  await app.pressButton('Import');
  await app.pressButton('Price list');
  await app.chooseFiles('Choose a file', { name: 'prices.csv', mimeType: 'text/csv', buffer });
  await app.pressButton('Import 60 products');
  await app.pressButton('Keep');
}

async function scanProducts(app) {
  for (const code of CODES) {
    await app.fillFields({ 'Name or code': code });
    await app.getField('Name or code').press('Enter');
    await expect(app.getField('Name or code')).toHaveValue('');
  }
}

test('a 60-line order with long names has the table header on every page, and no overflow page', async ({
  app,
  page,
}, testInfo) => {
  test.slow();
  await app.open();
  await enterFirstRecords(app);
  await importProducts(app);
  await openFirstPicker(app);
  await scanProducts(app);
  await app.pressButton('Review order');
  await app.pressButton('Sign');
  await app.drawSignature();
  await app.pressButton('Confirm');
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();

  const pdfPath = testInfo.outputPath('order.pdf');
  await (await app.downloadFile('Share')).saveAs(pdfPath);

  const pageTexts = (await readPdfPages(pdfPath)).map(({ text }) => text);
  expect(pageTexts.length).toBeGreaterThan(2);
  expect(pageTexts.join().match(/LONG-\d+/g)).toEqual(CODES);
  for (const [pageIndex, text] of pageTexts.entries()) {
    expect(text).toMatch(/Code\s+Product\s+Quantity\s+Price\s+Discount\s+VAT\s+Amount/);
    // An overflow page would have no number, and would put the printed count below the real one.
    if (pageIndex > 0) expect(text).toContain(`Page ${pageIndex + 1} of ${pageTexts.length}`);
  }
});
