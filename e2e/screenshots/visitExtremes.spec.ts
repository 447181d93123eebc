import { test } from '../support/screenshots';

test.beforeEach(({ app }) => app.open({ installName: 'extremes' }));

test('customers and events with very long names and large amounts', async ({ app, capture }) => {
  await app.pressButton('Nearest', 'radio');
  await capture('extremes-customers');
  await app.pressButton(/reminders$/);
  await capture('extremes-reminders');
  await app.pressButton(/Wants the organic range/);
  await capture('extremes-event');
  await app.pressButton('Open customer');
  await capture('extremes-customer');
  await app.getText('Order history').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('extremes-customer-orders');
  await app.pressButton('Add to round');
  await capture('extremes-add-to-round');
});

test('rounds and analyses with very long names', async ({ app, capture }) => {
  await app.openTab('Analyses');
  await capture('extremes-analyses');
  await app.pressButton('Plan a round');
  await capture('extremes-analyses-selection');
  await app.openTab('Rounds');
  await capture('extremes-rounds');
  await app.pressButton(/^Bologna centre.*1 of 6 visited/);
  await capture('extremes-round');
  await app.pressButton('Visited');
  await capture('extremes-visit');
  await app.pressButton('Done');
  await app.pressButton('Add customers');
  await capture('extremes-round-picker');
});
