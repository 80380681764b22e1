import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildContentWithOptions,
  getActivity,
  getDocumentHtml,
  getHeadline,
  LAPSED_CONTENT,
  openQuote,
  openSeededQuote,
  seedClientQuote,
} from './quoteFixtures';
import { buildLineItem } from '../../builders';
import { flushUpdates, pressButton, pressControl } from '../../userActions';

describe('the detail', () => {
  it('shows the total and the days left', async () => {
    await openQuote('Sent', { title: 'Reception refit' });

    expect(screen.getByTestId('quote-headline')).toHaveTextContent(
      'Harbor Studio · Reception refit$100.00USDSentValid until Apr 17 · 30 days left',
    );
  });

  it('opens its document in the zoomable preview', async () => {
    await openQuote();
    const html = getDocumentHtml();

    await pressButton('Open document');

    expect(screen.getByLabelText('Zoomable document').props).toMatchObject({ html, isInteractive: true });
  });

  it('asks for company details while there is no company name', async () => {
    await openQuote();

    expect(screen.getByRole('button', { name: /^Add your company details/ })).toBeOnTheScreen();
  });

  it('has no company banner once there is a company name', async () => {
    await openSeededQuote(async (repositories) => {
      await repositories.company.updateCompany({ name: 'Alder Joinery' });
      await seedClientQuote(repositories);
    });

    expect(screen.queryByText('Add your company details')).toBeNull();
  });

  it('opens the client from its menu', async () => {
    await openQuote();

    await pressButton('Quote menu');
    await pressButton('View client');

    expect(screen.getByRole('button', { name: 'New quote for this client' })).toBeOnTheScreen();
  });

  it.each([
    ['Draft', 'Draft', {}, ['Edit', 'Get signature', 'Mark sent']],
    ['Sent', 'Sent', {}, ['Get signature', 'Mark accepted', 'Mark declined', 'Revert']],
    ['Accepted', 'Accepted', {}, ['Revert']],
    ['Declined', 'Declined', {}, ['Revert']],
    ['Expired', 'Sent', LAPSED_CONTENT, ['Mark accepted', 'Revert']],
  ])('offers only the valid transitions of status %s', async (_title, status, content, expectedLabels) => {
    await openQuote(status, content);

    const buttons = screen.getAllByRole('button', { name: /^(Mark \w+|Edit|Revert|Get signature)$/ });
    expect(buttons.map((button) => button.props.accessibilityLabel).sort()).toEqual(expectedLabels);
  });
});

describe('Mark sent', () => {
  it('logs the change and plays a haptic', async () => {
    const { haptics } = await openQuote();

    await pressButton('Mark sent');

    expect(getActivity()).toEqual(['Marked as sent', 'Quote created']);
    expect(haptics.playedKinds).toEqual(['success']);
  });

  it('says what is missing and offers the editor', async () => {
    await openQuote('Draft', { clientId: null, lineItems: [] });

    await pressButton('Mark sent');
    expect(screen.getByText(/^Add a client and at least one item/)).toBeOnTheScreen();
    await pressButton('Edit quote');

    expect(screen.getByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
  });

  it.each([
    ['Restart from today', /SentValid until Apr 17 · 30 days left$/],
    ['Keep the old dates', /SentWas valid until Feb 9$/],
    ['Cancel', /DraftWas valid until Feb 9$/],
  ])('follows the answer "%s" for a lapsed draft', async (answer, expectedHeadline) => {
    await openQuote('Draft', LAPSED_CONTENT);

    await pressButton('Mark sent');
    await pressButton(answer);

    expect(screen.getByTestId('quote-headline')).toHaveTextContent(expectedHeadline);
  });

  it('shows a toast and stays a draft when the write fails', async () => {
    const { databaseFile, haptics } = await openQuote();
    databaseFile.failsOnWrite = true;

    await pressButton('Mark sent');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(getHeadline().getByText('Draft')).toBeOnTheScreen();
    expect(haptics.playedKinds).toEqual([]);
  });
});

describe('a response', () => {
  it.each([
    ['Mark accepted', 'Accepted on Mar 18'],
    ['Mark declined', 'Declined on Mar 18'],
  ])('is recorded by %s', async (label, expectedLine) => {
    await openQuote('Sent');

    await pressButton(label);

    expect(getHeadline().getByText(expectedLine)).toBeOnTheScreen();
  });

  it.each([
    ['Accept anyway', 'Accepted'],
    ['Cancel', 'Expired'],
  ])('to an expired quote follows the answer "%s" to the warning', async (answer, expectedStatus) => {
    await openQuote('Sent', LAPSED_CONTENT);

    await pressButton('Mark accepted');
    expect(screen.getByText('This quote has lapsed')).toBeOnTheScreen();
    await pressButton(answer);

    expect(getHeadline().getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('adds only the optional items that were taken to the total', async () => {
    await openQuote('Sent', buildContentWithOptions());

    await pressButton('Mark accepted');
    await pressControl('checkbox', 'Lighting, $50.00');
    await pressButton('Accept · $150.00 USD');

    expect(screen.getByTestId('quote-headline')).toHaveTextContent(/\$150\.00USDAccepted/);
  });

  it('refuses an optional item that takes the subtotal past its limit', async () => {
    const largeLine = { quantity: 60_000, unitPriceMinor: 10 ** 10 };
    const lineItems = [buildLineItem(largeLine), buildLineItem({ ...largeLine, optional: true })];
    await openQuote('Sent', { lineItems });

    await pressButton('Mark accepted');
    await pressControl('checkbox', /^Labor/);

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 10 trillion/);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

describe('Revert', () => {
  it.each([
    ['Revert to draft', 'Draft'],
    ['Cancel', 'Accepted'],
  ])('follows the answer "%s"', async (answer, expectedStatus) => {
    await openQuote('Accepted');

    await pressButton('Revert');
    await pressButton(answer);

    expect(getHeadline().getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('is offered for a declined quote as Revise quote', async () => {
    await openQuote('Declined');

    await pressButton('Revise quote');
    await pressButton('Revert to draft');

    expect(getActivity()[0]).toBe('Reverted to draft');
  });

  it('clears a signature and a selection after saying so', async () => {
    await openSeededQuote(async (repositories) => {
      const quoteId = await seedClientQuote(repositories, 'Sent', buildContentWithOptions());
      await repositories.quotes.acceptWithSignature(quoteId, {
        signerName: 'Elena Marsh',
        pathData: 'M10 20L300 40',
        selectedLineItemIds: ['lighting'],
      });
    });

    await pressButton('Revert');
    expect(
      screen.getByText(/^This clears the client’s signature and the choice of optional items\./),
    ).toBeOnTheScreen();
    await pressButton('Revert to draft');

    expect(getHeadline().getByText('$100.00')).toBeOnTheScreen();
    expect(getDocumentHtml()).not.toContain('M10 20L300 40');
  });
});

describe('Duplicate', () => {
  it.each(['Duplicate', 'Quote again'])('opens a new draft through "%s"', async (label) => {
    await openQuote('Declined');

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'Q-2027-0002' })).toBeOnTheScreen();
    expect(getActivity()).toEqual(['Duplicated from Q-2027-0001']);
  });

  it('creates one draft on a double tap', async () => {
    await openQuote();
    const tile = screen.getByRole('button', { name: 'Duplicate' });

    fireEvent.press(tile);
    fireEvent.press(tile);
    await flushUpdates();
    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: /^Q-2027-/ })).toHaveLength(2);
  });
});

describe('Delete', () => {
  async function answerDeletePrompt(answer) {
    await pressButton('Quote menu');
    await pressButton('Delete');
    await pressButton(answer);
  }

  it('removes the quote and returns to the list', async () => {
    await openQuote();

    await answerDeletePrompt('Delete');

    expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
  });

  it('keeps the quote when cancelled', async () => {
    await openQuote();

    await answerDeletePrompt('Cancel');

    expect(getActivity()).toEqual(['Quote created']);
  });

  it('stays on the quote when the write fails', async () => {
    const { databaseFile } = await openQuote();
    databaseFile.failsOnWrite = true;

    await answerDeletePrompt('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t delete/);
    expect(screen.getByRole('heading', { name: 'Q-2027-0001' })).toBeOnTheScreen();
  });
});
