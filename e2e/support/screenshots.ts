import { test as appTest } from './app';

const VARIANTS = {
  'light-390': { width: 390, height: 844, colorScheme: 'light' },
  'dark-390': { width: 390, height: 844, colorScheme: 'dark' },
  'light-320': { width: 320, height: 640, colorScheme: 'light' },
  'light-1024': { width: 1024, height: 768, colorScheme: 'light' },
};

const DEFAULT_VARIANT = 'light-390';

const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** Resolves when the page has rendered the same markup, with every image loaded, for several consecutive frames. */
function waitUntilStable(page) {
  return page.evaluate(async () => {
    const { document } = globalThis;
    const deadline = Date.now() + 3000;
    await document.fonts.ready;
    let previousMarkup = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 12 && Date.now() < deadline) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      const isLoaded = Array.from(document.images).every((image) => image.complete);
      stableFrameCount = markup === previousMarkup && isLoaded ? stableFrameCount + 1 : 0;
      previousMarkup = markup;
    }
  });
}

/** Adds `capture(name)`, which saves the current screen in each variant as build/screenshots/VARIANT/NAME.png. */
export const test = appTest.extend({
  async capture({ page }, runTest) {
    async function applyVariant(variantName) {
      const { colorScheme, ...viewport } = VARIANTS[variantName];
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await waitUntilStable(page);
    }

    await runTest(async (name) => {
      for (const variantName of variantNames) {
        await applyVariant(variantName);
        await page.screenshot({ path: `build/screenshots/${variantName}/${name}.png` });
      }
      if (variantNames.at(-1) !== DEFAULT_VARIANT) await applyVariant(DEFAULT_VARIANT);
    });
  },
});
