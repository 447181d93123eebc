import { test } from '../support/screenshots';

test('sales summary', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.openTab('Orders');
  await app.pressButton('More actions');
  await app.pressButton('Sales summary');
  await capture('sales-summary');
  await app.getText('Top products').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('sales-rankings');
  await app.pressButton('Last 12 months');
  await app.pressButton('Choose dates…');
  await app.pressButton('Next month');
  await app.pressButton(/^15 \w+ \d{4}$/);
  await app.pressButton('Done');
  await capture('sales-empty');
  await app.setSimulator({ failingSql: 'GROUP BY month' });
  await app.pressButton(/^15 /);
  await app.pressButton('This year');
  await capture('sales-error');
});
