import { screen, within } from '@testing-library/react-native';

import { buildClientInput, buildLineItem } from '../../builders';
import { renderApp } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { openTab, pressButton } from '../../userActions';

/** With the default validity of 30 days, it was valid until 2027-02-09. */
export const LAPSED_CONTENT = { issueDate: '2027-01-10' };

export function buildContentWithOptions() {
  return {
    lineItems: [
      buildLineItem(),
      buildLineItem({ id: 'lighting', name: 'Lighting', unitPriceMinor: 5000, optional: true }),
      buildLineItem({ id: 'sealing', name: 'Sealing', unitPriceMinor: 2000, optional: true }),
    ],
  };
}

/** Saves a quote for a new client, takes it to `status`, and returns its id. */
export async function seedClientQuote(repositories, status = 'Draft', content = {}, client = {}) {
  const { id: clientId } = await repositories.clients.createClient(buildClientInput(client));
  const quoteId = await seedQuote(repositories, { clientId, ...content });
  if (status !== 'Draft') await repositories.quotes.markSent(quoteId);
  if (status === 'Accepted') await repositories.quotes.markAccepted(quoteId);
  if (status === 'Declined') await repositories.quotes.markDeclined(quoteId);
  return quoteId;
}

/** Launches the app on what `seed` saves, and opens Q-2027-0001. */
export async function openSeededQuote(seed) {
  const services = await renderApp(seed);
  await openTab('Quotes');
  await pressButton(/^Q-2027-0001/);
  return services;
}

export function openQuote(status = 'Draft', content = {}, client = {}) {
  return openSeededQuote((repositories) => seedClientQuote(repositories, status, content, client));
}

export function getHeadline() {
  return within(screen.getByTestId('quote-headline'));
}

export function getDocumentHtml() {
  return screen.getByLabelText('Quote document').props.html;
}

/** Returns the sentences of the activity log, newest first. */
export function getActivity() {
  return within(screen.getByTestId('activity-log'))
    .getAllByText(/^(?!Today,)/)
    .map((element) => element.props.children);
}
