import type { ClientInput } from '@/domain/client';
import type { Company } from '@/domain/company';

export const SAMPLE_COMPANY: Partial<Company> = {
  name: 'Alder Joinery',
  contactName: 'Sam Alder',
  email: 'hello@alder.example',
  phone: '(555) 010-2100',
  addressLines: ['18 Mill Lane', 'Portland, OR 97209'],
  taxId: '93-1234567',
  website: 'alder.example',
  paymentDetails: 'Cascade Credit Union\nRouting 000123456, account 00987654',
  footerText: 'Licensed and insured. CCB 204817.',
  brandColor: '#0F766E',
  defaultCurrency: 'USD',
  defaultTaxRate: 20,
  defaultPaperSize: 'Letter',
  defaultDocumentLocale: 'en-US',
  defaultTerms: 'Prices hold until the date above. The balance is due within 14 days of completion.',
};

export const SAMPLE_CLIENTS = {
  harbor: {
    company: 'Harbor Studio',
    contactName: 'Elena Marsh',
    email: 'elena@harbor.example',
    phone: '(555) 010-2137',
    address: '4 Quay Street, Portland',
    notes: 'Prefers site visits before 10. Loading bay is on the river side.',
  },
  linden: {
    company: 'Linden Café',
    contactName: 'Tom Lindqvist',
    email: 'tom@linden.example',
    address: '212 Linden Avenue, Portland',
  },
  moreau: {
    company: 'Atelier Moreau',
    contactName: 'Luc Moreau',
    email: 'luc@moreau.example',
    address: '9 rue des Tanneurs\n69002 Lyon',
    taxId: 'FR40123456789',
  },
  reyes: { contactName: 'Daniel Reyes', email: 'daniel@reyes.example' },
  okafor: { contactName: 'Maya Okafor', address: '77 Birch Court, Beaverton' },
  northgate: { company: 'Northgate Dental', contactName: 'Hannah Brooks', phone: '(555) 010-2162' },
  nair: { contactName: 'Priya Nair', phone: '(555) 010-2174' },
  riverside: { company: 'Riverside Books', contactName: 'Owen Hale', email: 'owen@riverside.example' },
  foundry: { company: 'Old Foundry Lofts', contactName: 'Greta Stone' },
} satisfies Record<string, Partial<ClientInput>>;
export type SampleClientKey = keyof typeof SAMPLE_CLIENTS;

type ServiceRow = [category: string, name: string, description: string, unit: string, priceMinor: number];

export const SAMPLE_SERVICES = {
  installation: ['Labor', 'Installation', 'Two fitters, waste removed', 'hr', 6500],
  survey: ['Labor', 'Site survey', 'Measure and photograph', 'visit', 15_000],
  shelf: ['Furniture', 'Oak shelf', 'Solid oak, hidden brackets', 'm', 12_000],
  desk: ['Furniture', 'Reception desk', 'White oak veneer', 'each', 340_000],
  cabinet: ['Furniture', 'Wall cabinet', 'Birch ply, soft-close doors', 'each', 48_000],
  oil: ['Finishes', 'Oil finish', 'Two coats', 'm²', 2800],
  lacquer: ['Finishes', 'Spray lacquer', 'Satin or matt', 'm²', 4200],
  lighting: ['', 'LED plinth lighting', 'Warm white, dimmable', 'm', 7000],
} satisfies Record<string, ServiceRow>;
export type SampleServiceKey = keyof typeof SAMPLE_SERVICES;
