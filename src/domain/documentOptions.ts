export const TEMPLATES = ['Classic', 'Modern', 'Minimal'] as const;
export type Template = (typeof TEMPLATES)[number];

export const HEADINGS = ['Quote', 'Estimate'] as const;
export type Heading = (typeof HEADINGS)[number];

export const PAPER_SIZES = ['A4', 'Letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** Page dimensions in points (1/72 inch). */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_POINTS = 42;

export const DOCUMENT_LANGUAGES = ['en', 'fr', 'de', 'es'] as const;
export type DocumentLanguage = (typeof DOCUMENT_LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<DocumentLanguage, string> = {
  en: 'English',
  fr: 'French',
  de: 'German',
  es: 'Spanish',
};

/** The first locale of each language but English is its fallback for other regions. */
export const DOCUMENT_LOCALES = [
  'en-US',
  'en-GB',
  'en-CA',
  'en-AU',
  'en-NZ',
  'en-IE',
  'en-IN',
  'en-SG',
  'en-ZA',
  'fr-FR',
  'fr-CA',
  'fr-BE',
  'fr-CH',
  'de-DE',
  'de-AT',
  'de-CH',
  'es-ES',
  'es-MX',
  'es-US',
] as const;
export type DocumentLocale = (typeof DOCUMENT_LOCALES)[number];

type RegionOf<Locale> = Locale extends `${string}-${infer Region}` ? Region : never;

const REGION_NAMES: Record<RegionOf<DocumentLocale>, string> = {
  US: 'United States',
  GB: 'United Kingdom',
  CA: 'Canada',
  AU: 'Australia',
  NZ: 'New Zealand',
  IE: 'Ireland',
  IN: 'India',
  SG: 'Singapore',
  ZA: 'South Africa',
  FR: 'France',
  BE: 'Belgium',
  CH: 'Switzerland',
  DE: 'Germany',
  AT: 'Austria',
  ES: 'Spain',
  MX: 'Mexico',
};

export function getDocumentLanguage(documentLocale: DocumentLocale): DocumentLanguage {
  return documentLocale.slice(0, 2) as DocumentLanguage;
}

/** Returns a name such as "French (Canada)". */
export function getDocumentLocaleName(documentLocale: DocumentLocale): string {
  const region = documentLocale.slice(3) as RegionOf<DocumentLocale>;
  return `${LANGUAGE_NAMES[getDocumentLanguage(documentLocale)]} (${REGION_NAMES[region]})`;
}
