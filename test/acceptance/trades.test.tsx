import {
  addClientInline,
  addLine,
  editInSheet,
  editSettings,
  fillFields,
  getPdfText,
  startQuote,
} from './acceptanceActions';
import { createFakeLocale } from '../fakes/fakeSystem';
import { renderApp } from '../renderApp';
import { drawSignature, SIGNATURE_PATH } from '../signatureActions';
import { fillField, pressButton, pressControl, pressRadio } from '../userActions';

function renderAppInRegion(languageTag, currencyCode, decimalSeparator = '.') {
  const [languageCode, regionCode] = languageTag.split('-');
  const locale = {
    ...createFakeLocale(),
    languageTag,
    languageCode,
    regionCode,
    currencyCode,
    decimalSeparator,
  };
  return renderApp(undefined, { locale });
}

it('closes a UK electrician’s quote on site, with VAT, a deposit and one option taken', async () => {
  const services = await renderAppInRegion('en-GB', 'GBP');
  await editSettings('Company', () =>
    fillFields({ 'Company name': 'Kestrel Electrical', 'Payment details': 'Sort code 00-00-00' }),
  );
  await editSettings('Defaults', () => fillFields({ 'Tax rate': '20', 'Tax name': 'VAT', Deposit: '25' }));
  await startQuote();
  await addClientInline({ 'Contact name': 'Priya Nair' });
  await editInSheet('Details', () => fillField('Job site', '2 Elm Row, Leeds'));
  await addLine({ Name: 'Consumer unit', 'Unit price': '800' });
  await addLine({ Name: 'Surge protection', 'Unit price': '200' }, ['Optional']);
  await addLine({ Name: 'Car charger', 'Unit price': '950' }, ['Optional']);
  await pressButton('Save draft');

  await pressButton('Get signature');
  await pressControl('checkbox', /^Surge protection/);
  await pressButton('Continue to sign');
  await drawSignature();
  await pressButton('Accept and sign');
  await pressButton('I have the device back');
  await pressButton('Share signed PDF');

  const text = getPdfText(services);
  expect(text).toContain('Job site 2 Elm Row, Leeds');
  expect(text).toContain(
    'Subtotal £1,000.00 VAT 20% £200.00 Total GBP £1,200.00 Deposit 25% £300.00 Balance £900.00',
  );
  expect(text).toMatch(/Surge protection.*Total GBP.*Optional.*Car charger/);
  expect(text).toContain('Sort code 00-00-00');
  expect(text).toMatch(/Priya Nair.*18 March 2027.*$/);
  expect(services.pdf.requests[0].html).toContain(`<path d="${SIGNATURE_PATH}"`);
});

it('prints a Quebec renovation in French, with TPS and TVQ', async () => {
  const services = await renderAppInRegion('en-CA', 'CAD');
  await startQuote();
  await editInSheet('Details', async () => {
    await pressButton(/^Language/);
    await pressRadio('French (Canada)');
  });
  await addLine({ Name: 'Rénovation de cuisine', 'Unit price': '18 450,10' });
  await editInSheet('Tax', async () => {
    await pressButton('Add a second tax');
    await fillFields({
      'Tax rate': '5',
      'Tax name': 'TPS',
      'Second tax rate': '9.975',
      'Second tax name': 'TVQ',
    });
  });

  await pressButton('Save & share');

  expect(getPdfText(services)).toContain(
    'Sous-total 18 450,10 $ TPS 5 % 922,51 $ TVQ 9,975 % 1 840,40 $ Total CAD 21 213,01 $',
  );
});

it('prints a German design job on A4, with the recipient’s address, a footer and no tax row', async () => {
  const services = await renderAppInRegion('de-DE', 'EUR', ',');
  await editSettings('Company', () =>
    fillFields({
      'Company name': 'Studio Weiß',
      'Footer text': 'Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.',
    }),
  );
  await startQuote();
  await addClientInline({ Company: 'Müller GmbH', Address: 'Hauptstraße 5\n10115 Berlin' });
  await addLine({ Name: 'Gestaltung', Quantity: '12,5', 'Unit price': '85' });

  await pressButton('Save & share');

  const text = getPdfText(services);
  expect(services.pdf.requests[0].paperSize).toBe('A4');
  expect(text).toContain('Müller GmbH Hauptstraße 5 10115 Berlin');
  expect(text).toContain('Zwischensumme 1.062,50 € Gesamt EUR 1.062,50 €');
  expect(text).toContain('Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.');
});

it('prints an Australian landscaping estimate with GST included', async () => {
  const services = await renderAppInRegion('en-AU', 'AUD');
  await editSettings('PDF style', () => pressRadio('Estimate'));
  await editSettings('Defaults', async () => {
    await fillFields({ 'Tax rate': '10', 'Tax name': 'GST' });
    await pressControl('switch', 'Prices include tax');
  });
  await startQuote();
  await addLine({ Name: 'Turf', Quantity: '120', Unit: 'm²', 'Unit price': '15' });

  await pressButton('Save & share');

  const text = getPdfText(services);
  expect(text).toContain('Estimate Q-2027-0001');
  expect(text).toContain('Total AUD $1,800.00 Includes GST 10% $163.64');
});
