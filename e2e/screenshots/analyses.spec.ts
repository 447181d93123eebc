import { test } from '../support/screenshots';

test('analyses', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.openTab('Analyses');
  await app.pressButton(/Any distance/);
  await capture('analyses-radius');
  await app.pressButton('10 km', 'radio');
  await capture('analyses-no-orders');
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
