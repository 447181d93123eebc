import { enterFirstRecords, openFirstPicker } from '../support/mainJob';
import { test } from '../support/screenshots';

test('empty tabs', async ({ app, capture }) => {
  await app.open();
  for (const tabName of ['Customers', 'Catalog', 'Orders', 'Rounds', 'Analyses', 'Settings']) {
    await app.openTab(tabName);
    await capture(`first-use-${tabName.toLowerCase()}`);
  }
});

test('first order', async ({ app, capture, page }) => {
  await app.open();
  await enterFirstRecords(app);
  await capture('first-order-catalog');
  await openFirstPicker(app);
  await app.pressButton('Add Extra virgin olive oil 750 ml');
  await capture('first-order-picker');
  await app.pressButton(/OL-750/);
  await capture('first-order-line');
  await app.pressButton('Done');
  await app.pressButton('Review order');
  await capture('first-order-draft');
  await app.pressButton('Sign');
  await app.drawSignature();
  await capture('first-order-signature');
  await app.pressButton('Confirm');
  await page.getByRole('img', { name: 'PDF page 1' }).waitFor();
  await capture('first-order-pdf');
  await app.pressButton('Back');
  await capture('first-order-list');
});
