import { expect, test } from '../support/app';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

test.beforeEach(async ({ app }) => {
  await app.open({ isDemo: true });
  await app.pressButton(/Mercato Verde/);
  await app.pressButton('New event');
  await app.fillFields({ Notes: 'Bring the samples' });
  await app.pressButton('Audio');
});

async function finishRecording({ app, page }) {
  await expect(page.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
  await app.pressButton('Stop recording');
  await expect(app.getButton('Play recording')).toBeVisible();
}

async function expectPlayback(app) {
  await app.pressButton('Play recording');
  await expect(app.getText(/^0:0[1-9] \/ 0:\d\d$/)).toBeVisible();
}

test('records audio, saves the event and opens it from its reminder', async ({ app, page }) => {
  await finishRecording({ app, page });
  await app.pressButton('Remind me', 'switch');
  await app.pressButton('Save event');
  await expect(app.getText(/^Reminder .*09:00$/)).toBeVisible();
  await app.pressButton('Back');

  await app.setSimulator({ clockOffsetMs: TWO_DAYS_MS });
  await app.pressButton('Notification: Mercato Verde');

  await expect(app.getField('Notes')).toHaveValue('Bring the samples');
  await expectPlayback(app);
});

test('reopens an unfinished event after a restart', async ({ app, page }) => {
  await finishRecording({ app, page });
  await expect(app.getText('Adding…')).toBeHidden();

  await page.reload();

  await expect(app.getField('Notes')).toHaveValue('Bring the samples');
  await expectPlayback(app);
});
