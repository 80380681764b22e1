import type { Page } from '@playwright/test';

/** A screen counts as complete after this long without a change to the DOM. */
const QUIET_PERIOD_MS = 700;

/** Runs in the page. Records when the last press and the last change to the DOM happened. */
export function trackActivity() {
  const activity = (globalThis.activity = { startTime: 0, lastChangeTime: 0 });
  addEventListener('pointerup', () => (activity.startTime = performance.now()), true);
  // Removals are ignored, because the double tap shield leaves long after the content has appeared.
  const addsContent = (mutation) => mutation.addedNodes.length > 0 || mutation.type === 'characterData';
  new MutationObserver((mutations) => {
    if (mutations.some(addsContent)) activity.lastChangeTime = performance.now();
  }).observe(document, {
    childList: true,
    characterData: true,
    subtree: true,
  });
}

/** Sums the samples under the app's bundle. SQLite is left out: a phone runs it outside the JavaScript thread. */
function sumJavaScriptMilliseconds({ nodes, samples, timeDeltas }): number {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const countedIds = new Set();
  function visitNode(node, isUnderBundle) {
    const { url } = node.callFrame;
    if (url.includes('wasm')) return;
    const isCounted = isUnderBundle || url.includes('/_expo/');
    if (isCounted) countedIds.add(node.id);
    node.children?.forEach((childId) => visitNode(nodesById.get(childId), isCounted));
  }
  visitNode(nodes[0], false);
  return samples.reduce((sum, id, index) => sum + (countedIds.has(id) ? timeDeltas[index] : 0), 0) / 1000;
}

/** Profiles `step`, which loads the page or presses one control, until the screen is complete. */
export async function measureStep(page: Page, step: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  await session.send('Profiler.enable');
  await session.send('Profiler.start');
  await step();
  await page.waitForFunction(
    (quietPeriod) =>
      performance.now() - Math.max(globalThis.activity.lastChangeTime, globalThis.activity.startTime) >
      quietPeriod,
    QUIET_PERIOD_MS,
    { polling: 200 },
  );
  const { profile } = await session.send('Profiler.stop');
  await session.detach();
  const { startTime, lastChangeTime } = await page.evaluate(() => globalThis.activity);
  return {
    javaScriptMilliseconds: sumJavaScriptMilliseconds(profile),
    elapsedMilliseconds: lastChangeTime - startTime,
    profile,
  };
}
