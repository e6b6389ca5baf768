const { AxeBuilder } = require('@axe-core/playwright');
const { createTranslator } = require('../../src/i18n');
const { expect, openApp, test } = require('./fixtures');

const VARIANTS = {
  'de-light': { languageCode: 'de', colorScheme: 'light', width: 390 },
  'de-dark': { languageCode: 'de', colorScheme: 'dark', width: 390 },
  'en-light': { languageCode: 'en', colorScheme: 'light', width: 390 },
  'de-narrow': { languageCode: 'de', colorScheme: 'light', width: 320 },
  'de-large-text': { languageCode: 'de', colorScheme: 'light', width: 390, fontScale: 2 },
};
const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function expectNoSeriousViolations(page, screenName) {
  // Markers overlap and lie under the sheet by design; each also has a row in the list.
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid="map"]').analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, screenName).toEqual([]);
}

/** Waits until the screen has settled, saves it as screenshots/<variant>/<screenName>.png and checks it with axe. */
async function saveScreen(page, { variantName, screenName }) {
  await expect(page.locator('[role="progressbar"]:visible')).toHaveCount(0);
  await expect(page.locator('[data-testid="map"]:visible:not([data-idle])')).toHaveCount(0);
  await page.screenshot({ path: `screenshots/${variantName}/${screenName}.png` });
  await expectNoSeriousViolations(page, screenName);
}

/**
 * Runs `walkScreens({ page, t, open, capture })` once per variant. `t` translates a key into the variant's language,
 * `open` takes the options of `openApp`, and `capture(screenName)` saves the screen.
 */
function captureFlow(title, walkScreens) {
  for (const variantName of variantNames) {
    test(`${title} (${variantName})`, async ({ page }) => {
      const { width, ...variantDevice } = VARIANTS[variantName];
      await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await walkScreens({
        page,
        t: createTranslator(variantDevice.languageCode).t,
        open: options => openApp(page, { ...options, device: { ...variantDevice, ...options?.device } }),
        capture: screenName => saveScreen(page, { variantName, screenName }),
        variant: VARIANTS[variantName],
      });
    });
  }
}

module.exports = { captureFlow, expectNoSeriousViolations };
