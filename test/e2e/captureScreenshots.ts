import type { Page } from '@playwright/test';

import { SCENARIOS } from './scenarios';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SCREENSHOT_STYLE = '[aria-label="Developer menu"] { display: none; } * { outline: none; }';
const LAYOUT_SETTLE_MS = 400;
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

for (const { viewport, insets } of PHONES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variantName = `${viewport.width}x${viewport.height}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({ viewport, colorScheme });

      for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
        test(scenarioName, async ({ app, page, context }) => {
          const session = await context.newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.reload();

          await runScenario(app, async (stateName, expectedText) => {
            await app.waitForText(expectedText);
            await captureState(
              page,
              `${OUTPUT_DIRECTORY}/${variantName}/${scenarioName}-${stateName}`,
            );
          });
        });
      }
    });
  }
}

/** Captures the visible screen and, when the screen scrolls, its full length too. */
async function captureState(page: Page, pathPrefix: string) {
  await captureScreenshot(page, `${pathPrefix}.png`);

  const viewport = page.viewportSize();
  const overflowHeight = await page.evaluate(getOverflowHeight);
  if (overflowHeight < viewport.height / 4) return;

  await page.setViewportSize({
    ...viewport,
    height: viewport.height + Math.min(overflowHeight, 3000),
  });
  await captureScreenshot(page, `${pathPrefix}.full.png`);
  await page.setViewportSize(viewport);
}

async function captureScreenshot(page: Page, path: string) {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.screenshot({ path, style: SCREENSHOT_STYLE });
}

function getOverflowHeight() {
  const scrollers = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .filter((element, _, [topElement]) => element.contains(topElement))
    .filter((element) => getComputedStyle(element).overflowY === 'auto');
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}
