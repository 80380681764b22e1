import type { Company } from '@/domain/company';
import { getDocumentLanguage, LANGUAGE_NAMES } from '@/domain/documentOptions';
import { formatCount, joinNonEmpty } from '@/domain/formatting';

/** A screen reader reads the whole summary, also the part that the row does not show. */
const MAX_TERMS_SUMMARY_LENGTH = 120;

export function summarizePdfStyle(company: Company): string {
  const languageName = LANGUAGE_NAMES[getDocumentLanguage(company.defaultDocumentLocale)];
  return joinNonEmpty([company.defaultTemplate, company.defaultPaperSize, languageName]);
}

export function summarizeDefaults(company: Company, formatPercent: (percent: number) => string): string {
  const describeRate = (name: string, rate: number) => rate > 0 && `${name || 'Tax'} ${formatPercent(rate)}`;
  const taxes = joinNonEmpty(
    [
      describeRate(company.defaultTaxName, company.defaultTaxRate),
      describeRate(company.defaultSecondTaxName, company.defaultSecondTaxRate),
    ],
    ' + ',
  );
  return joinNonEmpty([
    company.defaultCurrency,
    taxes || 'No tax',
    describeRate('Deposit', company.defaultDepositPercent),
    `Valid ${formatCount(company.defaultValidityDays, 'day')}`,
  ]);
}

export function summarizeTerms(terms: string): string {
  const characters = Array.from(terms.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_TERMS_SUMMARY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_TERMS_SUMMARY_LENGTH).join('') + ellipsis || 'None yet';
}
