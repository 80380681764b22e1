import { test as base, expect, type Page } from '@playwright/test';

/** Set FONT_SCALE=2 to run every test at 200% text size. */
export const FONT_SCALE = process.env.FONT_SCALE ?? '';

/** Every test fails on a console error, an uncaught exception or a request outside the preview's origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(`${baseURL}/`)) {
        problems.push(`Unexpected request to ${request.url()}`);
      }
    });
    // On the development server, this keeps a file change from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview on 2027-03-18 with the given query parameters, and waits for its tabs. */
export async function openPreview(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(
    `/?${new URLSearchParams({ now: '2027-03-18T09:41:00-07:00', fontScale: FONT_SCALE, ...parameters })}`,
  );
  await page.getByRole('tab', { name: 'Dashboard', includeHidden: true }).waitFor({ state: 'attached' });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
