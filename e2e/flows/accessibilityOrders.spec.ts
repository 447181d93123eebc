import { listAccessibilityFindings } from '../support/accessibility';
import { expect, test as appTest } from '../support/app';
import { openDemoProduct } from '../support/catalog';
import { openCatalogImport, PRICE_LIST } from '../support/importFiles';
import { waitUntilStable } from '../support/waitUntilStable';

/** Adds `checkScreen(name)`, which expects no serious or critical axe finding in the light and the dark theme. */
const test = appTest.extend({
  async checkScreen({ page }, runTest) {
    await runTest(async (screenName) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await waitUntilStable(page);
        expect.soft(await listAccessibilityFindings(page), `${screenName}, ${colorScheme}`).toEqual([]);
      }
    });
  },
});

test('the catalog screens have no serious accessibility finding', async ({ app, checkScreen }) => {
  await openDemoProduct(app);
  await checkScreen('product');
  await app.pressButton('Edit product');
  await checkScreen('product form');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await checkScreen('catalog');
  await openCatalogImport(app);
  await app.chooseFiles('Choose a file', PRICE_LIST);
  await app.getButton('Review').waitFor();
  await checkScreen('import preview');
});

test('the order screens have no serious accessibility finding', async ({ app, checkScreen, page }) => {
  await app.open({ isDemo: true });
  await app.openTab('Orders');
  await checkScreen('order list');
  await app.pressButton(/before VAT/);
  await app.getText('By month').waitFor();
  await checkScreen('sales summary');
  await app.pressButton('Back');
  await app.pressButton(/Draft$/);
  await checkScreen('draft');
  await app.pressButton(/ × /);
  await checkScreen('line sheet');
  await app.pressButton('Done');
  await app.pressButton('Add products');
  await checkScreen('product picker');
  await app.pressButton('Review order');
  await app.pressButton('Sign');
  await app.drawSignature();
  await checkScreen('signature');
  await app.pressButton('Confirm');
  await page.getByRole('img', { name: 'PDF page 1' }).waitFor();
  await checkScreen('signed order');
});

test('the settings screens have no serious accessibility finding', async ({ app, checkScreen }) => {
  await app.open({ isDemo: true });
  await app.openTab('Settings');
  await checkScreen('settings');
  await app.pressButton(/^Suppliers/);
  await checkScreen('supplier list');
  await app.pressButton(/Frantoio Valverde/);
  await checkScreen('supplier form');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/^Export backup/);
  await checkScreen('backup export');
});
