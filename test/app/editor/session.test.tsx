import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addCustomItem,
  getLineLabels,
  getLineNames,
  openNewQuote,
  openSavedQuote,
  readStoredData,
  saveAndReadQuote,
  seedLibrary,
} from './editorActions';
import { buildClientInput, buildQuote } from '../../builders';
import { launchApp, renderApp, restartApp, withRepositories } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { mockSystemBack } from '../../systemBack';
import { fillField, findField, flushUpdates, openTab, pressButton, resizeWindow } from '../../userActions';

const OFFER_TITLE = 'Continue your unsaved quote?';

/** Kills the app, runs `operation` on its database, and launches it again. */
async function restartAfter(services, operation) {
  screen.unmount();
  await withRepositories(services, operation);
  await launchApp(services);
}

describe('saving', () => {
  it('replaces the editor of a new quote with its detail', async () => {
    await openNewQuote();
    await pressButton('Save draft');
    expect(screen.getByRole('heading', { name: 'Q-2027-0001' })).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Quotes' })).toBeOnTheScreen();
  });

  it('opens the share sheet after a client chip, a service chip and Save & share', async () => {
    const { sharing } = await openNewQuote(seedLibrary);
    await pressButton('Harbor Studio');
    await pressButton('Add Site survey');
    await pressButton('Save & share');

    expect(sharing.requests).toMatchObject([{ uri: expect.stringMatching(/Q-2027-0001\.pdf$/) }]);
  });

  it('shares an edited quote from the detail that opened the editor', async () => {
    const { sharing } = await openSavedQuote();
    await addCustomItem('Skirting', '20');
    await pressButton('Save & share');
    expect(sharing.requests).toHaveLength(1);

    await pressButton('Close');
    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Quotes' })).toBeOnTheScreen();
  });

  it('creates one quote when both save buttons are tapped twice', async () => {
    const services = await openNewQuote();
    const buttons = screen.getAllByRole('button', { name: /^Save/ });
    [...buttons, ...buttons].forEach((button) => fireEvent.press(button));
    await flushUpdates();

    expect(await readStoredData(services)).toMatchObject({ quotes: [{ number: 'Q-2027-0001' }], nextSeq: 2 });
  });

  it('keeps everything after a failed write, and saves on a retry', async () => {
    const services = await openNewQuote();
    await addCustomItem('Skirting', '20');
    services.databaseFile.failsOnWrite = true;
    await pressButton('Save draft');
    expect(screen.getByRole('alert', { name: /^Couldn’t save/ })).toBeOnTheScreen();

    services.databaseFile.failsOnWrite = false;
    expect(await saveAndReadQuote(services)).toMatchObject({
      number: 'Q-2027-0001',
      lineItems: [{ name: 'Skirting' }],
    });
  });
});

describe('leaving', () => {
  it('stays with its input on Keep editing', async () => {
    await openNewQuote();
    await fillField('Title', 'Kitchen');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await findField('Title')).toHaveDisplayValue('Kitchen');
  });

  it('asks before the system back button discards changes', async () => {
    const pressSystemBack = mockSystemBack();
    await openNewQuote();
    await fillField('Title', 'Kitchen');

    await pressSystemBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('stores nothing and uses no number on Discard', async () => {
    const services = await openNewQuote();
    await fillField('Title', 'Kitchen');
    await pressButton('Back');
    await pressButton('Discard');

    expect(await readStoredData(services)).toEqual({ quotes: [], nextSeq: 1, editorDraft: null });
  });
});

describe('preview', () => {
  it('shows unsaved content under the next number', async () => {
    await openNewQuote();
    await addCustomItem('Skirting', '20');
    await pressButton('Preview');

    expect(screen.getByLabelText('Zoomable document').props.html).toMatch(/Q-2027-0001[^]*Skirting/);
  });
});

describe('tablet', () => {
  it('keeps input across rotation, and updates the live document after a pause', async () => {
    await openNewQuote();
    await fillField('Title', 'Kitchen');
    await resizeWindow(1180, 820);
    await flushUpdates();
    await fillField('Title', 'Pantry');
    expect(screen.getByLabelText('Live document').props.html).toContain('Kitchen');

    await act(() => jest.advanceTimersByTimeAsync(300));
    await flushUpdates();
    expect(screen.getByLabelText('Live document').props.html).toContain('Pantry');
  });

  async function editFromSplitView() {
    await resizeWindow(1180, 820);
    const services = await renderApp((repositories) => seedQuote(repositories));
    await openTab('Quotes');
    await pressButton('Edit');
    await addCustomItem('Skirting', '20');
    return services;
  }

  it('returns to the split view after Save draft', async () => {
    await editFromSplitView();
    await pressButton('Save draft');

    expect(screen.getByRole('button', { name: /^Q-2027-0001.*\$120\.00/ })).toBeOnTheScreen();
  });

  it('shares once after Save & share from the split view', async () => {
    const { sharing } = await editFromSplitView();
    await pressButton('Save & share');

    expect(sharing.requests).toHaveLength(1);
  });
});

describe('after the app is killed', () => {
  async function killWithTitle() {
    const services = await openNewQuote();
    await fillField('Title', 'Kitchen');
    await restartApp(services);
    return services;
  }

  it('restores what was typed in an open line sheet, also beside an invalid field', async () => {
    const services = await openNewQuote();
    await pressButton('Custom item');
    await fillField('Quantity', 'abc');
    await fillField('Name', 'Skirting');
    await fillField('Unit price', '19.9');
    await restartApp(services);
    await pressButton('Continue editing');

    expect(getLineLabels()).toEqual(['Skirting, 1 × $19.90, $19.90']);
  });

  it('does not restore the start of an ambiguous price', async () => {
    const services = await openNewQuote();
    await pressButton('Custom item');
    await fillField('Name', 'Skirting');
    await fillField('Unit price', '1,25');
    await fillField('Unit price', '1,250');
    await restartApp(services);
    await pressButton('Continue editing');

    expect(getLineLabels()).toEqual(['Skirting, 1 × $0.00, $0.00']);
  });

  it('names the client of the offered draft', async () => {
    const services = await openNewQuote(seedLibrary);
    await pressButton('Harbor Studio');
    await restartApp(services);

    expect(await screen.findByText(/^You were writing a quote for Harbor Studio/)).toBeOnTheScreen();
  });

  it('restores what was typed in the open notes sheet of a saved quote', async () => {
    const services = await openSavedQuote();
    await pressButton(/^Notes and terms/);
    await fillField('Notes', 'Two days.');
    await restartApp(services);
    await pressButton('Continue editing');

    expect(await saveAndReadQuote(services)).toMatchObject({ number: 'Q-2027-0001', notes: 'Two days.' });
  });

  it('removes the draft on Discard it, having used no number', async () => {
    const services = await killWithTitle();
    await pressButton('Discard it');

    expect(await readStoredData(services)).toEqual({ quotes: [], nextSeq: 1, editorDraft: null });
  });

  it('offers a dismissed draft again before another editor replaces it', async () => {
    await killWithTitle();
    await pressButton('Not now');
    await openTab('Quotes');
    await pressButton('New quote');
    await pressButton('Continue editing');

    expect(await findField('Title')).toHaveDisplayValue('Kitchen');
  });

  it('keeps the draft when that second offer is cancelled', async () => {
    const services = await killWithTitle();
    await pressButton('Not now');
    await openTab('Quotes');
    await pressButton('New quote');
    await pressButton('Cancel');
    expect(screen.getByRole('tab', { name: 'Quotes' })).toBeOnTheScreen();

    expect((await readStoredData(services)).editorDraft.content.title).toBe('Kitchen');
  });

  it('asks before leaving a resumed draft', async () => {
    await killWithTitle();
    await pressButton('Continue editing');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('offers nothing when the changes were taken back', async () => {
    const services = await openNewQuote();
    await fillField('Title', 'Kitchen');
    await fillField('Title', '');
    await restartApp(services);
    await flushUpdates();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('persists no draft for input that surrounds a save', async () => {
    const services = await openNewQuote();
    const titleField = await findField('Title');
    fireEvent.changeText(titleField, 'Kit');
    fireEvent.changeText(titleField, 'Kitchen');
    fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));
    await flushUpdates();

    expect(await readStoredData(services)).toMatchObject({
      quotes: [{ title: 'Kitchen' }],
      editorDraft: null,
    });
  });

  it('clears a client that was deleted meanwhile', async () => {
    const services = await openNewQuote(seedLibrary);
    await pressButton('Harbor Studio');
    await restartAfter(services, async ({ clients }) =>
      clients.deleteClient((await clients.listAllClients())[0].id),
    );
    await pressButton('Continue editing');

    expect((await saveAndReadQuote(services)).clientId).toBeNull();
  });

  it('continues as a new quote when the quote was sent meanwhile', async () => {
    const services = await openSavedQuote({}, ({ clients }) => clients.createClient(buildClientInput()));
    await pressButton('Harbor Studio');
    await pressButton('Save draft');
    await pressButton('Edit');
    await addCustomItem('Skirting', '20');
    await restartAfter(services, async ({ quotes, editorDrafts }) =>
      quotes.markSent((await editorDrafts.getEditorDraft()).quoteId),
    );
    await pressButton('Continue editing');
    expect(screen.getByText(/^Q-2027-0001 was sent in the meantime/)).toBeOnTheScreen();
    expect(getLineNames()).toEqual(['Labor', 'Skirting']);
    await pressButton('Save draft');

    const { quotes, editorDraft } = await readStoredData(services);
    expect(quotes.map(({ status, lineItems }) => [status, lineItems.length])).toEqual([
      ['Draft', 2],
      ['Sent', 1],
    ]);
    expect(editorDraft).toBeNull();
  });

  it('continues as a new quote when a restore removed the quote', async () => {
    const services = await renderApp(({ editorDrafts }) =>
      editorDrafts.saveEditorDraft({
        quoteId: 'removed',
        isNew: false,
        content: buildQuote(),
        priceAdjustments: [],
      }),
    );
    await pressButton('Continue editing');
    expect(screen.getByText(/^The original quote was deleted/)).toBeOnTheScreen();

    expect((await saveAndReadQuote(services)).lineItems).toMatchObject([{ name: 'Labor' }]);
  });

  it('offers nothing when the quote was deleted meanwhile', async () => {
    const services = await openSavedQuote();
    await addCustomItem('Skirting', '20');
    await restartAfter(services, async ({ quotes, editorDrafts }) =>
      quotes.deleteQuote((await editorDrafts.getEditorDraft()).quoteId),
    );
    await flushUpdates();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

it('warns while unsaved work cannot be persisted', async () => {
  const { databaseFile } = await openNewQuote();
  databaseFile.failsOnWrite = true;
  await fillField('Title', 'Kitchen');
  expect(screen.getByText(/aren’t being kept as you type/)).toBeOnTheScreen();

  databaseFile.failsOnWrite = false;
  await fillField('Title', 'Kitchens');
  expect(screen.queryByText(/aren’t being kept as you type/)).toBeNull();
});
