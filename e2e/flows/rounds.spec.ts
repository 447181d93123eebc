import { expect, test } from '../support/app';

/** Returns the times and the customer names of the stops, in list order. */
async function readStops(page) {
  const titles = (await page.getByTestId('stop-title').allTextContents()).map((title) => title.split('\u2002'));
  return { times: titles.map(([time]) => time), names: titles.map(([, name]) => name) };
}

async function dragStop(page, fromIndex, toIndex) {
  const handle = page.getByTestId('drag-handle').nth(fromIndex);
  await handle.hover();
  const source = await handle.boundingBox();
  const target = await page.getByTestId('drag-handle').nth(toIndex).boundingBox();
  await page.mouse.down();
  // The list disables pointer events on its rows once the drag has begun.
  await expect(handle).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(source.x + source.width / 2, target.y + source.height / 2, { steps: 20 });
  await page.mouse.up();
}

async function openTodaysRound(app) {
  await app.openTab('Rounds');
  await app.pressButton(/^Bologna centre.*1 of 6 visited/);
  await app.getButton('Shorten route').waitFor();
}

test('plans a round from an analysis, drags a stop to the top and navigates to it', async ({ app, page }) => {
  await app.open({ isDemo: true });
  await app.openTab('Analyses');
  await app.pressButton('Plan a round');
  await app.pressButton(/^Continue with/);
  await app.pressButton('Create round');
  await app.getButton('Shorten route').waitFor();
  const { times, names } = await readStops(page);

  await dragStop(page, 2, 0);

  const expectedNames = [names[2], ...names.toSpliced(2, 1)];
  await expect.poll(() => readStops(page)).toEqual({ times, names: expectedNames });
  await expect(page.getByRole('img', { name: names[2] })).toHaveText('1');
  await app.pressButton(`Navigate to ${names[2]}`);
  const { openedUrls } = await app.getSimulator();
  expect(openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringMatching(`^geo:0,0\\?q=[\\d.,]+\\(${names[2]}\\)$`),
  ]);
});

test('consecutive drags are stored across a restart', async ({ app, page }) => {
  await app.open({ isDemo: true });
  await openTodaysRound(app);
  const { times, names } = await readStops(page);
  const [first, second, third, fourth, ...otherNames] = names;

  await dragStop(page, 2, 3);
  await expect.poll(() => readStops(page)).toEqual({ times, names: [first, second, fourth, third, ...otherNames] });
  await dragStop(page, 2, 0);
  const expectedStops = { times, names: [fourth, first, second, third, ...otherNames] };
  await expect.poll(() => readStops(page)).toEqual(expectedStops);

  await app.open({ isDemo: true });
  await openTodaysRound(app);
  expect(await readStops(page)).toEqual(expectedStops);
});

test('a tap on a drag handle leaves the list usable', async ({ app, page }) => {
  await app.open({ isDemo: true });
  await openTodaysRound(app);

  await page.getByTestId('drag-handle').nth(2).click({ delay: 200 });

  await app.pressButton('Options for Panificio Aurora');
  await expect(app.getButton('Move up')).toBeVisible();
});
