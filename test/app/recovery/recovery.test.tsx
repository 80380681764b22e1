import { render, screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { App } from '@/App';

import { createServices } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';
import { createBackupText, pickBackupFile, restoreBackupFile } from '../backup/backupFixtures';
import { openRow, openSettingsRow, seedCompany } from '../settings/settingsActions';

let sqlJs;
let backupText;
beforeAll(async () => {
  sqlJs = await initSqlJs();
  backupText = await createBackupText();
});

function makeUnreadable({ databaseFile }) {
  databaseFile.failsOnOpen = true;
}

async function launchIntoRecovery(damageDatabase = makeUnreadable) {
  const services = await createServices(seedCompany({ name: 'Alder Joinery' }));
  await damageDatabase(services);
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Your data can’t be opened' });
  return services;
}

function getReplacedCompanyNames({ databaseFile }) {
  return databaseFile.replacedFiles.map(
    (bytes) => new sqlJs.Database(bytes).exec('SELECT name FROM company')[0].values[0][0],
  );
}

async function findCompanyRow() {
  await openTab('Settings');
  return screen.findByRole('button', { name: /^Company,/ });
}

describe('recovery screen', () => {
  it('says that the file could not be read', async () => {
    await launchIntoRecovery();

    expect(screen.getByText(/could not be read. Nothing was changed or deleted/)).toBeVisible();
  });

  it('says that the data comes from a newer version', async () => {
    await launchIntoRecovery(async ({ databaseFile }) => {
      await (await databaseFile.open()).executeSql('PRAGMA user_version = 999', []);
    });

    expect(screen.getByText(/saved by a newer version of Quotefold/)).toBeVisible();
  });

  it('says that a retry failed', async () => {
    await launchIntoRecovery();

    await pressButton('Try again');

    expect(screen.getByText('Your data still can’t be opened.')).toBeVisible();
  });

  it('opens the same data when a retry succeeds', async () => {
    const services = await launchIntoRecovery();
    services.databaseFile.failsOnOpen = false;

    await pressButton('Try again');

    expect(await findCompanyRow()).toHaveAccessibleName('Company, Alder Joinery');
  });

  it('shares the database file, also after a share that never settles', async () => {
    const services = await launchIntoRecovery();
    services.sharing.outcome = 'pending';

    await pressButton('Share data file');
    await pressButton('Share data file');

    expect(services.sharing.requests.map(({ uri }) => uri)).toEqual(
      Array(2).fill('file:///cache/exports/quotefold.db'),
    );
  });

  it('shows a toast when the share fails', async () => {
    const services = await launchIntoRecovery();
    services.sharing.outcome = 'failed';

    await pressButton('Share data file');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the data file. Please try again.');
  });
});

describe('restore from the recovery screen', () => {
  it('leaves the database in place when the backup is refused', async () => {
    const services = await launchIntoRecovery();

    await pickBackupFile(services, backupText.replace('"unitPriceMinor":', '"unitPriceMinor":-'));

    expect(screen.getByText(/cannot be negative/)).toBeVisible();
    expect(services.databaseFile.replacedFiles).toEqual([]);
  });

  it('leaves the database in place when the review is cancelled', async () => {
    const services = await launchIntoRecovery();

    await pickBackupFile(services, backupText);
    await pressButton('Cancel');

    expect(services.databaseFile.replacedFiles).toEqual([]);
  });

  it('sets the database aside unchanged, and opens the restored data', async () => {
    const services = await launchIntoRecovery();

    await restoreBackupFile(services, backupText);

    expect(await findCompanyRow()).toHaveAccessibleName('Company, Birch Roofing');
    expect(getReplacedCompanyNames(services)).toEqual(['Alder Joinery']);
  });

  it('offers no undo, which would empty the app', async () => {
    const services = await launchIntoRecovery();
    await restoreBackupFile(services, backupText);

    await openTab('Settings');
    await openRow('Backup and restore');

    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Undo last restore' })).toBeNull();
  });

  it('keeps every option when the database cannot be set aside', async () => {
    const services = await launchIntoRecovery();
    services.databaseFile.replace = () => Promise.reject(new Error('Permission denied'));

    await restoreBackupFile(services, backupText);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t restore the backup/);
    expect(screen.getByRole('button', { name: 'Share data file' })).toBeVisible();
  });

  it.each(['databaseFile', 'files'])(
    'resumes after a write to %s fails, without setting a second file aside',
    async (serviceName) => {
      const services = await launchIntoRecovery();
      services[serviceName].failsOnWrite = true;
      await restoreBackupFile(services, backupText);
      expect(screen.getByRole('heading', { name: 'The restore didn’t finish' })).toBeVisible();

      services[serviceName].failsOnWrite = false;
      await pressButton('Try again');

      expect(await findCompanyRow()).toHaveAccessibleName('Company, Birch Roofing');
      expect(getReplacedCompanyNames(services)).toEqual(['Alder Joinery']);
    },
  );

  it('opens an empty app when the user gives up an unfinished restore', async () => {
    const services = await launchIntoRecovery();
    services.files.failsOnWrite = true;
    await restoreBackupFile(services, backupText);

    await pressButton('Continue without the backup');

    expect(await findCompanyRow()).toHaveAccessibleName('Company, Name, logo and contact details');
  });
});

describe('error boundary', () => {
  afterEach(() => jest.restoreAllMocks());

  it('reopens the app with its data after a screen throws', async () => {
    // React logs the error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const HtmlPreview = () => {
      throw new Error('HtmlPreview failed to render');
    };
    await openSettingsRow('PDF style', seedCompany({ name: 'Alder Joinery' }), { HtmlPreview });
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

    await pressButton('Try again');

    expect(await findCompanyRow()).toHaveAccessibleName('Company, Alder Joinery');
  });
});
