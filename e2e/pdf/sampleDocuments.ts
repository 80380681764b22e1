import { buildQuoteDocument } from './buildQuoteDocument';
import { buildLineItem } from '../../test/builders';

function buildSampleLine(name, description, quantity, unit, unitPriceMinor, overrides = {}) {
  return buildLineItem({ name, description, quantity, unit, unitPriceMinor, ...overrides });
}

export const JOINERY_DOCUMENT = buildQuoteDocument({
  company: {
    addressLines: ['18 Mill Lane', 'Portland, OR 97209'],
    contactName: 'Sam Alder',
    email: 'hello@alder.example',
    phone: '(555) 010-2100',
    website: 'alder.example',
    taxId: '93-0000000',
    paymentDetails: 'Bank transfer to Alder Joinery LLC\nRouting 000000000 · Account 00012345',
    footerText: 'Licensed, bonded and insured · CCB 000000',
  },
  client: { contactName: 'Elena Marsh', address: '4 Quay Street\nPortland, OR 97204' },
  quote: {
    title: 'Reception refit',
    jobSiteAddress: 'Ground floor\n4 Quay Street, Portland',
    discountType: 'percent',
    discountValue: 10,
    taxRate: 20,
    terms:
      'Work starts within three weeks of acceptance. Changes are quoted separately before we carry them out.',
    lineItems: [
      buildSampleLine('Site survey', 'Measure, photograph and check services', 1, 'visit', 15000),
      buildSampleLine('Reception desk', 'White oak veneer, oiled finish, cable tray', 1, 'each', 340000, {
        packageName: 'Fit-out package',
      }),
      buildSampleLine('Installation', 'Two fitters, waste removed', 16, 'hr', 6500, {
        packageName: 'Fit-out package',
      }),
      buildSampleLine('LED plinth lighting', 'Warm white, dimmable', 4, 'm', 7000, { optional: true }),
    ],
  },
});

export const UK_ELECTRICIAN_DOCUMENT = buildQuoteDocument({
  brandColor: '#FACC15',
  company: {
    name: 'Brightwell Electrical',
    addressLines: ['Unit 7, Canal Works', 'Leeds LS10 1AA'],
    phone: '0113 496 0000',
    email: 'office@brightwell.example',
    taxId: 'GB 000 0000 00',
    paymentDetails:
      'Brightwell Electrical Ltd\nSort code 00-00-00 · Account 00000000\nPlease use the quote number as the reference.',
    footerText: 'Registered in England and Wales, company 00000000',
  },
  client: { company: '', contactName: 'Priya Nair', address: '22 Grove Road\nLeeds LS6 2AB' },
  quote: {
    title: 'Consumer unit and kitchen circuits',
    jobSiteAddress: 'Flat 3, 9 Wharf Street\nLeeds LS2 7EQ',
    currency: 'GBP',
    documentLocale: 'en-GB',
    paperSize: 'A4',
    taxName: 'VAT',
    taxRate: 20,
    depositType: 'percent',
    depositValue: 25,
    terms: 'The balance is due on completion. Making good is not included.',
    signature: {
      signerName: 'Priya Nair',
      signedOn: '2027-03-19',
      pathData:
        'M70 210L92 110L110 40L150 30L172 58L150 100L96 122L170 150L190 120L196 165L226 118L232 162L268 126L282 164L310 140M340 190L366 50L410 176L440 40M440 160L468 126L478 162L506 128L516 158L570 120',
    },
    lineItems: [
      buildSampleLine('Consumer unit', '10-way with RCBOs, tested and certified', 1, '', 62000),
      buildSampleLine('Double sockets', 'Chased in, brushed steel', 6, 'each', 8500),
      buildSampleLine('Building control fee', '', 1, '', 4000, { taxable: false }),
      buildSampleLine('Surge protection', '', 1, '', 12000, { optional: true, selectedByClient: true }),
      buildSampleLine('Outdoor socket', 'Weatherproof, on the balcony', 1, '', 14500, { optional: true }),
    ],
  },
});

export const QUEBEC_RENOVATION_DOCUMENT = buildQuoteDocument({
  brandColor: '#9F1239',
  company: {
    name: 'Rénovations Côté',
    addressLines: ['410, rue des Érables', 'Québec (Québec) G1R 2B5'],
    phone: '418 555-0142',
    email: 'info@cote.example',
    paymentDetails: 'Virement Interac à paiement@cote.example',
    footerText: 'Licence RBQ 0000-0000-00 · TPS 000000000 RT0001 · TVQ 0000000000 TQ0001',
  },
  client: {
    company: '',
    contactName: 'Hélène Gagnon',
    address: '75, avenue Cartier\nQuébec (Québec) G1R 2S2',
  },
  quote: {
    title: 'Rénovation de la salle de bain',
    template: 'Classic',
    currency: 'CAD',
    documentLocale: 'fr-CA',
    taxName: 'TPS',
    taxRate: 5,
    secondTaxName: 'TVQ',
    secondTaxRate: 9.975,
    depositType: 'fixed',
    depositValue: 500000,
    notes: 'Les travaux durent environ trois semaines.',
    lineItems: [
      buildSampleLine('Démolition', 'Conteneur et disposition des débris', 1, 'forfait', 240000),
      buildSampleLine('Plomberie', 'Douche, bain autoportant et vanité double', 1, 'forfait', 685010),
      buildSampleLine('Céramique', 'Membrane et plancher chauffant', 160, 'pi²', 2750),
      buildSampleLine('Menuiserie et finition', '', 64, 'h', 7500),
    ],
  },
});

export const GERMAN_DESIGN_DOCUMENT = buildQuoteDocument({
  brandColor: '#4F46E5',
  company: {
    name: 'Jördis Weiß Gestaltung',
    addressLines: ['Lindenstraße 12', '04109 Leipzig'],
    email: 'post@weiss.example',
    website: 'weiss.example',
    taxId: '231/000/00000',
    paymentDetails: 'IBAN DE00 0000 0000 0000 0000 00',
    footerText: 'Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.',
  },
  client: {
    company: 'Bäckerei Möller GmbH',
    contactName: 'Jan Möller',
    address: 'Marktplatz 3\n06108 Halle (Saale)',
    taxId: 'DE000000000',
  },
  quote: {
    title: 'Neues Erscheinungsbild',
    template: 'Minimal',
    currency: 'EUR',
    documentLocale: 'de-DE',
    paperSize: 'A4',
    terms: 'Zahlbar innerhalb von 14 Tagen. Die Nutzungsrechte gehen mit der Zahlung über.',
    lineItems: [
      buildSampleLine('Logoentwurf', 'Drei Entwürfe, zwei Korrekturrunden', 8.5, 'Std.', 8500),
      buildSampleLine('Geschäftsausstattung', 'Visitenkarte und Briefbogen', 4, 'Std.', 8500),
      buildSampleLine('Schaufensterbeschriftung', '', 3, 'Std.', 8500, { optional: true }),
    ],
  },
});

export const AUSTRALIAN_LANDSCAPING_DOCUMENT = buildQuoteDocument({
  brandColor: '#3F6212',
  company: {
    name: 'Wattle Landscapes',
    addressLines: ['5 Banksia Drive', 'Geelong VIC 3220'],
    phone: '0491 570 006',
    footerText: 'ABN 00 000 000 000',
  },
  client: { company: '', contactName: 'Tom Nguyen', address: '31 Ocean Parade\nTorquay VIC 3228' },
  quote: {
    title: 'Back lawn',
    heading: 'Estimate',
    currency: 'AUD',
    documentLocale: 'en-AU',
    paperSize: 'A4',
    taxName: 'GST',
    taxRate: 10,
    pricesIncludeTax: true,
    notes: 'Water the new turf daily for the first two weeks.',
    lineItems: [
      buildSampleLine('Buffalo turf', 'Supplied and laid on prepared soil', 120, 'm²', 1500),
      buildSampleLine('Steel edging', '', 24, 'm', 2200, { optional: true }),
    ],
  },
});
