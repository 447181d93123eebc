import { test } from '../support/screenshots';

test('analyses', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.openTab('Analyses');
  await app.pressButton(/Any distance/);
  await capture('analyses-radius');
  await app.pressButton('10 km', 'radio');
  await capture('analyses-no-orders');
  await app.pressButton(/^Sort/);
  await capture('analyses-sort');
  await app.pressButton('Nearest');
  await app.pressButton('Plan a round');
  await capture('analyses-selection');
  await app.pressButton('Cancel');
  await app.pressButton('Ordered in period', 'radio');
  await app.pressButton('Product');
  await capture('analyses-products');
  await app.pressButton(/AC-250/);
  await capture('analyses-ordered');
  await app.pressButton('No orders since', 'radio');
  await app.pressButton(/Within 10 km/);
  await app.fillFields({ 'Straight-line distance': '0.1' });
  await app.pressButton('Done');
  await capture('analyses-no-match');
  await app.setSimulator({ failingSql: 'json_group_array' });
  await app.pressButton('Events by kind', 'radio');
  await capture('analyses-error');
});

test('analysis criteria', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.openTab('Analyses');
  await app.pressButton('No events since', 'radio');
  await app.pressButton('Other…', 'radio');
  await app.fillFields({ Days: '1.5' });
  await app.pressButton('Done');
  await capture('analyses-day-count');
  await app.pressButton('Close');
  await capture('analyses-no-events');
  await app.pressButton('Events by kind', 'radio');
  await app.pressButton('Kind');
  await capture('analyses-kinds');
  await app.pressButton('Phone call');
  await app.pressButton('Last 90 days');
  await app.pressButton(/^Choose dates/);
  await app.pressButton(/^4 \w+ \d{4}$/);
  await app.pressButton(/^15 \w+ \d{4}$/);
  await capture('analyses-date-range');
  await app.pressButton('Done');
  await app.pressButton('Ordered in period', 'radio');
  await app.pressButton('Category');
  await capture('analyses-categories');
  await app.pressButton('Close');
  await app.pressButton('Product');
  await app.fillFields({ 'Name or code': 'qwerty' });
  await capture('analyses-products-no-match');
  await app.setSimulator({ failingSql: 'FROM products' });
  await app.fillFields({ 'Name or code': 'oil' });
  await capture('analyses-products-error');
});

test('analyses with a customer and no catalog', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Analyses');
  await app.pressButton('Add your first customer');
  await app.fillFields({ 'Business name': 'Bar Sport' });
  await app.pressButton('Save');
  await app.pressButton('Ordered in period', 'radio');
  await app.pressButton('Category');
  await capture('analyses-categories-empty');
  await app.pressButton('Close');
  await app.pressButton('Product');
  await capture('analyses-products-empty');
});

for (const [name, simulator] of Object.entries({
  denied: { deniedPermissions: ['location'] },
  'no-fix': { position: null },
})) {
  test(`analyses with location ${name}`, async ({ app, capture }) => {
    await app.open({ isDemo: true, simulator });
    await app.openTab('Analyses');
    await capture(`analyses-${name}`);
  });
}
