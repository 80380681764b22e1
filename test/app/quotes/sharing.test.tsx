import { fireEvent, screen } from '@testing-library/react-native';

import {
  getActivity,
  getDocumentHtml,
  getHeadline,
  LAPSED_CONTENT,
  openQuote,
  seedClientQuote,
} from './quoteFixtures';
import { renderApp } from '../../renderApp';
import { fillField, flushUpdates, openTab, pressButton } from '../../userActions';

describe('Share PDF', () => {
  it('shares the previewed HTML as <number>.pdf', async () => {
    const { pdf, sharing } = await openQuote();
    const html = getDocumentHtml();

    await pressButton('Share PDF');

    expect(pdf.requests).toEqual([{ html, fileName: 'Q-2027-0001.pdf', paperSize: 'Letter' }]);
    expect(sharing.requests).toMatchObject([
      { uri: 'file:///cache/exports/Q-2027-0001.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('sanitizes the number in the file name', async () => {
    const { pdf } = await renderApp(async (repositories) => {
      await repositories.company.updateCompany({ numberFormat: '{YYYY}/{SEQ:3}' });
      await seedClientQuote(repositories);
    });
    await openTab('Quotes');
    await pressButton(/^2027\/001/);

    await pressButton('Share PDF');

    expect(pdf.requests[0].fileName).toBe('2027-001.pdf');
  });

  it.each([
    ['I sent it', ['Marked as sent', 'PDF shared', 'PDF exported', 'Quote created']],
    ['I saved a copy', ['PDF exported', 'Quote created']],
    ['I cancelled', ['Quote created']],
    ['Close', ['Quote created']],
  ])('logs the answer "%s" for a draft', async (answer, expectedActivity) => {
    await openQuote();

    await pressButton('Send quote');
    await pressButton(answer);

    expect(getActivity()).toEqual(expectedActivity);
  });

  it('keeps the status of an accepted quote', async () => {
    await openQuote('Accepted');

    await pressButton('Share a copy');
    await pressButton('I sent it');

    expect(getActivity().slice(0, 3)).toEqual(['PDF shared', 'PDF exported', 'Marked as accepted']);
  });

  it('logs a draft without a client, and says why it stays a draft', async () => {
    await openQuote('Draft', { clientId: null });

    await pressButton('Share PDF');
    await pressButton('I sent it');

    expect(getActivity()).toEqual(['PDF shared', 'PDF exported', 'Quote created']);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Shared, but still a draft\. Add a client/);
  });

  it('asks nothing until the share sheet closes', async () => {
    const { sharing } = await openQuote();
    sharing.outcome = 'pending';

    await pressButton('Share PDF');
    expect(screen.queryByText('I sent it')).toBeNull();
    sharing.closeShareSheet();
    await flushUpdates();

    expect(screen.getByText('I sent it')).toBeOnTheScreen();
  });

  it('opens one share sheet on a double tap', async () => {
    const { sharing } = await openQuote();
    const tile = screen.getByRole('button', { name: 'Share PDF' });

    fireEvent.press(tile);
    fireEvent.press(tile);
    await flushUpdates();

    expect(sharing.requests).toHaveLength(1);
  });

  it.each([
    ['PDF', ({ pdf }) => (pdf.createOutcome = 'failed'), /^Couldn’t create the PDF/],
    ['share sheet', ({ sharing }) => (sharing.outcome = 'failed'), /^Couldn’t open the share sheet/],
  ])('shows a toast and logs nothing when the %s fails', async (_step, injectFault, expectedMessage) => {
    injectFault(await openQuote());

    await pressButton('Share PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getActivity()).toEqual(['Quote created']);
  });

  it.each([
    ['PDF', 'pdf', 'createOutcome', 'created'],
    ['share', 'sharing', 'outcome', 'closed'],
  ])('works after a %s call that never settles', async (_call, serviceName, property, outcome) => {
    const services = await openQuote();
    services[serviceName][property] = 'pending';
    await pressButton('Share PDF');
    services[serviceName][property] = outcome;

    await pressButton('Share PDF');
    await pressButton('I sent it');

    expect(getHeadline().getByText('Sent')).toBeOnTheScreen();
  });

  it('opens no share sheet over a screen that the user moved to during rendering', async () => {
    const { pdf, sharing } = await openQuote();
    let finishRendering;
    pdf.createPdf = () => new Promise((resolve) => (finishRendering = resolve));
    await pressButton('Share PDF');

    await pressButton('Get signature');
    finishRendering('file:///cache/exports/Q-2027-0001.pdf');
    await flushUpdates();

    expect(sharing.requests).toEqual([]);
  });
});

describe('sharing a lapsed draft', () => {
  it.each([
    ['Restart from today', 'April 17, 2027'],
    ['Keep the old dates', 'February 9, 2027'],
  ])('stores the dates of the PDF after "%s"', async (answer, expectedDate) => {
    const { pdf } = await openQuote('Draft', LAPSED_CONTENT);

    await pressButton('Share PDF');
    await pressButton(answer);
    await pressButton('I saved a copy');

    expect(pdf.requests[0].html).toContain(expectedDate);
    expect(getDocumentHtml()).toBe(pdf.requests[0].html);
  });

  it('keeps the old dates when the PDF fails', async () => {
    const { pdf } = await openQuote('Draft', LAPSED_CONTENT);
    pdf.createOutcome = 'failed';

    await pressButton('Share PDF');
    await pressButton('Restart from today');

    expect(getHeadline().getByText('Was valid until Feb 9')).toBeOnTheScreen();
  });

  it('shares nothing when the new dates cannot be stored', async () => {
    const { databaseFile, sharing } = await openQuote('Draft', LAPSED_CONTENT);
    databaseFile.failsOnWrite = true;

    await pressButton('Share PDF');
    await pressButton('Restart from today');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(sharing.requests).toEqual([]);
  });
});

describe('Save & share in the editor', () => {
  it('shares the saved changes once for each save, from a detail that is already open', async () => {
    const { pdf } = await openQuote();

    for (const title of ['First title', 'Second title']) {
      await pressButton('Edit');
      await pressButton(/^Details/);
      await fillField('Title', title);
      await pressButton('Done');
      await pressButton('Save & share');
      await pressButton('I saved a copy');
    }

    expect(pdf.requests.map(({ html }) => /\w+ title/.exec(html)[0])).toEqual([
      'First title',
      'Second title',
    ]);
  });
});

describe('Print', () => {
  it.each([
    ['printed', ['Printed', 'Quote created']],
    ['cancelled', ['Quote created']],
  ])('logs only a print: the dialog reports %s', async (printOutcome, expectedActivity) => {
    const { pdf } = await openQuote();
    pdf.printOutcome = printOutcome;

    await pressButton('Print');

    expect(pdf.printedUris).toEqual(['file:///cache/exports/Q-2027-0001.pdf']);
    expect(getActivity()).toEqual(expectedActivity);
  });

  it('shows a toast when printing fails', async () => {
    const { pdf } = await openQuote();
    pdf.printOutcome = 'failed';

    await pressButton('Print');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t print/);
  });
});
