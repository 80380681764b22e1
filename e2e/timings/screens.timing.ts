// Not the preview's `test`: the init script is refused by sandboxed frames, which logs console errors.
import { test } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

import { measureStep, trackActivity } from './measureStep';
import { openPreview, openTab, pressButton } from '../preview';

const SAMPLE_COUNT = 3;
const PROFILE_DIRECTORY = 'artifacts/profiles';

const pressFirst = (name) => (page) => page.getByRole('button', { name }).first().click();
const goBack = (page) => pressButton(page, 'Back');
const closeSheet = (page) => pressButton(page, 'Close');

/** One tour of the app after a reload, so that each screen opens for the first time. Unnamed steps are not reported. */
const STEPS = [
  ['Launch to Dashboard', (page) => openPreview(page)],
  ['Quotes', (page) => openTab(page, 'Quotes')],
  ['Quote detail', pressFirst(/^Q-.*Draft/)],
  ['Editor, saved quote', pressFirst(/^Edit$/)],
  ['Line sheet', pressFirst(/ × /)],
  ['', closeSheet],
  ['Library picker', pressFirst('Add from library')],
  ['', closeSheet],
  ['', goBack],
  ['Signature', pressFirst('Get signature')],
  ['', goBack],
  ['', pressFirst('I have the device back')],
  ['', goBack],
  ['Editor, new quote', pressFirst('New quote')],
  ['', goBack],
  ['Clients', (page) => openTab(page, 'Clients')],
  ['Client detail', pressFirst(/open quote/)],
  ['', goBack],
  ['Library', (page) => openTab(page, 'Library')],
  ['Service editor', pressFirst('New service')],
  ['', goBack],
  ['Settings', (page) => openTab(page, 'Settings')],
  ['Company', pressFirst(/^Company,/)],
  ['', goBack],
  ['PDF style', pressFirst(/^PDF style,/)],
  ['', goBack],
  ['Backup and restore', pressFirst(/^Backup and restore,/)],
  ['', goBack],
  ['Back to Dashboard', (page) => openTab(page, 'Dashboard')],
];

function calculateMedian(values) {
  return Math.round([...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]);
}

for (const dataset of ['sample', 'large']) {
  test(`reports the time to open each screen with the ${dataset} dataset`, async ({ page }) => {
    await mkdir(PROFILE_DIRECTORY, { recursive: true });
    await page.addInitScript(trackActivity);
    await openPreview(page, { dataset });

    const samples = STEPS.map(() => []);
    for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex += 1) {
      for (const [stepIndex, [name, runStep]] of STEPS.entries()) {
        const { profile, ...timing } = await measureStep(page, () => runStep(page));
        samples[stepIndex].push(timing);
        if (name)
          await writeFile(`${PROFILE_DIRECTORY}/${dataset} ${name}.cpuprofile`, JSON.stringify(profile));
      }
    }

    console.table(
      STEPS.map(([name], stepIndex) => ({
        Screen: name,
        'JavaScript ms': calculateMedian(samples[stepIndex].map((timing) => timing.javaScriptMilliseconds)),
        'Elapsed ms': calculateMedian(samples[stepIndex].map((timing) => timing.elapsedMilliseconds)),
      })).filter((row) => row.Screen !== ''),
    );
  });
}
