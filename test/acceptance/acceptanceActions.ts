import { fillField, openTab, pressButton, pressControl } from '../userActions';

/** Fills each field, by label, in the order given. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
}

/** Opens the sheet behind the editor row that starts with `rowTitle`, runs `edit`, and presses Done. */
export async function editInSheet(rowTitle, edit) {
  await pressButton(new RegExp(`^${rowTitle}`));
  await edit();
  await pressButton(/^Done/);
}

/** Adds a custom line with the given fields, and toggles the switches in `switchLabels`. */
export function addLine(textByLabel, switchLabels = []) {
  return editInSheet('Custom item', async () => {
    await fillFields(textByLabel);
    for (const label of switchLabels) {
      await pressControl('switch', label);
    }
  });
}

/** Creates the first client from the editor. */
export async function addClientInline(textByLabel) {
  await pressButton('Choose or add a client');
  await fillFields(textByLabel);
  await pressButton('Add client');
}

/** Opens the Settings row that has `rowTitle`, runs `edit`, and saves. */
export async function editSettings(rowTitle, edit) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${rowTitle},`));
  await edit();
  await pressButton('Save');
}

export async function startQuote() {
  await openTab('Quotes');
  await pressButton('New quote');
}

/** Returns the text of the last PDF, with one space between words. */
export function getPdfText({ pdf }) {
  return pdf.requests
    .at(-1)
    .html.replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}
