import { captureScreen, captureScreenAtAllSizes } from './captureScreen';
import { pressButton, test } from '../preview';
import { drawStroke, openQuote, openSigningStep } from '../quoteActions';

/** Loops that advance like handwriting. */
const SIGNATURE_POINTS = Array.from({ length: 120 }, (_, index): [number, number] => [
  90 + index * 3.5 + 30 * Math.cos(index / 3.2),
  130 - (70 - index / 2) * Math.sin(index / 3.2),
]);

test('review', async ({ page }) => {
  await openQuote(page, /Reception refit/);
  await pressButton(page, 'Get signature');
  await page.getByRole('checkbox').click();
  await captureScreenAtAllSizes(page, 'signature-review');
  await page.getByRole('heading', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'signature-terms');
  await pressButton(page, 'Back');
  await captureScreen(page, 'signature-leave');
});

test('signing', async ({ page }) => {
  await openSigningStep(page, /Reception refit/);
  await pressButton(page, 'Accept and sign');
  await captureScreen(page, 'signature-missing');
  await drawStroke(page, SIGNATURE_POINTS);
  await captureScreenAtAllSizes(page, 'signature-drawn');
  await pressButton(page, 'Accept and sign');
  await captureScreen(page, 'signature-done');
});

test('failed save', async ({ page }) => {
  await openSigningStep(page, /Reception refit/, { writes: 'fail' });
  await drawStroke(page, SIGNATURE_POINTS);
  await pressButton(page, 'Accept and sign');
  await captureScreen(page, 'signature-error');
});

test('French quote', async ({ page }) => {
  await openQuote(page, /Display plinths/);
  await pressButton(page, 'Revert');
  await pressButton(page, 'Revert to draft');
  await pressButton(page, 'Get signature');
  await captureScreen(page, 'signature-french-review');
  await pressButton(page, 'Passer à la signature');
  await captureScreen(page, 'signature-french-empty');
});

test('longest quote', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openQuote(page, /Harbor sent holdings/, { dataset: 'longest' });
  await pressButton(page, 'Get signature');
  await captureScreen(page, 'signature-longest-review');
  await page.getByText('Subtotal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'signature-longest-totals');
  await pressButton(page, 'Continue to sign');
  await captureScreen(page, 'signature-longest-sign');
});
