import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

export async function findSeriousViolations(page: Page): Promise<string[]> {
  // A document's iframe is sandboxed without scripts, so axe cannot run in it.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Lists the controls that a user can reach and that are smaller than MIN_TARGET_SIZE. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}
