import { test as appTest } from './app';
import { waitUntilStable } from './waitUntilStable';

// A null language is that of the test's `locale`.
const DEFAULT_VARIANT = { width: 390, height: 844, colorScheme: 'light', language: null, textScale: 1 };

const VARIANTS = {
  'light-390': DEFAULT_VARIANT,
  'dark-390': { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  'light-320': { ...DEFAULT_VARIANT, width: 320, height: 640 },
  'light-1024': { ...DEFAULT_VARIANT, width: 1024, height: 768 },
  'italian-large-text': { ...DEFAULT_VARIANT, language: 'it', textScale: 1.3 },
};

const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** A browser has no system text size, so this scales each font size and line height of the page's style sheets. */
function applyTextScale(textScale) {
  const { document } = globalThis;
  document.getElementById('text-scale')?.remove();
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  const scaledRules = rules.flatMap(({ selectorText, style }) =>
    ['font-size', 'line-height']
      .filter((property) => style?.getPropertyValue(property).endsWith('px'))
      // The tab labels do not follow the system text size.
      .map(
        (property) =>
          `${selectorText}:not([role=tablist] *) { ${property}: calc(${style.getPropertyValue(property)} * ${textScale}) }`
      )
  );
  if (textScale !== 1) {
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'text-scale', textContent: scaledRules.join('') })
    );
  }
}

/** Adds `capture(name)`, which saves the current screen in each variant as build/screenshots/VARIANT/NAME.png. */
export const test = appTest.extend({
  async capture({ page, locale }, runTest) {
    let currentVariant = DEFAULT_VARIANT;

    async function applyVariant(variant) {
      const { width, height, colorScheme, language, textScale } = variant;
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      if (language !== currentVariant.language)
        await page.evaluate((code) => void globalThis.i18n.changeLanguage(code), language ?? locale.slice(0, 2));
      await page.evaluate(applyTextScale, textScale);
      await waitUntilStable(page);
      currentVariant = variant;
    }

    await runTest(async (name) => {
      for (const variantName of variantNames) {
        await applyVariant(VARIANTS[variantName]);
        await page.screenshot({ path: `build/screenshots/${variantName}/${name}.png` });
      }
      if (currentVariant !== DEFAULT_VARIANT) await applyVariant(DEFAULT_VARIANT);
    });
  },
});
