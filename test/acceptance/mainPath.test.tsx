import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  addClientInline,
  addLine,
  editInSheet,
  editSettings,
  fillFields,
  getPdfText,
  startQuote,
} from './acceptanceActions';
import { getActivity, getDocumentHtml } from '../app/quotes/quoteFixtures';
import { buildClientInput, buildLineItem, buildServiceInput } from '../builders';
import { renderApp, restartApp } from '../renderApp';
import { seedQuote } from '../seeds';
import { fillField, pressButton } from '../userActions';

async function shareFirstQuote() {
  const services = await renderApp();
  await editSettings('Company', async () => {
    await pressButton('Add logo');
    await fillFields({ 'Company name': 'Alder Joinery', Email: 'hello@alder.example' });
  });
  await startQuote();
  await addClientInline({ Company: 'Harbor Studio', 'Contact name': 'Elena Marsh' });
  await fillField('Title', 'Reception refit');
  await addLine({ Name: 'Installation', Quantity: '16', Unit: 'hr', 'Unit price': '65' });
  await editInSheet('Tax', () => fillField('Tax rate', '20'));
  await pressButton('Save & share');
  await pressButton('I sent it');
  return services;
}

it('goes from a fresh install to a shared Q-2027-0001.pdf', async () => {
  const services = await shareFirstQuote();

  expect(services.sharing.requests).toMatchObject([{ uri: 'file:///cache/exports/Q-2027-0001.pdf' }]);
  expect(getPdfText(services)).toMatch(
    /Alder Joinery.*Harbor Studio.*Installation 16 hr.*Total USD \$1,248\.00/,
  );
});

it('sets the page margins in CSS on Android only', async () => {
  const { pdf } = await shareFirstQuote();

  expect(pdf.requests[0].html.includes('@page')).toBe(Platform.OS === 'android');
});

it('shows the same document and activity after a restart', async () => {
  const services = await shareFirstQuote();

  await restartApp(services);
  await pressButton(/^Q-2027-0001, Harbor Studio, Reception refit, \$1,248\.00 USD, Sent/);

  expect(getDocumentHtml()).toBe(services.pdf.requests[0].html);
  expect(getActivity()).toEqual(['Marked as sent', 'PDF shared', 'PDF exported', 'Quote created']);
});

it('shares a repeat quote in 4 taps', async () => {
  const services = await renderApp(async (repositories) => {
    const { id: clientId } = await repositories.clients.createClient(buildClientInput());
    const { id: sourceServiceId } = await repositories.services.createService(buildServiceInput());
    await seedQuote(repositories, { clientId, lineItems: [buildLineItem({ sourceServiceId })] });
  });

  await pressButton('New quote');
  await pressButton('Harbor Studio');
  await pressButton('Add Site survey');
  await pressButton('Save & share');

  expect(services.sharing.requests).toMatchObject([{ uri: 'file:///cache/exports/Q-2027-0002.pdf' }]);
  expect(getPdfText(services)).toMatch(/Harbor Studio.*Site survey.*Total USD \$150\.00/);
  expect(screen.getByText('Did you send the PDF?')).toBeOnTheScreen();
});
