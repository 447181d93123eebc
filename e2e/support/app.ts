import { test as baseTest, expect } from '@playwright/test';

const STARTUP_TIMEOUT_MS = 200_000;

/** Drives the preview as a user does: by visible role, label and text. */
function createApp(page) {
  const getVisible = (locator) => locator.filter({ visible: true }).last();
  const app = {
    /** `simulator` sets fields of dev/simulator.ts before the app starts. */
    async launch({ isDemo = false, installName = isDemo ? 'demo' : '', simulator = {} } = {}) {
      await page.addInitScript((fields) => Object.assign(globalThis, { initialSimulator: fields }), simulator);
      await page.goto(`/?${installName}`, { timeout: STARTUP_TIMEOUT_MS });
    },
    /** Launches the app and waits for its tabs. */
    async open(options) {
      await app.launch(options);
      await page.getByRole('tablist').waitFor({ timeout: STARTUP_TIMEOUT_MS });
    },
    setSimulator: (fields) => page.evaluate((changes) => Object.assign(globalThis.simulator, changes), fields),
    getSimulator: () => page.evaluate(() => globalThis.simulator),
    getText: (text) => getVisible(page.getByText(text, { exact: true })),
    getButton: (name, role = 'button') => getVisible(page.getByRole(role, { name, exact: true })),
    getField: (label) => getVisible(page.getByLabel(label, { exact: true })),
    openTab: (name) => app.getButton(name, 'tab').click(),
    pressButton: (name, role) => app.getButton(name, role).click(),
    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel)) await app.getField(label).fill(text);
    },
    /** Presses the button and answers the file chooser that it opens. */
    async chooseFiles(buttonName, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton(buttonName)]);
      await chooser.setFiles(files);
    },
    /** Presses the button and returns the download that it starts. */
    async downloadFile(buttonName) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(buttonName)]);
      return download;
    },
    async drawSignature() {
      const pad = page.getByTestId('signature-pad');
      await pad.waitFor();
      const { x, y, width, height } = await pad.boundingBox();
      const getPoint = (step) => [
        x + width * (0.15 + step * 0.014) + 14 * Math.cos(step * 0.8),
        y + height * 0.5 - Math.sin(step * 0.8) * (42 - step * 0.7),
      ];
      await page.mouse.move(...getPoint(0));
      await page.mouse.down();
      for (let step = 1; step <= 48; step++) await page.mouse.move(...getPoint(step));
      await page.mouse.up();
    },
    /** Returns a file for `chooseFiles`: a PNG of one colour. */
    async createImageFile(name, { color = 'green', width = 300, height = 200 } = {}) {
      const dataUri = await page.evaluate(
        (options) => {
          const canvas = Object.assign(globalThis.document.createElement('canvas'), options.size);
          Object.assign(canvas.getContext('2d'), { fillStyle: options.color }).fillRect(
            0,
            0,
            canvas.width,
            canvas.height
          );
          return canvas.toDataURL();
        },
        { color, size: { width, height } }
      );
      return { name, mimeType: 'image/png', buffer: Buffer.from(dataUri.split(',')[1], 'base64') };
    },
  };
  return app;
}

/** Adds the `app` fixture, which also fails the test on an uncaught error in the page. */
export const test = baseTest.extend({
  async app({ page }, runTest) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await runTest(createApp(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
