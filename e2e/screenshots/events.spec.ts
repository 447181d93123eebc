import { expect } from '../support/app';
import { createVideoFile, openTimeline } from '../support/events';
import { test } from '../support/screenshots';

test('timeline, viewer and saved event', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await openTimeline(app);
  await app.pressButton('Play recording');
  await expect(app.getText(/^0:0[2-9] \//)).toBeVisible();
  await app.pressButton('Pause playback');
  await capture('events-timeline');
  await app.pressButton('Photo 1');
  await capture('events-photo');
  await app.pressButton('Close');
  await app.pressButton(/Wants the organic range/);
  await capture('events-edit');
  await app.pressButton('Delete event');
  await capture('events-delete');
});

test('new event', async ({ app, page, capture }) => {
  await app.open({ isDemo: true });
  await openTimeline(app, 'Mercato Verde');
  await app.getButton('Add the first event').scrollIntoViewIfNeeded();
  await capture('events-timeline-empty');
  await app.pressButton('New event');
  await capture('events-new');
  await app.fillFields({ Notes: 'Wants the organic range for the spring window.' });
  await app.chooseFiles('Library', [await app.createImageFile('shelf.png'), await createVideoFile(page)]);
  await app.pressButton('Video 2');
  await capture('events-video');
  await app.pressButton('Close');
  await app.pressButton('In a week', 'radio');
  await app.pressButton('Audio');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await capture('events-recording');
  await app.pressButton('Stop recording');
  await expect(app.getButton('Play recording')).toBeVisible();
  await expect(app.getText('Adding…')).toBeHidden();
  await page.reload();
  await expect(app.getButton('Save event')).toBeVisible();
  await capture('events-restored');
});

test('video that cannot be played', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await openTimeline(app);
  await app.pressButton('New event');
  await app.chooseFiles('Library', { name: 'damaged.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video') });
  await app.pressButton('Video 1');
  await app.getText('This video can’t be played').waitFor();
  await capture('events-video-error');
});

test('denied permissions', async ({ app, capture }) => {
  await app.open({ isDemo: true, simulator: { deniedPermissions: ['microphone', 'library', 'notifications'] } });
  await app.pressButton(/reminders$/);
  await capture('reminders-denied');
  await app.pressButton('New event');
  await capture('events-choose-customer');
  await app.fillFields({ 'Name, city or contact': 'qwerty' });
  await capture('events-choose-customer-no-match');
  await app.pressButton('Clear filters');
  await app.pressButton(/Bottega del Portico/);
  await app.pressButton('Audio');
  await capture('events-microphone-denied');
  await app.pressButton('Not now');
  await app.pressButton('Library');
  await capture('events-library-denied');
  await app.pressButton('Not now');
  await app.pressButton('Remind me', 'switch');
  await app.pressButton(/^Reminder date/);
  await app.fillFields({ 'Reminder date': '2020-01-01' });
  await app.pressButton('Done');
  await capture('events-reminder-problems');
});

test('reminders', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.pressButton(/reminders$/);
  await capture('reminders-list');
  await app.pressButton('Postpone');
  await capture('reminders-postpone');
  await app.pressButton('Choose a date and time…');
  await capture('reminders-postpone-custom');
  await app.pressButton('Close');
  await app.setSimulator({ clockOffsetMs: 6 * 24 * 60 * 60 * 1000 });
  await expect(app.getButton(/^Notification/)).toBeVisible();
  await capture('reminders-notification');
  await app.pressButton(/^Notification/);
  await capture('events-due');
});

test('load failures and the empty reminders list', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.setSimulator({ failingSql: 'event_kinds' });
  await openTimeline(app);
  await app.getButton('Retry').scrollIntoViewIfNeeded();
  await capture('events-timeline-error');
  await app.pressButton('New event');
  await capture('events-new-error');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/reminders$/);
  await capture('reminders-error');
  await app.setSimulator({ failingSql: null });
  await app.pressButton('Retry');
  for (const customerName of ['Gastronomia del Mercato', 'Alimentari Centrale', 'Osteria del Mulino']) {
    await expect(app.getText(customerName)).toBeVisible();
    await app.pressButton('Done');
    await expect(app.getText(customerName)).toBeHidden();
  }
  await capture('reminders-empty');
});

test('event kinds', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.setSimulator({ failingSql: 'event_kinds' });
  await app.openTab('Settings');
  await app.pressButton(/Event kinds/);
  await capture('event-kinds-error');
  await app.setSimulator({ failingSql: null });
  await app.pressButton('Retry');
  await capture('event-kinds');
  await app.pressButton('Tasting');
  await capture('event-kinds-rename');
});
