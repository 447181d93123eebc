import { test } from '../support/screenshots';

test.beforeEach(({ app }) => app.open({ installName: 'extremes' }));

test('catalog and settings with long names and large amounts', async ({ app, capture }) => {
  await app.openTab('Catalog');
  await capture('extremes-catalog-list');
  await app.pressButton('Show as an image grid');
  await capture('extremes-catalog-grid');
  await app.pressButton(/^Extra virgin olive oil 750/);
  await capture('extremes-product');
  await app.pressButton('Edit product');
  await capture('extremes-product-form');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.openTab('Settings');
  await capture('extremes-settings');
  await app.pressButton(/^Suppliers/);
  await capture('extremes-suppliers');
});

test('orders with long names and large amounts', async ({ app, capture, page }) => {
  await app.openTab('Orders');
  await capture('extremes-orders');
  await app.pressButton('More actions');
  await app.pressButton('Sales summary');
  await capture('extremes-sales');
  await app.getText('Top products').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('extremes-sales-rankings');
  await app.pressButton('Back');
  await app.pressButton(/Draft$/);
  await capture('extremes-draft');
  await app.pressButton(/ × /);
  await app.fillFields({ Quantity: '99999.125', Discount: '45+10+5' });
  await capture('extremes-line');
  await app.pressButton('Done');
  await capture('extremes-draft-totals');
  await app.pressButton('Add products');
  await capture('extremes-picker');
  await app.pressButton('Show as an image grid');
  await capture('extremes-picker-grid');
  await app.pressButton('Review order');
  await app.pressButton('Sign');
  await app.drawSignature();
  await capture('extremes-signature');
  await app.pressButton('Confirm');
  await page.getByRole('img', { name: 'PDF page 1' }).waitFor();
  await capture('extremes-pdf');
  await (await app.downloadFile('Share')).saveAs('build/screenshots/extremes-order.pdf');
});
