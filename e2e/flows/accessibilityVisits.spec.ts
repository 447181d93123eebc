import { listAccessibilityFindings } from '../support/accessibility';
import { expect, test } from '../support/app';
import { openTimeline } from '../support/events';
import { waitUntilStable } from '../support/waitUntilStable';

async function expectAccessible(page, screenName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    expect.soft(await listAccessibilityFindings(page), `${screenName}, ${colorScheme}`).toEqual([]);
  }
}

test.beforeEach(({ app }) => app.open({ isDemo: true }));

test('the customer screens have no serious accessibility finding', async ({ app, page }) => {
  await app.getText('Alimentari Centrale').waitFor();
  await expectAccessible(page, 'customer list');
  await app.pressButton(/Alimentari Centrale/);
  await app.getText('Order history').waitFor();
  await expectAccessible(page, 'customer page');
  await app.pressButton('Edit the pin');
  await expectAccessible(page, 'pin editor');
  await app.pressButton('Close');
  await app.pressButton('Edit customer');
  await expectAccessible(page, 'customer form');
});

test('the event screens have no serious accessibility finding', async ({ app, page }) => {
  await openTimeline(app);
  await app.getButton('Play recording').waitFor();
  await expectAccessible(page, 'timeline');
  await app.pressButton(/Wants the organic range/);
  await expectAccessible(page, 'event form');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/reminders$/);
  await app.getButton('Postpone').waitFor();
  await expectAccessible(page, 'reminders');
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton(/Event kinds/);
  await expectAccessible(page, 'event kinds');
});

test('the round screens have no serious accessibility finding', async ({ app, page }) => {
  await app.openTab('Rounds');
  await app.getText('Upcoming').waitFor();
  await expectAccessible(page, 'round list');
  await app.pressButton('New round');
  await expectAccessible(page, 'round form');
  await app.pressButton('Close');
  await app.pressButton(/^Bologna centre.*1 of 6 visited/);
  await app.getButton('Shorten route').waitFor();
  await expectAccessible(page, 'round');
  await app.pressButton('Add customers');
  await app.pressButton(/Caffè della Stazione/, 'checkbox');
  await expectAccessible(page, 'customer picker');
});

test('the analysis screens have no serious accessibility finding', async ({ app, page }) => {
  await app.openTab('Analyses');
  await app.getButton('Plan a round').waitFor();
  await expectAccessible(page, 'results');
  await app.pressButton('Plan a round');
  await expectAccessible(page, 'selection');
  await app.pressButton('Cancel');
  await app.pressButton(/Any distance/);
  await expectAccessible(page, 'distance sheet');
});
