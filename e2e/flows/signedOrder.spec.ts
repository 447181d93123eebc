import { expect, test } from '../support/app';
import { enterFirstRecords, openFirstPicker } from '../support/mainJob';
import { readPdfPages } from '../support/pdf';

test.beforeEach(async ({ app }) => {
  await app.open();
  await enterFirstRecords(app);
  await openFirstPicker(app);
});

test('a signed order survives a restart and is shared as an A4 PDF with its logo and signature', async ({
  app,
  page,
}) => {
  await app.pressButton(/OL-750/);
  await app.fillFields({ Quantity: '12', Discount: '10' });
  await app.pressButton('Add to order');
  await app.pressButton('Add Tomato and basil sauce 340 g');
  await app.pressButton('Add Tomato and basil sauce 340 g');
  await expect(app.getText('€152.37')).toBeVisible();
  await app.pressButton('Review order');
  await app.fillFields({ Notes: 'Mornings only' });
  await app.pressButton('Sign');
  await app.drawSignature();
  await app.pressButton('Confirm');
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();

  await app.open();
  await app.openTab('Orders');
  await app.pressButton(/No\. 1 .*Signed/);
  const download = await app.downloadFile('Share');

  await expect(app.getText('Sent')).toBeVisible();
  const [firstPage, ...otherPages] = await readPdfPages(await download.path());
  expect(otherPages).toEqual([]);
  expect(firstPage.size).toEqual([expect.closeTo(595, -1), expect.closeTo(842, -1)]);
  expect(firstPage.imageSizes).toEqual([[300, 120], expect.anything()]);
  for (const expectedText of ['Order 1', 'Alimentari <Centrale>', 'OL-750', '€139.32', 'Mornings only', '€152.37']) {
    expect(firstPage.text).toContain(expectedText);
  }
});

test('a draft survives a kill in the product picker', async ({ app }) => {
  await app.pressButton('Add Extra virgin olive oil 750 ml');
  await expect(app.getText('€13.42')).toBeVisible();

  await app.open();
  await app.openTab('Orders');

  await expect(app.getButton(/No\. 1 .*€13\.42 Draft/)).toBeVisible();
});
