import { screen } from '@testing-library/react-native';

import { buildClientInput } from '../../builders';
import { createServices, launchApp, renderApp } from '../../renderApp';
import { mockSystemBack } from '../../systemBack';
import { openTab, pressButton, pressControl, pressRadio } from '../../userActions';

const CLIENT_CSV = `Company,Contact name,Email
Birch & Vine,Nora Quinn,nora@birchvine.example
harbor studio,,
,,office@unnamed.example
,Theo Laurent,theo at laurent
Birch & Vine,Nora Quinn,NORA@birchvine.example`;

const AMBIGUOUS_CSV = 'Name;Price\nStaircase;1,250\nDelivery;80';

const seedClient = ({ clients }) => clients.createClient(buildClientInput());

async function openImport(recordType, seed = undefined) {
  const services = await renderApp(seed);
  await openTab(recordType === 'clients' ? 'Clients' : 'Library');
  await pressButton(`Import or export ${recordType}`);
  await pressButton(`Import ${recordType} from CSV`);
  return services;
}

async function chooseFile({ files }, content, sizeBytes = undefined) {
  files.setNextPickedFile('export.csv', content, sizeBytes);
  await pressButton(/^(Choose (another )?file|Change)$/);
}

async function openPreview(recordType, content, seed = undefined) {
  const services = await openImport(recordType, seed);
  await chooseFile(services, content);
  return services;
}

it.each([
  ['Clients', 'Bring in your clients'],
  ['Library', 'Bring in your price list'],
])('is offered in the empty state of %s', async (tabName, expectedHeading) => {
  await renderApp();
  await openTab(tabName);

  await pressButton('Import from CSV');

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

describe('preview', () => {
  it('counts new, already present and skipped rows', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      '2 New',
      '2 Already here',
      '1 Skipped',
    ]);
  });

  it('gives the row number and reason of a skipped row', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    await pressRadio('1 Skipped');

    expect(screen.getByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText('There is no company or contact name.')).toBeOnTheScreen();
  });

  it('names the earlier row that a row repeats', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    await pressRadio('2 Already here');

    expect(screen.getByText('Same as row 2.')).toBeOnTheScreen();
  });

  it('lists only the rows with warnings on request', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    await pressButton('Review');

    expect(screen.getByText(/^Row \d/)).toHaveTextContent('Row 5');
    expect(screen.getByText(/“theo at laurent” is not an email address/)).toBeOnTheScreen();
  });

  it('stores nothing before the import is confirmed', async () => {
    await openPreview('clients', CLIENT_CSV);

    await pressButton('Back');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });

  it('stays when the file picker is cancelled', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    await pressButton('Change');

    expect(screen.getByRole('button', { name: 'Import 2 clients' })).toBeEnabled();
  });
});

describe('import', () => {
  it('reports the result', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    await pressButton('Import 2 clients');

    expect(await screen.findByText('2 clients imported')).toBeOnTheScreen();
    expect(screen.getByText('2 rows were already here. 1 row was skipped.')).toBeOnTheScreen();
  });

  it('lists the new clients', async () => {
    await openPreview('clients', CLIENT_CSV, seedClient);

    await pressButton('Import 2 clients');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Birch & Vine, Nora Quinn' })).toBeOnTheScreen();
  });

  it('adds nothing from the same file a second time', async () => {
    const services = await openPreview('clients', CLIENT_CSV);
    await pressButton('Import 3 clients');
    await pressButton('Done');
    await pressButton('Import or export clients');
    await pressButton('Import clients from CSV');

    await chooseFile(services, CLIENT_CSV);

    expect(screen.getByRole('radio', { name: '4 Already here' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  });

  it('creates missing categories', async () => {
    await openPreview('services', 'Name,Price,Category\nOil finish,28,Finishes');

    await pressButton('Import 1 service');
    await pressButton('Done');
    await pressRadio('Categories');

    expect(screen.getByRole('button', { name: 'Finishes, 1 service' })).toBeOnTheScreen();
  });

  it('adds nothing when a later batch fails', async () => {
    const rows = Array.from({ length: 150 }, (_, index) => `Company ${index},`);
    const { databaseFile } = await openPreview('clients', ['Company,Email', ...rows].join('\n'));
    let insertCount = 0;
    databaseFile.shouldFailStatement = (sql) =>
      sql.startsWith('INSERT INTO "clients"') && ++insertCount === 2;

    await pressButton('Import 150 clients');

    expect(await screen.findByText(/^The import failed, and nothing was added\./)).toBeOnTheScreen();
    await pressButton('Import 150 clients');
    expect(await screen.findByText('150 clients imported')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  /** Starts an import that waits at its first INSERT until `resumeImport` is called. */
  async function startSuspendedImport() {
    const pressSystemBack = mockSystemBack();
    let resumeImport;
    const resumption = new Promise((resolve) => (resumeImport = resolve));
    const services = await createServices();
    const { open } = services.databaseFile;
    services.databaseFile.open = async () => {
      const connection = await open();
      async function executeSql(sql, parameters) {
        if (sql.startsWith('INSERT INTO "clients"')) await resumption;
        return connection.executeSql(sql, parameters);
      }
      return { ...connection, executeSql };
    };

    await launchApp(services);
    await openTab('Clients');
    await pressButton('Import from CSV');
    await chooseFile(services, CLIENT_CSV);
    await pressButton('Import 3 clients');

    return { resumeImport, pressSystemBack };
  }

  it('is blocked while the import runs', async () => {
    const { pressSystemBack } = await startSuspendedImport();

    await pressSystemBack();

    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent('The import is still running. Please wait a moment.');
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('is allowed again once the import has finished', async () => {
    const { resumeImport, pressSystemBack } = await startSuspendedImport();
    resumeImport();
    await screen.findByText('3 clients imported');

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Birch & Vine, Nora Quinn' })).toBeOnTheScreen();
  });
});

describe('column mapping', () => {
  const UNMAPPED_PRICE_CSV = 'Name,Unit,Our figure\nDelivery,trip,80';

  it('blocks the import while a required column is missing', async () => {
    await openPreview('services', UNMAPPED_PRICE_CSV);

    expect(screen.getByText(/^No price column was found\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('imports a column that the user chose', async () => {
    await openPreview('services', UNMAPPED_PRICE_CSV);

    await pressButton('Columns, Not used: Our figure');
    await pressButton('Price, None');
    await pressRadio(/^Our figure/);
    await pressButton('Done');
    await pressButton('Import 1 service');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Delivery, $80.00 per trip' })).toBeOnTheScreen();
  });

  it('takes a chosen column away from its previous field', async () => {
    await openPreview('clients', CLIENT_CSV);

    await pressButton(/^Columns/);
    await pressButton('Notes, None');
    await pressControl('checkbox', /^Email/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Notes, Email' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Email, None' })).toBeOnTheScreen();
  });
});

describe('a price such as 1,250', () => {
  it('blocks the import until the question is answered', async () => {
    await openPreview('services', AMBIGUOUS_CSV);

    expect(screen.getByRole('button', { name: 'Choose how to read prices' })).toBeDisabled();
  });

  it('counts no rows until the question is answered', async () => {
    await openPreview('services', AMBIGUOUS_CSV);

    expect(screen.queryByRole('radio', { name: /Skipped$/ })).toBeNull();
  });

  it.each([
    [/separates thousands/, 'Staircase, $1,250.00'],
    [/marks decimals/, 'Staircase, $1.25'],
  ])('follows the answer %s', async (answer, expectedLabel) => {
    await openPreview('services', AMBIGUOUS_CSV);

    await pressRadio(answer);
    await pressButton('Import 2 services');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('is not asked about when the rest of the column decides', async () => {
    await openPreview('services', `${AMBIGUOUS_CSV}\nSurvey;12.50`);

    expect(screen.queryByText(/^What does the price/)).toBeNull();
    expect(screen.getByText('$1,250.00')).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  it.each([
    ['a workbook', Uint8Array.of(0x50, 0x4b, 0x03, 0x04), /workbook.*“CSV UTF-8”/],
    ['text that is not UTF-8', Uint8Array.of(0x43, 0x61, 0x66, 0xe9, 0x0a), /not UTF-8.*“CSV UTF-8”/],
    ['a file without a header', 'Birch,12\nKestrel,14', /^No header row was found\. Add a first row/],
    ['a price list', 'Item,Price\nDelivery,80', /Import it from the Library tab/],
    ['too many rows', `Company,Email${'\nBirch,'.repeat(20_001)}`, /limit of 20,000 rows\. Split it/],
  ])('names the cause and the remedy for %s', async (_description, content, expectedMessage) => {
    await openPreview('clients', content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
  });

  it('refuses a file over the size limit without reading it', async () => {
    const services = await openImport('clients');
    services.files.failsOnRead = true;

    await chooseFile(services, CLIENT_CSV, 11 * 1024 * 1024);

    expect(screen.getByText(/^This file is over the limit of 10 MB\./)).toBeOnTheScreen();
  });

  it('says when a file cannot be read', async () => {
    const services = await openImport('clients');
    services.files.failsOnRead = true;

    await chooseFile(services, CLIENT_CSV);

    expect(screen.getByText(/^This file couldn’t be read\./)).toBeOnTheScreen();
  });
});
