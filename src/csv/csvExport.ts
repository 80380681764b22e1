import Papa from 'papaparse';

import { getCalendarDate } from '@/domain/calendar';
import type { ClientInput } from '@/domain/client';
import { UNCATEGORIZED_NAME } from '@/domain/library';
import { formatMoneyInput } from '@/domain/numberFields';
import type { QuoteExportRow } from '@/domain/quoteSummary';

import { FORMULA_START } from './cellText';
import type { CsvService } from './serviceCsv';

/** Each header, with the function that gives its cell. */
type ExportColumns<Row> = Record<string, (row: Row) => string | number>;

export const CSV_MIME_TYPE = 'text/csv';
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function formatLocalDate(timestamp: string | null): string {
  return timestamp === null ? '' : getCalendarDate(new Date(timestamp));
}

const CLIENT_COLUMNS: ExportColumns<ClientInput> = {
  Company: (client) => client.company,
  'Contact name': (client) => client.contactName,
  Email: (client) => client.email,
  Phone: (client) => client.phone,
  Address: (client) => client.address,
  'Tax ID': (client) => client.taxId,
  Notes: (client) => client.notes,
};

const SERVICE_COLUMNS: ExportColumns<CsvService> = {
  Name: (service) => service.name,
  Description: (service) => service.description,
  Category: (service) => service.categoryName || UNCATEGORIZED_NAME,
  Unit: (service) => service.unit,
  Price: (service) => formatMoneyInput(service.defaultPriceMinor, service.currency, '.'),
  Currency: (service) => service.currency,
};

const QUOTE_COLUMNS: ExportColumns<QuoteExportRow> = {
  Number: (quote) => quote.number,
  Client: (quote) => quote.clientName,
  Title: (quote) => quote.title,
  Status: (quote) => quote.status,
  'Issue date': (quote) => quote.issueDate,
  'Valid until': (quote) => quote.validUntil,
  Currency: (quote) => quote.currency,
  Subtotal: (quote) => formatMoneyInput(quote.subtotalMinor, quote.currency, '.'),
  Discount: (quote) => formatMoneyInput(quote.discountMinor, quote.currency, '.'),
  'Tax name': (quote) => quote.taxName,
  'Tax rate (%)': (quote) => quote.taxRate,
  Tax: (quote) => formatMoneyInput(quote.taxMinor, quote.currency, '.'),
  'Second tax name': (quote) => quote.secondTaxName,
  'Second tax rate (%)': (quote) => quote.secondTaxRate,
  'Second tax': (quote) => formatMoneyInput(quote.secondTaxMinor, quote.currency, '.'),
  Total: (quote) => formatMoneyInput(quote.totalMinor, quote.currency, '.'),
  'Prices include tax': (quote) => (quote.pricesIncludeTax ? 'Yes' : 'No'),
  Created: (quote) => formatLocalDate(quote.createdAt),
  Sent: (quote) => formatLocalDate(quote.sentAt),
  Responded: (quote) => formatLocalDate(quote.respondedAt),
};

function formatCsv<Row>(columns: ExportColumns<Row>, rows: readonly Row[]): string {
  const cellGetters = Object.values(columns);
  const dataRows = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
  const text = Papa.unparse([Object.keys(columns), ...dataRows], {
    escapeFormulae: FORMULA_START,
    // A spreadsheet that splits at these characters could otherwise start a formula inside a cell.
    quotes: (cell) => /[;\t]/.test(String(cell)),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

export function formatClientCsv(clients: readonly ClientInput[]): string {
  return formatCsv(CLIENT_COLUMNS, clients);
}

export function formatServiceCsv(services: readonly CsvService[]): string {
  return formatCsv(SERVICE_COLUMNS, services);
}

export function formatQuoteCsv(quotes: readonly QuoteExportRow[]): string {
  return formatCsv(QUOTE_COLUMNS, quotes);
}
