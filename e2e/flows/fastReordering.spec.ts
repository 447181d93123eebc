import { expect, test } from '../support/app';

/** Counts every pointer press from now on, except those on the signature pad. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    const countTap = ({ target }) => {
      if (!target.closest('[data-testid="signature-pad"]')) globalThis.tapCount += 1;
    };
    globalThis.addEventListener('pointerdown', countTap, { capture: true });
  });
}

const getTapCount = (page) => page.evaluate(() => globalThis.tapCount);

async function signAndWaitForPdf(app, page) {
  await app.pressButton('Sign');
  await app.drawSignature();
  await app.pressButton('Confirm');
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
}

// The demo data has three suppliers.
test.beforeEach(async ({ app, page }) => {
  await app.open({ isDemo: true });
  await app.pressButton(/Alimentari Centrale/);
  await startTapCounter(page);
});

test('a new three-product order takes 8 taps from the customer’s page to its signed PDF', async ({ app, page }) => {
  await app.pressButton('New order');
  await app.pressButton(/^Frantoio Valverde \d+ products/);
  for (const name of ['Acacia honey 400 g', 'Balsamic vinegar 250 ml', 'Basil pesto 180 g']) {
    await app.pressButton(`Add ${name}`);
  }
  await expect(app.getText('3 lines · VAT included')).toBeVisible();
  await app.pressButton('Review order');
  await signAndWaitForPdf(app, page);

  expect(await getTapCount(page)).toBe(8);
});

test('a repeat order takes 3 taps from the customer’s page to its signed PDF', async ({ app, page }) => {
  await app.pressButton(/Repeat last order Frantoio Valverde/);
  await signAndWaitForPdf(app, page);

  expect(await getTapCount(page)).toBe(3);
});

test('a keyboard-mode scanner adds products, also after an unknown code', async ({ app, page }) => {
  await app.pressButton('New order');
  await app.pressButton(/^Frantoio Valverde \d+ products/);
  await app.getField('Name or code').click();

  await page.keyboard.type('OL-750\n');
  await expect(app.getText('1 line · VAT included')).toBeVisible();
  await page.keyboard.type('XX-999\n');
  await expect(app.getText('No matches')).toBeVisible();
  await page.keyboard.type('SG-340\n');

  await expect(app.getText('2 lines · VAT included')).toBeVisible();
});

test('terms entered on the customer’s page prefill the next order', async ({ app, page }) => {
  await app.pressButton(/Trade terms/);
  await app.pressButton(/^Torrefazione Levante No terms set/);
  await app.getField('Usual discount').click();
  await page.keyboard.type('50');
  await app.pressButton('Add a further discount');
  await expect(app.getField('Usual discount')).toBeFocused();
  await page.keyboard.type('10');
  await app.pressButton('Save');
  await app.getText('Usual discount: 50+10%').waitFor();
  await app.pressButton('Back');

  await app.pressButton('New order');
  await app.pressButton(/^Torrefazione Levante \d+ products/);
  await app.pressButton('Add Espresso blend beans 1 kg');
  await app.pressButton('Review order');

  await expect(app.getText('1 × €21.90 · −50+10%')).toBeVisible();
});
