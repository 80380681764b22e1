import { act, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { createBackupText, pickBackupFile, restoreBackupFile } from './backupFixtures';
import { isWriteStatement } from '../../../dev/sqlStatements';
import { createFakeFiles } from '../../fakes/fakeFiles';
import { seedQuote } from '../../seeds';
import { flushUpdates, pressButton } from '../../userActions';
import { openSettingsRow, readStoredCompany } from '../settings/settingsActions';

async function seedCurrentData(repositories) {
  await repositories.company.updateCompany({ name: 'Alder Joinery' });
  await repositories.company.setLogo('QUxERVI=');
  await seedQuote(repositories);
}

const openBackupScreen = (overrides = {}) =>
  openSettingsRow('Backup and restore', seedCurrentData, overrides);
const getLogos = (services) => [...services.files.documents.values()];
const getToastMessages = () => Toast.show.mock.calls.map(([toast]) => toast.props.message);

let backupText;
beforeAll(async () => {
  backupText = await createBackupText();
});
beforeEach(() => jest.spyOn(Toast, 'show').mockClear());

describe('backup', () => {
  it('hands a file with the data and the logo to the share sheet', async () => {
    const services = await openBackupScreen();

    await pressButton('Back up now');

    const [{ uri, mimeType }] = services.sharing.requests;
    expect([uri, mimeType]).toEqual([
      'file:///cache/exports/Quotefold-backup-2027-03-18.json',
      'application/json',
    ]);
    expect(JSON.parse(services.files.exports.get(uri))).toMatchObject({
      company: { name: 'Alder Joinery' },
      logoBase64: 'QUxERVI=',
      quotes: [{ number: 'Q-2027-0001' }],
    });
  });

  it('records the backup once the user confirms that it was saved', async () => {
    await openBackupScreen();

    await pressButton('Back up now');
    await pressButton('I saved it');

    expect(screen.getByText('Last backup today')).toBeVisible();
    expect(screen.getByText('Everything is backed up.')).toBeVisible();
  });

  it.each(['I cancelled', 'Close'])('records no backup after "%s"', async (buttonName) => {
    await openBackupScreen();

    await pressButton('Back up now');
    await pressButton(buttonName);

    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it.each([
    [17, 'Last backup yesterday'],
    [6, 'Last backup 12 days ago'],
  ])('describes a backup of March %i as "%s"', async (day, expectedText) => {
    await openSettingsRow('Backup and restore', async ({ backupState }, { clock }) => {
      clock.setNow(new Date(2027, 2, day, 23));
      await backupState.recordBackup();
      clock.setNow(new Date(2027, 2, 18, 10));
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('blocks nothing when the share never settles', async () => {
    const services = await openBackupScreen();
    services.sharing.outcome = 'pending';

    await pressButton('Back up now');
    await pressButton('Back up now');
    await pressButton('Back');

    expect(services.sharing.requests).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Backup and restore, No backup yet' })).toBeOnTheScreen();
  });

  it.each([
    ['the file write', (services, fails) => (services.files.failsOnWrite = fails), /^Couldn’t make/],
    ['the logo read', (services, fails) => (services.files.failsOnRead = fails), /^Couldn’t make/],
    [
      'a query',
      (services, fails) => (services.databaseFile.shouldFailStatement = () => fails),
      /^Couldn’t make/,
    ],
    [
      'the share',
      (services, fails) => (services.sharing.outcome = fails ? 'failed' : 'closed'),
      /^Couldn’t share/,
    ],
  ])('shows one toast when %s fails, and a retry succeeds', async (_name, setFault, expectedToast) => {
    const services = await openBackupScreen();
    setFault(services, true);

    await pressButton('Back up now');

    expect(getToastMessages()).toEqual([expect.stringMatching(expectedToast)]);
    expect(screen.getByText('No backup yet')).toBeVisible();

    setFault(services, false);
    await pressButton('Back up now');
    await pressButton('I saved it');

    expect(screen.getByText('Last backup today')).toBeVisible();
  });

  it('offers no directory on iOS', async () => {
    await openBackupScreen();

    expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
  });

  it('saves to a directory on Android, and records that without asking', async () => {
    const services = await openBackupScreen({ files: createFakeFiles('android') });

    await pressButton('Save to a folder');

    expect(services.files.savedFiles).toMatchObject([{ fileName: 'Quotefold-backup-2027-03-18.json' }]);
    expect(screen.getByText('Last backup today')).toBeVisible();
  });

  it.each([
    ['cancelsSave', 0],
    ['failsOnWrite', 1],
  ])('records no backup when the directory picker %s', async (fault, expectedToastCount) => {
    const services = await openBackupScreen({ files: createFakeFiles('android') });
    services.files[fault] = true;

    await pressButton('Save to a folder');

    expect(screen.getByText('No backup yet')).toBeVisible();
    expect(getToastMessages()).toHaveLength(expectedToastCount);
  });
});

describe('restore', () => {
  it('shows what the file contains beside what it replaces', async () => {
    const services = await openBackupScreen();

    await pickBackupFile(services, backupText);

    expect(
      screen.getByLabelText('In the backup: Birch Roofing, 2 quotes, 1 client, 0 services, 0 packages'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('On this device: Alder Joinery, 1 quote, 0 clients, 0 services, 0 packages'),
    ).toBeOnTheScreen();
  });

  it('changes nothing when the review is cancelled', async () => {
    const services = await openBackupScreen();

    await pickBackupFile(services, backupText);
    await pressButton('Cancel');

    expect((await readStoredCompany(services)).name).toBe('Alder Joinery');
  });

  it('replaces the data and the logo', async () => {
    const services = await openBackupScreen();

    await restoreBackupFile(services, backupText);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Company, Birch Roofing' })).toBeOnTheScreen();
    expect(screen.getByText('Next: Q-2027-0003')).toBeOnTheScreen();
    expect(getLogos(services)).toEqual(['QklSQ0g=']);
  });

  it('restores reformatted JSON with a byte order mark and CRLF', async () => {
    const services = await openBackupScreen();
    const reformattedText = JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n');

    await restoreBackupFile(services, `\uFEFF${reformattedText}`);

    expect((await readStoredCompany(services)).name).toBe('Birch Roofing');
  });

  it('offers no way to leave or write while it runs', async () => {
    const services = await openBackupScreen();
    let finishLogoWrite;
    services.files.writeDocument = () => new Promise((resolve) => (finishLogoWrite = resolve));

    await restoreBackupFile(services, backupText);

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
    expect(screen.queryAllByRole('button', { disabled: false })).toEqual([]);

    await act(async () => finishLogoWrite());
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
  });

  it.each(
    [
      ['an empty file', () => '', /This file is empty/],
      ['truncated JSON', () => backupText.slice(0, 900), /incomplete or damaged/],
      ['another app’s JSON', () => '{"invoices":[]}', /may come from another app/],
      ['a PDF', () => '%PDF-1.7', /is a PDF, not a backup/],
      ['a newer format version', () => backupText.replace('"version":1', '"version":2'), /newer version/],
      [
        'an unknown clientId',
        () => backupText.replace(/"clientId":"[^"]+"/, '"clientId":"gone"'),
        /clientId "gone" is unknown/,
      ],
      [
        'a negative price',
        () => backupText.replace('"unitPriceMinor":', '"unitPriceMinor":-'),
        /cannot be negative/,
      ],
      ['a file over the limit', () => backupText, /larger than the 200 MB limit/, 200 * 1024 * 1024 + 1],
    ].map(([name, getText, expectedCause, sizeBytes]) => ({ name, getText, expectedCause, sizeBytes })),
  )(
    'refuses $name, keeps the cause on screen and writes nothing',
    async ({ getText, expectedCause, sizeBytes }) => {
      const services = await openBackupScreen();
      services.databaseFile.executedStatements.length = 0;

      await pickBackupFile(services, getText(), sizeBytes);
      await act(() => jest.advanceTimersByTimeAsync(10_000));

      expect(screen.getByText(expectedCause)).toBeVisible();
      expect(services.databaseFile.executedStatements.filter(isWriteStatement)).toEqual([]);
      expect(getLogos(services)).toEqual(['QUxERVI=']);
    },
  );

  it('clears a refusal when another file is picked', async () => {
    const services = await openBackupScreen();
    await pickBackupFile(services, '');

    await restoreBackupFile(services, backupText);

    expect(screen.queryByText(/This file is empty/)).toBeNull();
  });

  it.each([
    ['the logo write', (services, fails) => (services.files.failsOnWrite = fails)],
    [
      'an insert',
      (services, fails) =>
        (services.databaseFile.shouldFailStatement = (sql) => fails && /^INSERT INTO "quotes"/i.test(sql)),
    ],
  ])('shows one toast and changes nothing when %s fails, and a retry succeeds', async (_name, setFault) => {
    const services = await openBackupScreen();
    setFault(services, true);

    await restoreBackupFile(services, backupText);
    await pickBackupFile(services, backupText);

    expect(getToastMessages()).toEqual([
      'Couldn’t restore the backup. Nothing was changed, so please try again.',
    ]);
    expect(screen.getByLabelText(/^On this device: Alder Joinery, 1 quote,/)).toBeOnTheScreen();
    expect(getLogos(services)).toEqual(['QUxERVI=']);

    setFault(services, false);
    await pressButton('Replace my data');

    expect((await readStoredCompany(services)).name).toBe('Birch Roofing');
  });
});

describe('undo', () => {
  it('is not offered before a restore', async () => {
    await openBackupScreen();

    expect(screen.queryByRole('button', { name: 'Undo last restore' })).toBeNull();
  });

  it('says what is lost', async () => {
    const services = await openBackupScreen();
    await restoreBackupFile(services, backupText);

    await pressButton('Undo last restore');

    expect(screen.getByText(/everything you added or changed since, will be lost/)).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const services = await openBackupScreen();
    await restoreBackupFile(services, backupText);

    await pressButton('Undo last restore');
    await pressButton('Cancel');

    expect((await readStoredCompany(services)).name).toBe('Birch Roofing');
  });

  it('brings back the earlier data and logo once', async () => {
    const services = await openBackupScreen();
    await restoreBackupFile(services, backupText);

    await pressButton('Undo last restore');
    await pressButton('Undo restore');

    expect(screen.queryByRole('button', { name: 'Undo last restore' })).toBeNull();
    expect(getLogos(services)).toEqual(['QUxERVI=']);
    expect((await readStoredCompany(services)).name).toBe('Alder Joinery');
  });

  it('stays available after a failed write', async () => {
    const services = await openBackupScreen();
    await restoreBackupFile(services, backupText);
    services.databaseFile.failsOnWrite = true;

    await pressButton('Undo last restore');
    await pressButton('Undo restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t undo the restore/);
    expect(screen.getByRole('button', { name: 'Undo last restore' })).toBeEnabled();
  });
});
