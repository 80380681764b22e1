import { fireEvent, screen } from '@testing-library/react-native';

import { buildContentWithOptions, getActivity, getHeadline, seedClientQuote } from './quoteFixtures';
import { renderApp } from '../../renderApp';
import { seedQuote } from '../../seeds';
import {
  fillField,
  findField,
  flushUpdates,
  openTab,
  pressButton,
  pressRadio,
  pressControl,
  resizeWindow,
} from '../../userActions';

async function seedThreeQuotes(repositories) {
  await seedClientQuote(repositories, 'Draft', { title: 'Oak shelving' }, { company: 'École Moreau' });
  await seedClientQuote(repositories, 'Sent', { title: 'Reception refit' });
  await seedClientQuote(repositories, 'Accepted', { title: 'Counter' }, { company: 'Linden Café' });
}

async function openList(seed = seedThreeQuotes) {
  const services = await renderApp(seed);
  await openTab('Quotes');
  return services;
}

/** FlashList recycles its cells, so the order in the tree is not the order on screen. */
function getListedNumbers() {
  return screen
    .queryAllByRole('button', { name: /^Q-2027-\d+, / })
    .map((row) => row.props.accessibilityLabel.slice(0, 11))
    .sort();
}

describe('the list', () => {
  it('offers one New quote control while there are no quotes', async () => {
    await openList(async () => {});

    expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'New quote' })).toHaveLength(1);
  });

  it('shows the newest quote first, with its client, total, currency, status and validity', async () => {
    await openList();

    expect(screen.getAllByRole('button', { name: /^Q-2027-/ })[0]).toHaveAccessibleName(
      'Q-2027-0003, Linden Café, Counter, $100.00 USD, Accepted, Valid until Apr 17',
    );
  });

  it('filters by status', async () => {
    await openList();

    await pressRadio('Sent');

    expect(getListedNumbers()).toEqual(['Q-2027-0002']);
  });

  it.each([
    ['number', '0003', 'Q-2027-0003'],
    ['title', 'refit', 'Q-2027-0002'],
    ['client', 'ecole', 'Q-2027-0001'],
  ])('searches by %s', async (_field, searchText, expectedNumber) => {
    await openList();

    await fillField('Search quotes', searchText);

    expect(getListedNumbers()).toEqual([expectedNumber]);
  });

  it('keeps the search field mounted when nothing matches', async () => {
    await openList();
    const searchField = await findField('Search quotes');

    await fillField('Search quotes', 'greenhouse');

    expect(screen.getByText('No matching quotes')).toBeOnTheScreen();
    expect(searchField).toBeOnTheScreen();
  });

  it('clears the search and the status from the no-matches state', async () => {
    await openList();
    await pressRadio('Declined');
    await fillField('Search quotes', 'greenhouse');

    await pressButton('Show all quotes');

    expect(getListedNumbers()).toHaveLength(3);
    expect(await findField('Search quotes')).toHaveDisplayValue('');
  });

  async function openLongList() {
    await openList(async (repositories) => {
      for (let index = 0; index < 35; index += 1) await seedQuote(repositories);
    });
    return screen.getByRole('button', { name: /^Q-2027-0035/ });
  }

  async function scrollToEnd(row) {
    for (const y of [1000, 1250]) {
      fireEvent.scroll(row, {
        nativeEvent: {
          contentOffset: { x: 0, y },
          contentSize: { width: 390, height: 2100 },
          layoutMeasurement: { width: 390, height: 844 },
        },
      });
      await flushUpdates();
    }
  }

  it('loads the next page at the end of the list', async () => {
    const row = await openLongList();
    expect(getListedNumbers()).not.toContain('Q-2027-0001');

    await scrollToEnd(row);

    expect(getListedNumbers()).toContain('Q-2027-0001');
  });

  it('loads no page while another screen covers the list', async () => {
    const row = await openLongList();
    await pressButton('New quote');

    await scrollToEnd(row);

    expect(screen.queryByLabelText(/^Q-2027-0001/, { includeHiddenElements: true })).toBeNull();
  });

  it('expires a lapsed quote when it regains focus', async () => {
    const { clock } = await openList();
    await openTab('Settings');
    clock.setNow(new Date(2027, 3, 18, 8));

    await openTab('Quotes');
    await pressButton(/^Q-2027-0002.*Expired/);

    expect(getActivity()[0]).toBe('Expired without an answer');
  });

  it('loads again after a failed read', async () => {
    const { databaseFile } = await renderApp(seedThreeQuotes);
    databaseFile.shouldFailStatement = (sql) => sql.startsWith('select');
    await openTab('Quotes');
    databaseFile.shouldFailStatement = () => false;

    await pressButton('Try again');

    expect(getListedNumbers()).toHaveLength(3);
  });

  it('exports only the filtered quotes as CSV', async () => {
    const { files, sharing } = await openList();
    const writeExport = jest.spyOn(files, 'writeExport');
    await pressRadio('Accepted');

    await pressButton('Quote list menu');
    await pressButton('Export as CSV');

    expect(writeExport.mock.calls[0][1].match(/Q-2027-\d+/g)).toEqual(['Q-2027-0003']);
    expect(sharing.requests[0].uri).toMatch(/\/quotefold-quotes-2027-03-18\.csv$/);
  });
});

describe('a Dashboard filter', () => {
  const SENT_FIGURE = /^Sent, \d/;

  it('replaces the search and the status', async () => {
    await openList();
    await pressRadio('Draft');
    await fillField('Search quotes', 'oak');
    await openTab('Dashboard');

    await pressButton(SENT_FIGURE);

    expect(screen.getByText('Sent in March')).toBeOnTheScreen();
    expect(getListedNumbers()).toEqual(['Q-2027-0002', 'Q-2027-0003']);
    expect(await findField('Search quotes')).toHaveDisplayValue('');
  });

  it('stays removed after a visit to another tab', async () => {
    await renderApp(seedThreeQuotes);
    await pressButton(SENT_FIGURE);

    await pressButton('Remove filter');
    await openTab('Settings');
    await openTab('Quotes');

    expect(getListedNumbers()).toHaveLength(3);
  });
});

describe('the wide layout', () => {
  async function openWideList(seed = seedThreeQuotes) {
    await openList(seed);
    await resizeWindow(1180, 820);
  }

  async function deleteSelectedQuote() {
    await pressButton('Quote menu');
    await pressButton('Delete');
    await pressButton('Delete');
  }

  it('shows the newest quote beside the list', async () => {
    await openWideList();

    expect(screen.getByRole('heading', { name: 'Q-2027-0003' })).toBeOnTheScreen();
    expect(getListedNumbers()).toHaveLength(3);
  });

  it('keeps the selection across a rotation', async () => {
    await openWideList();
    await pressButton(/^Q-2027-0001/);

    await resizeWindow(820, 1180);
    await resizeWindow(1180, 820);

    expect(screen.getByRole('heading', { name: 'Q-2027-0001' })).toBeOnTheScreen();
  });

  it('keeps a choice of optional items across a rotation', async () => {
    await openWideList((repositories) => seedClientQuote(repositories, 'Sent', buildContentWithOptions()));
    await pressButton('Mark accepted');
    await pressControl('checkbox', /^Lighting/);

    await resizeWindow(820, 1180);

    expect(screen.getByRole('checkbox', { name: /^Lighting/ })).toBeChecked();
  });

  it('selects the first quote behind a Dashboard figure', async () => {
    await openWideList(async (repositories) => {
      await seedClientQuote(repositories, 'Sent', { validityDays: 3 });
      await seedQuote(repositories);
    });
    await openTab('Dashboard');

    await pressButton('1 expiring soon');

    expect(screen.getByRole('heading', { name: 'Q-2027-0001' })).toBeOnTheScreen();
  });

  it('is not used on a phone in landscape', async () => {
    await openList();

    await resizeWindow(932, 430);

    expect(screen.queryByRole('heading', { name: 'Q-2027-0003' })).toBeNull();
  });

  it('keeps showing a quote whose new status the filter excludes', async () => {
    await openWideList();
    await pressRadio('Sent');
    await pressButton(/^Q-2027-0002/);

    await pressButton('Mark declined');

    expect(getHeadline().getByText('Declined')).toBeOnTheScreen();
  });

  it('selects a duplicate', async () => {
    await openWideList();

    await pressButton('Duplicate');

    expect(screen.getByRole('heading', { name: 'Q-2027-0004' })).toBeOnTheScreen();
  });

  it('selects another quote after a deletion', async () => {
    await openWideList();

    await deleteSelectedQuote();

    expect(screen.getByRole('heading', { name: 'Q-2027-0002' })).toBeOnTheScreen();
  });

  it('shows only the empty state after the last quote is deleted', async () => {
    await openWideList((repositories) => seedClientQuote(repositories));

    await deleteSelectedQuote();

    expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
    expect(screen.queryByText('No quote selected')).toBeNull();
  });
});
