import { expect, test } from '../support/app';

test('a customer is located by town, given an exact pin, navigated to and deleted', async ({ app, page }) => {
  const getLastOpenedUrl = async () => (await app.getSimulator()).openedUrls.at(-1);
  await app.open();
  await app.pressButton('Add your first customer');
  await app.fillFields({ 'Business name': 'Bar Sport', Address: 'Via Roma 1', City: 'Castro' });

  await app.pressButton('Locate');
  await app.pressButton('Change country');
  await app.fillFields({ 'Search countries': 'ital' });
  await app.pressButton('Italy');
  await app.pressButton(/Castro \(BG\)/);
  await expect(app.getField('Coordinates')).toHaveValue('45.80378, 10.06590');
  await app.pressButton('Done');
  await app.pressButton('Save');

  await app.pressButton(/Bar Sport/);
  await expect(app.getText('Approximate')).toBeVisible();
  await app.pressButton('Navigate');
  await expect.poll(getLastOpenedUrl).toBe('geo:0,0?q=Via%20Roma%201%2C%20Castro');

  await app.pressButton('Edit the pin');
  await app.getField('Coordinates').waitFor();
  await page
    .getByTestId('pin-map')
    .last()
    .click({ position: { x: 100, y: 100 } });
  await app.pressButton('Save pin');
  await app.getButton('Navigate').waitFor();
  await expect(app.getText('Approximate')).toBeHidden();
  await app.pressButton('Navigate');
  await expect.poll(getLastOpenedUrl).toMatch(/^geo:0,0\?q=45\.8\d+,10\.0\d+\(Bar%20Sport\)$/);

  await app.pressButton('Edit customer');
  await app.pressButton('Delete customer');
  await app.pressButton('Delete');
  await expect(app.getText('No customers yet')).toBeVisible();
});

test('New order on the customer page starts an order for that customer', async ({ app }) => {
  await app.open({ isDemo: true });
  await app.pressButton(/Bottega del Portico/);

  await app.pressButton('New order');
  await app.pressButton(/Frantoio Valverde/);
  await app.pressButton('Back');

  await expect(app.getButton('Add products')).toBeVisible();
  await expect(app.getText('Bottega del Portico')).toBeVisible();
});

test('the customer page keeps its scroll offset when its tab changes', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open({ isDemo: true });
  await app.pressButton(/Alimentari Centrale/);
  await app.getText('Order history').waitFor();
  const eventsTab = app.getButton(/^Events/, 'tab');
  await eventsTab.evaluate((tab) => tab.scrollIntoView({ block: 'center' }));
  const expectedBox = await eventsTab.boundingBox();

  await eventsTab.click();

  await app.getButton('Play recording').waitFor();
  expect(await eventsTab.boundingBox()).toEqual(expectedBox);
});
