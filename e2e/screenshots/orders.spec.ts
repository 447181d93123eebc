import { test } from '../support/screenshots';

test.beforeEach(async ({ app }) => {
  await app.open({ isDemo: true });
  await app.openTab('Orders');
});

test('order list', async ({ app, capture }) => {
  await capture('orders-list');
  await app.pressButton('Date');
  await capture('orders-periods');
  await app.pressButton('Choose dates…');
  await capture('orders-calendar');
});

test('draft', async ({ app, capture }) => {
  await app.pressButton(/Draft$/);
  await capture('orders-draft');
  await app.pressButton('Add products');
  await capture('orders-picker');
  await app.pressButton('Show as an image grid');
  await capture('orders-picker-grid');
});
