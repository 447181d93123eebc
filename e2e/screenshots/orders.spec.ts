import { test } from '../support/screenshots';

test.beforeEach(async ({ app }) => {
  await app.open({ isDemo: true });
  await app.openTab('Orders');
});

test('order list', async ({ app, capture }) => {
  await capture('orders-list');
  await app.pressButton(/Not sent yet/);
  await capture('orders-unsent');
  await app.pressButton('Date');
  await capture('orders-periods');
  await app.pressButton('Choose dates…');
  await capture('orders-calendar');
  await app.pressButton('Close');
  await app.pressButton('Date');
  await app.pressButton('Last year');
  await capture('orders-no-match');
  await app.setSimulator({ failingSql: 'FROM orders' });
  await app.pressButton('Last year');
  await app.pressButton('Last month');
  await capture('orders-error');
});

test('draft', async ({ app, capture }) => {
  await app.pressButton(/Draft$/);
  await capture('orders-draft');
  await app.pressButton(/Terms and delivery address/);
  await capture('orders-terms');
  await app.pressButton('Close');
  await app.pressButton('Add products');
  await capture('orders-picker');
  await app.pressButton('Show as an image grid');
  await capture('orders-picker-grid');
});

test('order with every optional field', async ({ app, capture, page }) => {
  await app.pressButton('New order');
  await app.pressButton(/Alimentari Centrale/);
  await app.pressButton(/Frantoio Valverde/);
  await capture('orders-picker-new');
  await app.pressButton(/Bought before/, 'radio');
  await app.pressButton(/^Add \d+ ×/);
  await capture('orders-bought-before');
  await app.pressButton('All', 'radio');
  await app.fillFields({ 'Name or code': 'oil' });
  await capture('orders-picker-search');
  await app.pressButton(/OL-750/);
  await capture('orders-line');
  await app.pressButton('Price and note');
  await app.fillFields({ Quantity: '14', Discount: '45+10+5', 'Unit price': '12.50', Note: 'New harvest' });
  await capture('orders-line-expanded');
  await app.pressButton('Add free goods');
  await app.getText('Free goods').waitFor();
  await capture('orders-free-goods');
  await app.pressButton('Add to order');
  await app.pressButton('Review order');
  await app.fillFields({ Notes: 'Mornings only' });
  await capture('orders-draft-full');
  await app.pressButton('Sign');
  await app.drawSignature();
  await capture('orders-signature');
  await app.pressButton('Confirm');
  await page.getByRole('img', { name: 'PDF page 1' }).waitFor();
  await capture('orders-pdf');
  await (await app.downloadFile('Share')).saveAs('build/screenshots/order.pdf');
});

test('trade terms', async ({ app, capture }) => {
  await app.openTab('Customers');
  await app.pressButton(/Alimentari Centrale/);
  await capture('orders-repeat');
  await app.pressButton(/Trade terms/);
  await capture('trade-terms');
  await app.pressButton(/^Cantina Altacosta Customer code/);
  await app.fillFields({ 'Usual discount': '50+' });
  await app.pressButton('Save');
  await capture('trade-terms-invalid');
});

test('customer without purchases', async ({ app, capture }) => {
  await app.pressButton('New order');
  await app.pressButton(/Mercato Verde/);
  await app.pressButton(/^Frantoio Valverde \d+ products/);
  await app.pressButton(/Bought before/, 'radio');
  await capture('orders-no-purchases');
});

test('new order without lines', async ({ app, capture }) => {
  await app.pressButton('New order');
  await capture('orders-choose-customer');
  await app.pressButton(/Mercato Verde/);
  await capture('orders-choose-supplier');
  await app.pressButton(/^Frantoio Valverde \d+ products/);
  await app.pressButton('Review order');
  await app.pressButton('Sign');
  await capture('orders-no-lines');
});

test('cancelled draft', async ({ app, capture }) => {
  await app.pressButton(/Draft$/);
  await app.pressButton('More actions');
  await capture('orders-menu');
  await app.pressButton('Cancel order');
  await capture('orders-cancel');
  await app.pressButton('Cancel order');
  await app.pressButton(/Panificio Aurora.*Cancelled$/);
  await capture('orders-cancelled');
});

test('failed PDF', async ({ app, capture }) => {
  await app.setSimulator({ failingSql: 'SET pdf_path' });
  await app.pressButton(/Signed$/);
  await app.getButton('Retry').waitFor();
  await capture('orders-pdf-failed');
});
