import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const SETTLE_TIME_MS = 200;

async function expectNoSeriousViolations(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 240)}`),
    );
  expect.soft(descriptions, `accessibility violations on ${name}`).toEqual([]);
}

/**
 * Checks the page's current state with axe. With SAVE_SCREENSHOTS=1, also saves it in both color
 * schemes at each of `viewports`.
 */
export async function captureScreen(page, name, viewports = VIEWPORTS) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await expectNoSeriousViolations(page, name);
  if (process.env.SAVE_SCREENSHOTS !== '1') return;

  const initialViewport = page.viewportSize();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: `${SCREENSHOT_DIRECTORY}/${name}.${colorScheme}.${viewport.width}.png`,
      });
    }
    if (colorScheme === 'dark') await expectNoSeriousViolations(page, `${name} in dark mode`);
  }
  await page.setViewportSize(initialViewport);
}
