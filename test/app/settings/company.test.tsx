import { screen } from '@testing-library/react-native';

import { openSettingsRow, readStoredCompany, seedCompany } from './settingsActions';
import { createFakePhotos } from '../../fakes/fakePhotos';
import { renderApp } from '../../renderApp';
import { fillField, findField, openTab, pressButton } from '../../userActions';

const OLD_LOGO = 'T0xE';
const seedLogo = ({ company }) => company.setLogo(OLD_LOGO);
const getShownLogo = () => JSON.stringify(screen.getByLabelText('Your logo').props.source);

describe('company details', () => {
  it('shows the banner until a company name is saved', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/^Add your company details/);
    await fillField('Company name', 'Alder Joinery');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Company, Alder Joinery' })).toBeOnTheScreen();
    expect(screen.queryByText('Add your company details')).toBeNull();
  });

  it('saves every field', async () => {
    const services = await openSettingsRow('Company');

    await fillField('Company name', ' Alder Joinery ');
    await fillField('Contact person', 'Sam Alder');
    await fillField('Email', 'sam@alder.example');
    await fillField('Phone', '555 0100');
    await fillField('Address', '12 Mill Lane \n\nPortland');
    await fillField('Website', 'alder.example');
    await fillField('Tax ID', 'US-42');
    await fillField('Payment details', 'Account 123');
    await fillField('Footer text', 'License 40213');
    await pressButton('Save');

    expect(await readStoredCompany(services)).toMatchObject({
      name: 'Alder Joinery',
      contactName: 'Sam Alder',
      email: 'sam@alder.example',
      phone: '555 0100',
      addressLines: ['12 Mill Lane', 'Portland'],
      website: 'alder.example',
      taxId: 'US-42',
      paymentDetails: 'Account 123',
      footerText: 'License 40213',
    });
  });

  it('shows the saved address one line per row', async () => {
    await openSettingsRow('Company', seedCompany({ addressLines: ['12 Mill Lane', 'Portland'] }));

    expect(await findField('Address')).toHaveDisplayValue('12 Mill Lane\nPortland', { normalizer: String });
  });

  it.each([
    ['Email', 'Enter an email address such as name@example.com.', 'sam@'],
    ['Company name', 'Use at most 200 characters.', 'x'.repeat(201)],
    ['Address', 'Use at most 5,000 characters.', 'x'.repeat(5001)],
  ])('refuses an invalid %s with "%s"', async (label, expectedError, text) => {
    await openSettingsRow('Company');

    await fillField(label, text);
    await pressButton('Save');

    expect(await findField(label)).toHaveProp('accessibilityHint', expectedError);
  });

  it('keeps the typed text when the save fails', async () => {
    const services = await openSettingsRow('Company');
    await fillField('Company name', 'Alder Joinery');
    services.databaseFile.failsOnWrite = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(await findField('Company name')).toHaveDisplayValue('Alder Joinery');
  });

  it('asks before it discards typed text', async () => {
    await openSettingsRow('Company');
    await fillField('Company name', 'Alder Joinery');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('logo', () => {
  it('shows an added logo', async () => {
    const services = await openSettingsRow('Company');

    await pressButton('Add logo');

    expect(getShownLogo()).toContain(services.photos.pngBase64);
  });

  it('keeps the typed text when a logo is added', async () => {
    await openSettingsRow('Company');
    await fillField('Company name', 'Alder Joinery');

    await pressButton('Add logo');

    expect(await findField('Company name')).toHaveDisplayValue('Alder Joinery');
  });

  it('keeps a new logo when the form is saved afterward', async () => {
    const services = await openSettingsRow('Company');

    await pressButton('Add logo');
    await pressButton('Save');

    const { logoPath } = await readStoredCompany(services);
    expect(services.files.documents.get(logoPath)).toBe(services.photos.pngBase64);
  });

  it('replaces the logo and its file', async () => {
    const services = await openSettingsRow('Company', seedLogo);

    await pressButton('Replace logo');

    expect([...services.files.documents.values()]).toEqual([services.photos.pngBase64]);
  });

  it('removes the logo after a confirmation', async () => {
    const services = await openSettingsRow('Company', seedLogo);

    await pressButton('Remove logo');
    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Add logo' })).toBeVisible();
    expect(services.files.documents.size).toBe(0);
  });

  it.each(['cancelled', 'denied', 'failed'])('keeps the logo when the pick is %s', async (outcome) => {
    const services = await openSettingsRow('Company', seedLogo);
    services.photos.outcome = outcome;

    await pressButton('Replace logo');

    expect(getShownLogo()).toContain(OLD_LOGO);
  });

  it('says that an image could not be used', async () => {
    const services = await openSettingsRow('Company');
    services.photos.outcome = 'failed';

    await pressButton('Add logo');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t use that image. Choose a PNG or JPEG.');
  });

  it.each(['files', 'databaseFile'])(
    'keeps the logo when a write to %s fails, until a retry',
    async (serviceName) => {
      const services = await openSettingsRow('Company', seedLogo);
      services[serviceName].failsOnWrite = true;

      await pressButton('Replace logo');

      expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t change your logo. Please try again.');
      expect([...services.files.documents.values()]).toEqual([OLD_LOGO]);

      services[serviceName].failsOnWrite = false;
      await pressButton('Replace logo');

      expect(getShownLogo()).toContain(services.photos.pngBase64);
    },
  );

  it('explains how to allow photo access after a denial', async () => {
    const services = await openSettingsRow('Company');
    services.photos.outcome = 'denied';

    await pressButton('Add logo');

    expect(screen.getByText(/choose Photos and allow access/)).toBeVisible();
  });

  it('opens the system settings after a denial', async () => {
    const services = await openSettingsRow('Company');
    services.photos.outcome = 'denied';
    await pressButton('Add logo');

    await pressButton('Open Settings');

    expect(services.links.openSettingsCount).toBe(1);
  });

  it('saves a logo that was picked while Android destroyed the activity', async () => {
    const photos = Object.assign(createFakePhotos(), { pendingLogoBase64: 'TkVX' });

    await openSettingsRow('Company', undefined, { photos });

    await screen.findByLabelText('Your logo');
    expect(getShownLogo()).toContain('TkVX');
  });
});
