import { screen } from '@testing-library/react-native';

import { drawSignature, SIGNATURE_PATH } from '../../signatureActions';
import { fillField, pressButton, pressControl, resizeWindow } from '../../userActions';
import {
  buildContentWithOptions,
  getActivity,
  getDocumentHtml,
  getHeadline,
  LAPSED_CONTENT,
  openQuote,
} from '../quotes/quoteFixtures';

const CLIENT = { contactName: 'Elena Marsh', notes: 'Pays late' };

async function openReview(status = 'Sent', content = {}) {
  const services = await openQuote(status, content, CLIENT);
  await pressButton('Get signature');
  return services;
}

async function openSigningStep(status = 'Sent') {
  const services = await openReview(status);
  await pressButton('Continue to sign');
  return services;
}

async function submitAndReturn() {
  await pressButton('Accept and sign');
  await pressButton('I have the device back');
}

describe('the review', () => {
  it('shows the terms, and nothing private', async () => {
    await openReview('Sent', { terms: 'Half is due on delivery.' });

    expect(screen.getByText('Half is due on delivery.')).toBeOnTheScreen();
    expect(screen.queryByText(/Pays late|Activity/)).toBeNull();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  it('changes the total as optional items are checked and unchecked', async () => {
    await openReview('Sent', { ...buildContentWithOptions(), taxRate: 20 });

    await pressControl('checkbox', /^Lighting/);
    await pressControl('checkbox', /^Sealing/);
    expect(screen.getAllByText('$204.00')).toHaveLength(2);
    await pressControl('checkbox', /^Lighting/);

    expect(screen.getAllByText('$144.00')).toHaveLength(2);
  });

  it('uses the language and number format of the document', async () => {
    await openReview('Sent', { documentLocale: 'de-DE', currency: 'EUR' });

    await pressButton('Weiter zur Unterschrift');
    await pressButton('Annehmen und unterschreiben');

    expect(screen.getByRole('heading', { name: 'Angebot Q-2027-0001' })).toBeOnTheScreen();
    expect(screen.getByText('100,00 €')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Unterschreiben Sie im Feld.');
  });

  it('does not open for a draft without items', async () => {
    await openReview('Draft', { lineItems: [] });

    expect(screen.getByText('Not ready to sign')).toBeOnTheScreen();
  });
});

describe('signing', () => {
  it('accepts the quote with the checked items, and shares the signed PDF', async () => {
    const { pdf } = await openReview('Sent', buildContentWithOptions());

    await pressControl('checkbox', /^Lighting/);
    await pressButton('Continue to sign');
    await drawSignature();
    await submitAndReturn();
    expect(screen.getByTestId('quote-headline')).toHaveTextContent(
      /\$150\.00USDAcceptedSigned by Elena Marsh on Mar 18$/,
    );
    await pressButton('Share signed PDF');

    expect(pdf.requests[0].html).toContain(`<path d="${SIGNATURE_PATH}"`);
  });

  it('takes a draft through Sent', async () => {
    await openSigningStep('Draft');

    await fillField('Your name', 'Tom Marsh');
    await drawSignature();
    await submitAndReturn();

    expect(getActivity()).toEqual(['Signed by Tom Marsh', 'Marked as sent', 'Quote created']);
  });

  it('stores the restarted validity that the client of a lapsed draft saw', async () => {
    await openReview('Draft', LAPSED_CONTENT);

    await pressButton('Restart from today');
    expect(screen.getByText('Valid until April 17, 2027')).toBeOnTheScreen();
    await pressButton('Continue to sign');
    await drawSignature();
    await submitAndReturn();

    expect(getDocumentHtml()).toContain('April 17, 2027');
  });

  it('refuses an empty name', async () => {
    await openSigningStep();

    await fillField('Your name', ' ');
    await drawSignature();
    await pressButton('Accept and sign');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
  });

  it('refuses a tap as a signature', async () => {
    await openSigningStep();

    await drawSignature([{ x: 100, y: 50 }]);
    await pressButton('Accept and sign');

    expect(screen.getByRole('alert')).toHaveTextContent('Draw your signature in the box.');
  });

  it('removes the drawing with Clear', async () => {
    await openSigningStep();
    await drawSignature();

    await pressButton('Clear');
    await pressButton('Accept and sign');

    expect(screen.getByRole('alert')).toHaveTextContent('Draw your signature in the box.');
  });

  it.each([
    ['a rotation', () => resizeWindow(1180, 820)],
    ['a second look at the quote', () => pressButton('Back').then(() => pressButton('Continue to sign'))],
  ])('keeps the drawing across %s', async (_event, interrupt) => {
    await openSigningStep();
    await drawSignature();

    await interrupt();
    await submitAndReturn();

    expect(getDocumentHtml()).toContain(SIGNATURE_PATH);
  });

  it('keeps the drawing for a retry after a failed write', async () => {
    const { databaseFile } = await openSigningStep();
    await drawSignature();
    databaseFile.failsOnWrite = true;

    await pressButton('Accept and sign');
    expect(screen.getByRole('alert')).toHaveTextContent(/Your signature is still here/);
    databaseFile.failsOnWrite = false;
    await submitAndReturn();

    expect(getDocumentHtml()).toContain(SIGNATURE_PATH);
  });

  it('asks for the device back before the owner’s screens return', async () => {
    await openSigningStep();
    await drawSignature();

    await pressButton('Accept and sign');

    expect(screen.getByText(/Please hand the device back/)).toBeOnTheScreen();
    expect(screen.queryByTestId('quote-headline')).toBeNull();
  });
});

describe('leaving without a signature', () => {
  it('stays on the quote unless the owner confirms', async () => {
    await openReview();

    await pressButton('Back');
    await pressButton('Stay here');

    expect(screen.getByRole('button', { name: 'Continue to sign' })).toBeOnTheScreen();
  });

  it('stores neither a status nor a selection', async () => {
    await openReview('Draft', buildContentWithOptions());
    await pressControl('checkbox', /^Lighting/);

    await pressButton('Back');
    await pressButton('I have the device back');

    expect(getHeadline().getByText('$100.00')).toBeOnTheScreen();
    expect(getActivity()).toEqual(['Quote created']);
  });
});
