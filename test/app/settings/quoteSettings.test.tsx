import { fireEvent, screen } from '@testing-library/react-native';

import { openRow, openSettingsRow, readStoredCompany, seedCompany } from './settingsActions';
import { buildCompany } from '../../builders';
import { renderApp } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { fillField, findField, openTab, pressButton, pressControl, pressRadio } from '../../userActions';

const getExampleHtml = (template) => screen.getByLabelText(`${template} example`).props.html;

describe('Settings tab', () => {
  it('summarizes the first-run settings', async () => {
    await renderApp();

    await openTab('Settings');

    for (const name of [
      'Company, Name, logo and contact details',
      'PDF style, Modern · Letter · English',
      'Defaults, USD · No tax · Valid 30 days',
      'Numbering, Next: Q-2027-0001',
      'Terms and conditions, None yet',
      'Backup and restore, No backup yet',
    ]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('opens About', async () => {
    await openSettingsRow('About');

    expect(screen.getByText('Version 1.0.0')).toBeVisible();
    expect(screen.getByText('Your data stays on this device')).toBeVisible();
  });
});

describe('PDF style', () => {
  it.each(['Classic', 'Modern', 'Minimal'])(
    'previews %s with the owner’s company and logo',
    async (template) => {
      await openSettingsRow('PDF style', async ({ company }) => {
        await company.updateCompany({ name: 'Alder Joinery' });
        await company.setLogo('TE9HTw==');
      });

      expect(getExampleHtml(template)).toContain('Alder Joinery');
      expect(getExampleHtml(template)).toContain('data:image/png;base64,TE9HTw==');
    },
  );

  it('previews a color before it is saved', async () => {
    await openSettingsRow('PDF style');

    await pressRadio('Teal');

    expect(getExampleHtml('Modern')).toContain('#0f766e');
  });

  it('opens the selected template at full size', async () => {
    await openSettingsRow('PDF style');
    await pressRadio('Classic');
    const classicHtml = getExampleHtml('Classic');

    await pressButton('Full size');

    expect(screen.getByLabelText('Zoomable document')).toHaveProp('html', classicHtml);
  });

  it('saves the style and no other setting', async () => {
    const services = await openSettingsRow('PDF style', seedCompany({ name: 'Alder Joinery' }));

    await pressRadio('Minimal');
    await fillField('Color code', 'aa00cc');
    await pressRadio('Estimate');
    await pressRadio('A4');
    await openRow('Language');
    await pressRadio('French (Canada)');
    await pressButton('Save');

    expect(await readStoredCompany(services)).toMatchObject(
      buildCompany({
        defaultTemplate: 'Minimal',
        brandColor: '#AA00CC',
        defaultHeading: 'Estimate',
        defaultPaperSize: 'A4',
        defaultDocumentLocale: 'fr-CA',
      }),
    );
  });

  it('refuses a color that is not a hex code', async () => {
    await openSettingsRow('PDF style');

    await fillField('Color code', 'teal');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a color such as #0F766E.');
  });
});

describe('Defaults', () => {
  it('saves the defaults and no other setting', async () => {
    const services = await openSettingsRow('Defaults', seedCompany({ name: 'Alder Joinery' }));

    await openRow('Currency');
    await pressRadio('CAD · Canadian dollar');
    await fillField('Tax rate', '5');
    await fillField('Tax name', 'TPS');
    await pressButton('Add a second tax');
    await fillField('Second tax rate', '9.975');
    await fillField('Second tax name', 'TVQ');
    await pressControl('switch', 'Prices include tax');
    await fillField('Deposit', '25');
    await fillField('Valid for', '14');
    await pressButton('Save');

    expect(
      await screen.findByText('CAD · TPS 5% + TVQ 9.975% · Deposit 25% · Valid 14 days'),
    ).toBeOnTheScreen();
    expect(await readStoredCompany(services)).toMatchObject(
      buildCompany({
        defaultCurrency: 'CAD',
        defaultTaxName: 'TPS',
        defaultTaxRate: 5,
        defaultSecondTaxName: 'TVQ',
        defaultSecondTaxRate: 9.975,
        defaultPricesIncludeTax: true,
        defaultDepositPercent: 25,
        defaultValidityDays: 14,
      }),
    );
  });

  it.each([
    ['Tax rate', '101', 'Enter a number from 0 to 100.'],
    ['Deposit', '100.5', 'Enter a number from 0 to 100.'],
    ['Valid for', '3651', 'Enter a number from 0 to 3650.'],
  ])('refuses %s %s', async (label, text, expectedError) => {
    await openSettingsRow('Defaults');

    await fillField(label, text);
    await pressButton('Save');

    expect(await findField(label)).toHaveProp('accessibilityHint', expectedError);
  });
});

describe('Numbering', () => {
  it('previews the number as it is typed', async () => {
    await openSettingsRow('Numbering');

    await fillField('Format', '{YY}{MM}/{SEQ:3}');
    await fillField('Next number', '42');

    expect(screen.getByText('2703/042')).toBeVisible();
  });

  it('appends a token when the field has had no cursor', async () => {
    await openSettingsRow('Numbering');

    await pressButton('Insert Month {MM}');

    expect(await findField('Format')).toHaveDisplayValue('Q-{YYYY}-{SEQ:4}{MM}');
  });

  it('inserts tokens in place of the selection', async () => {
    await openSettingsRow('Numbering');
    fireEvent(await findField('Format'), 'selectionChange', {
      nativeEvent: { selection: { start: 2, end: 8 } },
    });

    await pressButton('Insert Short year {YY}');
    await pressButton('Insert Month {MM}');

    expect(await findField('Format')).toHaveDisplayValue('Q-{YY}{MM}-{SEQ:4}');
  });

  it.each([
    ['Format', 'Q-{YYYY}', 'Add a counter such as {SEQ:4}, so that every number is different.'],
    ['Format', '{DD}-{SEQ:4}', '{DD} can’t be filled in. Use {YYYY}, {YY}, {MM} or {SEQ:4}.'],
    ['Next number', '0', 'Enter a number from 1 to 9999999999.'],
  ])('says at once why %s %s is refused', async (label, text, expectedError) => {
    await openSettingsRow('Numbering');

    await fillField(label, text);

    expect(await findField(label)).toHaveProp('accessibilityHint', expectedError);
  });

  it('shows the saved numbering in Settings', async () => {
    await openSettingsRow('Numbering');

    await fillField('Format', 'E{SEQ:2}');
    await fillField('Next number', '7');
    await pressButton('Save');

    expect(await screen.findByText('Next: E07')).toBeOnTheScreen();
  });

  it('skips a next number that a quote already has', async () => {
    await openSettingsRow('Numbering', (repositories) => seedQuote(repositories));

    await fillField('Next number', '1');
    await pressButton('Save');

    expect(await screen.findByText('Next: Q-2027-0002')).toBeOnTheScreen();
  });
});

describe('Terms', () => {
  it('saves the terms with their line breaks', async () => {
    const services = await openSettingsRow('Terms and conditions');

    await fillField('Terms', 'Pay in 14 days.\nParts are extra.');
    await pressButton('Save');

    expect((await readStoredCompany(services)).defaultTerms).toBe('Pay in 14 days.\nParts are extra.');
  });

  it('refuses terms past the limit', async () => {
    await openSettingsRow('Terms and conditions');

    await fillField('Terms', 'x'.repeat(20_001));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 20,000 characters.');
  });
});
