import { fireEvent, screen } from '@testing-library/react-native';

import { buildClientInput } from '../../builders';
import { renderApp } from '../../renderApp';
import { seedQuote } from '../../seeds';
import {
  fillField,
  findField,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  pressRadio,
  resizeWindow,
} from '../../userActions';

async function seedClients(repositories) {
  const { clients } = repositories;
  const createClient = (fields) => clients.createClient(buildClientInput(fields));
  await createClient({ company: 'École Moreau', contactName: 'Luc Petit' });
  const harbor = await createClient({ company: 'Harbor Studio', email: 'elena@quay.example' });
  const linden = await createClient({ company: 'Linden Café' });
  const foundry = await createClient({ company: 'Old Foundry' });
  await seedQuote(repositories, { clientId: harbor.id });
  await clients.setFavorite(linden.id, true);
  await clients.setArchived(foundry.id, true);
}

async function openClients(seed = seedClients) {
  const services = await renderApp(seed);
  await openTab('Clients');
  return services;
}

/** The list recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function listClientNames() {
  return screen
    .queryAllByRole('checkbox')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((star) => star.props.accessibilityLabel.replace('Favorite ', ''));
}

it('creates the first client from the empty state', async () => {
  await openClients(null);
  expect(screen.getByText('No clients yet')).toBeOnTheScreen();

  await pressButton('New client');
  await fillField('Contact name', 'Maya Okafor');
  await pressButton('Save');

  expect(listClientNames()).toEqual(['Maya Okafor']);
});

it('pins favorites and leaves out archived clients', async () => {
  await openClients();

  expect(listClientNames()).toEqual(['Linden Café', 'École Moreau', 'Harbor Studio']);
});

it('moves a starred client to the favorites', async () => {
  await openClients();

  await pressControl('checkbox', 'Favorite Harbor Studio');

  expect(listClientNames()).toEqual(['Harbor Studio', 'Linden Café', 'École Moreau']);
  expect(screen.getByRole('checkbox', { name: 'Favorite Harbor Studio' })).toBeChecked();
});

it('plays a haptic when a star is pressed', async () => {
  const { haptics } = await openClients();

  await pressControl('checkbox', 'Favorite Harbor Studio');

  expect(haptics.playedKinds).toEqual(['selection']);
});

it.each([
  ['Favorites', ['Linden Café']],
  ['Has open quotes', ['Harbor Studio']],
  ['Archived', ['Old Foundry']],
])('filters by %s', async (filterLabel, expectedNames) => {
  await openClients();

  await pressRadio(filterLabel);

  expect(listClientNames()).toEqual(expectedNames);
});

it.each([
  ['ecole', 'École Moreau'],
  ['PETIT', 'École Moreau'],
  ['quay', 'Harbor Studio'],
])('finds a client by %s', async (searchText, expectedName) => {
  await openClients();

  await fillField('Search clients', searchText);

  expect(listClientNames()).toEqual([expectedName]);
});

it('keeps the search field mounted when nothing matches', async () => {
  await openClients();
  const searchField = await findField('Search clients');

  await fillField('Search clients', '%');

  expect(screen.getByText('No matching clients')).toBeOnTheScreen();
  expect((await findField('Search clients')) === searchField).toBe(true);
  expect(searchField).toHaveDisplayValue('%');
});

it('loads the next page at the end of the list', async () => {
  await openClients(({ clients }) =>
    clients.importClients(
      Array.from({ length: 35 }, (_, index) => buildClientInput({ company: `Client ${index + 11}` })),
    ),
  );
  expect(screen.queryByText('Client 45')).toBeNull();

  for (const y of [1000, 1250]) {
    fireEvent.scroll(screen.getAllByRole('checkbox')[0], {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 2100 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await flushUpdates();
  }

  expect(await screen.findByText('Client 45')).toBeOnTheScreen();
});

it('exports the clients through the share sheet', async () => {
  const { files, sharing } = await openClients(({ clients }) => clients.createClient(buildClientInput()));

  await pressButton('Import or export clients');
  await pressButton('Export clients as CSV');

  expect(sharing.requests[0].uri).toBe('file:///cache/exports/quotefold-clients-2027-03-18.csv');
  expect(files.exports.get(sharing.requests[0].uri)).toBe(
    '\ufeffCompany,Contact name,Email,Phone,Address,Tax ID,Notes\r\nHarbor Studio,,,,,,\r\n',
  );
});

it('shows the detail beside the list on a tablet', async () => {
  await openClients();
  await resizeWindow(1180, 820);

  await pressButton(/^Harbor Studio/);

  expect(screen.getByRole('heading', { name: 'Harbor Studio' })).toBeOnTheScreen();
  expect(await findField('Search clients')).toBeOnTheScreen();
});

it('keeps the selection on rotation', async () => {
  await openClients();
  await resizeWindow(1180, 820);
  await pressButton(/^Harbor Studio/);

  await resizeWindow(820, 1180);
  await resizeWindow(1180, 820);

  expect(screen.getByRole('heading', { name: 'Harbor Studio' })).toBeOnTheScreen();
});

it('selects the first client when a tablet has no selection', async () => {
  await openClients();

  await resizeWindow(1180, 820);

  expect(screen.getByRole('heading', { name: 'Linden Café' })).toBeOnTheScreen();
});

it('clears the detail pane when its client is deleted', async () => {
  await openClients();
  await resizeWindow(1180, 820);
  await pressButton('Linden Café');

  await pressButton('Delete client');
  await pressButton('Delete');

  expect(screen.getByText('Select a client')).toBeOnTheScreen();
});
