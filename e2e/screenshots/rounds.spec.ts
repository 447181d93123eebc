import { test } from '../support/screenshots';

const TODAYS_ROUND = /^Bologna centre.*1 of 6 visited/;

async function openDemoRounds(app, simulator = {}) {
  await app.open({ isDemo: true, simulator });
  await app.openTab('Rounds');
}

test('round list and form', async ({ app, capture }) => {
  await openDemoRounds(app);
  await capture('rounds-list');
  await app.pressButton('New round');
  await capture('rounds-new');
  await app.pressButton('Create round');
  await app.getText('No stops yet').waitFor();
  await capture('rounds-no-stops');
});

test('round', async ({ app, capture }) => {
  await openDemoRounds(app);
  await app.pressButton(TODAYS_ROUND);
  await capture('rounds-detail');
  await app.pressButton('Open the full map');
  await capture('rounds-map');
  await app.pressButton('Back');
  await app.pressButton('Shorten route');
  await capture('rounds-shortened');
  await app.pressButton('Options for Enoteca Tre Colli');
  await capture('rounds-stop-menu');
  await app.pressButton('Skip');
  await capture('rounds-skipped');
});

test('round menu', async ({ app, capture }) => {
  await openDemoRounds(app);
  await app.pressButton(TODAYS_ROUND);
  await app.pressButton('More actions');
  await capture('rounds-menu');
  await app.pressButton('Duplicate to another date');
  await capture('rounds-duplicate');
  await app.pressButton('Close');
  await app.pressButton('More actions');
  await app.pressButton('Change all times');
  await app.pressButton(/^First stop at/);
  await app.fillFields({ 'First stop at': '21:00' });
  await app.pressButton('Done');
  await capture('rounds-reschedule');
});

test('customer picker', async ({ app, page, capture }) => {
  await openDemoRounds(app);
  await app.pressButton(TODAYS_ROUND);
  await app.pressButton('Add customers');
  await app.pressButton(/Caffè della Stazione/, 'checkbox');
  await capture('rounds-picker');
  await page.getByRole('searchbox').last().fill('zzz');
  await capture('rounds-picker-no-match');
});

test('visit with an approximate pin, location denied and no Maps key', async ({ app, capture }) => {
  await openDemoRounds(app, { deniedPermissions: ['location'], hasMapsKey: false });
  await app.pressButton(/^Via Emilia east/);
  await capture('rounds-no-map');
  await app.pressButton('Visited');
  await capture('rounds-visit');
  await app.pressButton('Use my position');
  await capture('rounds-visit-denied');
});

test('add to round', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.pressButton(/Alimentari Centrale/);
  await app.pressButton(/Add to round/);
  await capture('rounds-add-to');
});

test('first round', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Rounds');
  for (const name of ['Plan your first round', 'Create round', 'Add customers']) await app.pressButton(name);
  await capture('rounds-picker-empty');
  await app.setSimulator({ failingSql: 'FROM customers' });
  await app.fillFields({ 'Name, city or contact': 'bar' });
  await capture('rounds-picker-error');
});

test('errors', async ({ app, capture }) => {
  await openDemoRounds(app, { failingSql: 'FROM round_stops' });
  await app.getButton('Retry').waitFor();
  await capture('rounds-list-error');
  await app.setSimulator({ failingSql: 'FROM round_stops JOIN' });
  await app.pressButton('Retry');
  await app.pressButton(TODAYS_ROUND);
  await capture('rounds-detail-error');
});
