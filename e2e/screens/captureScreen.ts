import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = 'artifacts/screenshots';
const SETTLE_TIME_MS = 400;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

async function expectNoSeriousViolations(page: Page, screenName: string) {
  // A document's iframe is sandboxed without scripts, so axe cannot run in it.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(findings, `axe findings in ${screenName}`).toEqual([]);
}

/** Saves the current screen in light and dark as `<name>_<width>x<height>_<scheme>.png`, and runs axe on both. */
export async function captureScreen(page: Page, name: string) {
  const { width, height } = page.viewportSize() ?? PHONE_VIEWPORT;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    const screenName = `${name}_${width}x${height}_${colorScheme}`;
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${screenName}.png` });
    await expectNoSeriousViolations(page, screenName);
  }
}

/** Captures a main screen on a phone, a small phone, and a tablet in both orientations. */
export async function captureScreenAtAllSizes(page: Page, name: string) {
  for (const viewport of [...OTHER_VIEWPORTS, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await captureScreen(page, name);
  }
}
