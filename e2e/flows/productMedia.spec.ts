import { expect, test } from '../support/app';
import { openDemoProduct, readImageSize } from '../support/catalog';
import { waitUntilStable } from '../support/waitUntilStable';

async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each of `fingers` is a start and an end point. */
async function performTouchGesture(page, fingers) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = fingers.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const swipeLeft = (page) =>
  performTouchGesture(page, [
    [
      { x: 350, y: 300 },
      { x: 40, y: 300 },
    ],
  ]);

function readFirstPageZoom(page) {
  return page
    .getByTestId('zoomable-image')
    .first()
    .evaluate((element) => {
      const { a: scale, e: x } = new globalThis.DOMMatrix(element.style.transform);
      return { scale, x };
    });
}

async function openFullScreenImage(app, page) {
  await openDemoProduct(app);
  await app.pressButton('Enlarge photo 1');
  await page.getByRole('img', { name: 'Photo 1 of 5' }).first().waitFor();
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe shows the next image of the gallery', async ({ app, page }) => {
    await openDemoProduct(app);
    await swipeLeft(page);
    await expect(app.getButton('Photo 2 of 5', 'radio')).toBeChecked();
  });

  test('a swipe shows the next full-screen image', async ({ app, page }) => {
    await openFullScreenImage(app, page);
    await swipeLeft(page);
    await expect(app.getButton('Photo 2 of 5', 'radio')).toBeChecked();
  });

  test('a pinch zooms the full-screen image', async ({ app, page }) => {
    await openFullScreenImage(app, page);
    await performTouchGesture(page, [
      [
        { x: 195, y: 380 },
        { x: 195, y: 200 },
      ],
      [
        { x: 195, y: 460 },
        { x: 195, y: 640 },
      ],
    ]);
    await expect.poll(async () => (await readFirstPageZoom(page)).scale).toBeGreaterThan(2);
  });

  test('after a double tap, a swipe pans the image instead of changing it', async ({ app, page }) => {
    await openFullScreenImage(app, page);
    await page.mouse.dblclick(195, 420);
    await expect.poll(async () => (await readFirstPageZoom(page)).scale).toBe(2.5);
    await swipeLeft(page);
    await expect.poll(async () => (await readFirstPageZoom(page)).x).toBeLessThan(-100);
    await expect(app.getButton('Photo 1 of 5', 'radio')).toBeChecked();
  });
});

test('dragging an image to the front makes it the cover', async ({ app, page }) => {
  await openDemoProduct(app);
  await app.pressButton('Edit product');
  const draggedImage = app.getButton('Photo 3 of 5');
  const expectedUri = await draggedImage.locator('img').getAttribute('src');
  const start = await getCenter(draggedImage);
  const end = await getCenter(app.getButton('Photo 1 of 5'));
  const restingWidth = (await draggedImage.boundingBox()).width;

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The image grows when the long press has started the drag.
  await expect.poll(async () => (await draggedImage.boundingBox()).width).toBeGreaterThan(restingWidth);
  await page.mouse.move(end.x - 30, end.y, { steps: 40 });
  await page.mouse.up();
  await expect(app.getButton('Photo 1 of 5').locator('img')).toHaveAttribute('src', expectedUri);
  await app.pressButton('Save');

  await expect(app.getButton('Photo 1 of 5', 'radio').locator('img')).toHaveAttribute('src', expectedUri);
});

test('a 4000 px image is stored at 2048 px with a 512 px thumbnail', async ({ app }) => {
  await openDemoProduct(app);
  await app.pressButton('Edit product');
  await app.pressButton(/Add photos/);
  await app.chooseFiles('Choose from library', await app.createImageFile('large.png', { width: 4000, height: 2000 }));
  await app.getButton('Photo 6 of 6').waitFor();
  await app.pressButton('Save');
  await app.pressButton('Photo 6 of 6', 'radio');

  expect(await readImageSize(app.getButton('Enlarge photo 6'))).toEqual([2048, 1024]);
  expect(await readImageSize(app.getButton('Photo 6 of 6', 'radio'))).toEqual([512, 256]);
});

test('keeps the shown photo when the device rotates', async ({ app, page }) => {
  await openDemoProduct(app);
  await app.pressButton('Photo 5 of 5', 'radio');
  await app.pressButton('Enlarge photo 5');
  await waitUntilStable(page);

  await page.setViewportSize({ width: 844, height: 390 });
  await waitUntilStable(page);

  await expect(app.getButton('Photo 5 of 5', 'radio')).toBeChecked();
});
