import { screen } from '@testing-library/react-native';

import { buildClientInput } from '../../builders';
import { renderApp } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { fillField, findField, openTab, pressButton, pressRadio } from '../../userActions';

const HARBOR = buildClientInput({
  email: 'elena+jobs@harbor.example',
  phone: '+1 (555) 010-2137',
  address: '4 Quay Street',
  taxId: 'GB123',
  notes: 'Visits before 10.',
});

function seedClient({ clients }) {
  return clients.createClient(HARBOR);
}

async function seedClientWithQuotes(repositories) {
  const { id: clientId } = await seedClient(repositories);
  await seedQuote(repositories, { clientId, title: 'Pinboard wall' });
  await seedQuote(repositories, { clientId, title: 'Meeting table' });
  await repositories.quotes.markSent(await seedQuote(repositories, { clientId, title: 'Reception refit' }));
  await seedQuote(repositories, { title: 'Unrelated job' });
}

async function openClient(seed = seedClient) {
  const services = await renderApp(seed);
  await openTab('Clients');
  await pressButton(/^Harbor Studio/);
  return services;
}

function listQuoteTitles() {
  return screen
    .queryAllByRole('button', { name: /^Q-2027/ })
    .map((row) => row.props.accessibilityLabel.split(', ')[1]);
}

describe('details', () => {
  it('shows the address, tax ID and private notes', async () => {
    await openClient();

    expect(screen.getByText('4 Quay Street')).toBeOnTheScreen();
    expect(screen.getByText('GB123')).toBeOnTheScreen();
    expect(screen.getByText('Visits before 10.')).toBeOnTheScreen();
  });

  it.each([
    [/^Call/, 'tel:+15550102137'],
    [/^Email/, 'mailto:elena%2Bjobs@harbor.example'],
  ])('opens the link of %s', async (buttonName, expectedUrl) => {
    const { links } = await openClient();

    await pressButton(buttonName);

    expect(links.openedUrls).toEqual([expectedUrl]);
  });

  it('offers the editor to a client without phone or email', async () => {
    await openClient(({ clients }) => clients.createClient(buildClientInput()));

    await pressButton('Add phone or email');

    expect(await findField('Company')).toHaveDisplayValue('Harbor Studio');
  });

  it('says when no app can make a call', async () => {
    const { links } = await openClient();
    links.failsOnOpenUrl = true;

    await pressButton(/^Call/);

    expect(screen.getByText('No app on this device can make a call.')).toBeOnTheScreen();
  });
});

describe('quote history', () => {
  it('lists the quotes of this client, newest first', async () => {
    await openClient(seedClientWithQuotes);

    expect(listQuoteTitles()).toEqual(['Reception refit', 'Meeting table', 'Pinboard wall']);
  });

  it('filters by the pressed count', async () => {
    await openClient(seedClientWithQuotes);

    await pressRadio('2 Draft');

    expect(listQuoteTitles()).toEqual(['Meeting table', 'Pinboard wall']);
  });

  it('removes the filter when its count is pressed again', async () => {
    await openClient(seedClientWithQuotes);
    await pressRadio('1 Sent');

    await pressRadio('1 Sent');

    expect(listQuoteTitles()).toHaveLength(3);
  });

  it('adds a quote that was started for this client', async () => {
    await openClient();

    await pressButton('New quote for this client');
    await pressButton('Save draft');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: '1 Draft' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shows the saved change', async () => {
    await openClient();

    await pressButton('Edit');
    await fillField('Company', 'Harbor Works');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Harbor Works' })).toBeOnTheScreen();
  });

  it.each([
    ['Company', ' ', 'Enter a company or a contact name.'],
    ['Email', 'elena@', 'Enter an email address such as name@example.com.'],
  ])('refuses %s %j beside the field', async (label, text, expectedMessage) => {
    await openClient();

    await pressButton('Edit');
    await fillField(label, text);
    await pressButton('Save');

    expect((await findField(label)).props.accessibilityHint).toBe(expectedMessage);
  });

  it('clears the missing name error when a contact name is typed', async () => {
    await openClient();
    await pressButton('Edit');
    await fillField('Company', '');
    await pressButton('Save');

    await fillField('Contact name', 'Elena Marsh');

    expect(screen.queryByText('Enter a company or a contact name.')).toBeNull();
  });

  it('keeps the input when the save fails', async () => {
    const { databaseFile } = await openClient();
    await pressButton('Edit');
    await fillField('Company', 'Harbor Works');
    databaseFile.failsOnWrite = true;

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(await findField('Company')).toHaveDisplayValue('Harbor Works');
  });

  it('asks before discarding changes', async () => {
    await openClient();
    await pressButton('Edit');
    await fillField('Company', 'Harbor Works');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Harbor Studio' })).toBeOnTheScreen();
  });
});

describe('deleting and archiving', () => {
  it('deletes a client without quotes after confirmation', async () => {
    await openClient();

    await pressButton('Delete client');
    await pressButton('Delete');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });

  it('keeps the client when the deletion is cancelled', async () => {
    await openClient();

    await pressButton('Delete client');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Harbor Studio' })).toBeOnTheScreen();
  });

  it('replaces Delete with Archive for a client with quotes', async () => {
    await openClient(seedClientWithQuotes);

    expect(screen.queryByRole('button', { name: 'Delete client' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Archive client' })).toBeOnTheScreen();
  });

  it('removes an archived client from the default list', async () => {
    await openClient(seedClientWithQuotes);

    await pressButton('Archive client');
    await pressButton('Archive');
    await pressButton('Back');

    expect(screen.getByText('Every client is archived')).toBeOnTheScreen();
  });

  it('restores an archived client', async () => {
    await openClient(seedClientWithQuotes);
    await pressButton('Archive client');
    await pressButton('Archive');

    await pressButton('Restore client');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Harbor Studio, 3 open quotes' })).toBeOnTheScreen();
  });
});
