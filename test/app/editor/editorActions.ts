import { screen } from '@testing-library/react-native';

import { buildClientInput, buildLineItem, buildServiceInput } from '../../builders';
import { renderApp, withRepositories } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { fillField, openTab, pressButton } from '../../userActions';

export async function openNewQuote(seed = undefined) {
  const services = await renderApp(seed);
  await openTab('Quotes');
  await pressButton('New quote');
  return services;
}

/** Opens the editor of the only quote, from the tabs. */
async function editFirstQuote() {
  await openTab('Quotes');
  await pressButton(/^Q-2027-0001/);
  await pressButton('Edit');
}

/** Opens the editor on a saved Draft whose content has `overrides`. */
export async function openSavedQuote(overrides = {}, seed = undefined) {
  const services = await renderApp(async (repositories) => {
    await seed?.(repositories);
    await seedQuote(repositories, overrides);
  });
  await editFirstQuote();
  return services;
}

export function buildThreeLines() {
  return [
    buildLineItem({ name: 'Survey', unitPriceMinor: 10000 }),
    buildLineItem({ name: 'Fitting', unitPriceMinor: 1995 }),
    buildLineItem({ name: 'Lighting', unitPriceMinor: 5000, optional: true }),
  ];
}

export async function seedLibrary({ categories, clients, services, packages }) {
  await clients.createClient(buildClientInput());
  const labor = await categories.createCategory('Labor');
  const survey = await services.createService(buildServiceInput({ categoryId: labor.id }));
  const shelf = await services.createService(
    buildServiceInput({ name: 'Oak shelf', unit: 'm', defaultPriceMinor: 12000 }),
  );
  await packages.createPackage({
    name: 'Fit-out',
    description: '',
    items: [
      { serviceId: survey.id, quantity: 1 },
      { serviceId: shelf.id, quantity: 2.5 },
    ],
  });
}

export async function addCustomItem(name, unitPrice) {
  await pressButton('Custom item');
  await fillField('Name', name);
  await fillField('Unit price', unitPrice);
  await pressButton(/^Done/);
}

export function getLineLabels() {
  return screen.queryAllByRole('button', { name: / × / }).map((row) => row.props.accessibilityLabel);
}

export function getLineNames() {
  return getLineLabels().map((label) => label.split(',')[0]);
}

/** Ends the app, and returns what its database holds. Quotes are newest first, each with its activity. */
export function readStoredData(services) {
  screen.unmount();
  return withRepositories(services, async ({ quotes, company, editorDrafts }) => {
    const { items } = await quotes.listQuotes({}, { cursor: null, limit: 10 });
    return {
      quotes: await Promise.all(
        items.map(async ({ id }) => ({
          ...(await quotes.getQuote(id)),
          activity: await quotes.listActivity(id),
        })),
      ),
      nextSeq: (await company.getCompany()).nextSeq,
      editorDraft: await editorDrafts.getEditorDraft(),
    };
  });
}

export async function saveAndReadQuote(services) {
  await pressButton('Save draft');
  return (await readStoredData(services)).quotes[0];
}
