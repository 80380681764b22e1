import type { CurrencyCode } from '@/domain/currency';
import type { DecimalSeparator } from '@/domain/decimal';
import { type ServiceInput, serviceInputSchema, UNCATEGORIZED_NAME } from '@/domain/library';
import { createNameKey } from '@/domain/textKeys';
import { shortTextSchema } from '@/domain/valueSchemas';

import { formatExcerpt } from './cellText';
import {
  assertRequiredFieldsMapped,
  type ColumnMapping,
  createRowReader,
  detectColumnMapping,
  type RowReader,
} from './columnMapping';
import { type CsvRow, type CsvTable, readCsvTable } from './csvTable';
import { findHeaderMarks, listCurrenciesForMark } from './currencyMarks';
import { inferDecimalSeparator, type PriceText, splitPriceText } from './priceText';
import { type Conversion, convertRows, describeSchemaError, type RowOutcome } from './rowConversion';
import { describeNonDataRow } from './rowShape';
import { type RowTask, runTask, runTaskSync, type TaskOptions, visitInBatches } from './rowTask';
import { convertPrice, resolveCurrency } from './servicePrice';

/** `categoryName` is empty for Uncategorized. */
export type CsvService = Omit<ServiceInput, 'categoryId'> & { categoryName: string };

export interface PriceOptions {
  /** Applies to prices for which the file names no currency. */
  currency: CurrencyCode;
  /** Decides prices such as "1,250". Without it, the rest of the column has to decide. */
  decimalSeparator?: DecimalSeparator | null;
}

export interface ServiceConversion extends Conversion<CsvService> {
  /** The first number, such as "1,250", that was skipped for want of `decimalSeparator`; otherwise null. */
  ambiguousPrice: string | null;
}

const csvServiceSchema = serviceInputSchema
  .omit({ categoryId: true })
  .extend({ categoryName: shortTextSchema });
const ZERO_PRICE: PriceText = { numberText: '0', isNegative: false, currencyMarks: [], unit: '' };
const QUALIFIED_NAME = /^(.*[^\d\s]):(\S.*)$/;
/** The share of the progress that the first pass over the prices takes. */
const INSPECTION_FRACTION = 0.3;

function readNames(reader: RowReader): Pick<CsvService, 'name' | 'categoryName'> {
  const name = reader.getFirstText('name');
  const categoryName = reader.getFirstText('categoryName');
  const isQualified = reader.getCells('name')[0]?.column.match?.role === 'qualifiedName';
  const [, categoryPath, itemName] = (isQualified && QUALIFIED_NAME.exec(name)) || [];
  if (categoryPath && itemName && (categoryName === '' || categoryName === categoryPath)) {
    return { name: itemName, categoryName: categoryPath };
  }
  const isUncategorized = createNameKey(categoryName) === createNameKey(UNCATEGORIZED_NAME);
  return { name, categoryName: isUncategorized ? '' : categoryName };
}

/** Collects what the price column as a whole says about its separator and its currency. */
function* inspectPrices(table: CsvTable, mapping: ColumnMapping, currency: CurrencyCode) {
  const separators = new Set<DecimalSeparator | null>();
  const marks = new Set<string>();
  function inspectRow(row: CsvRow): void {
    const price = splitPriceText(createRowReader(table, mapping, row).getFirstText('price'));
    if (price && !describeNonDataRow(table, row)) {
      separators.add(inferDecimalSeparator(price.numberText));
      price.currencyMarks.forEach((mark) => marks.add(mark));
    }
  }
  yield* visitInBatches(table.rows, inspectRow, [0, INSPECTION_FRACTION]);

  separators.delete(null);
  return {
    columnSeparator: separators.size === 1 ? [...separators][0] : null,
    hasOtherCurrency: [...marks].some((mark) => !listCurrenciesForMark(mark).includes(currency)),
  };
}

function* createConversionTask(
  table: CsvTable,
  mapping: ColumnMapping,
  options: PriceOptions,
): RowTask<ServiceConversion> {
  assertRequiredFieldsMapped(table, mapping);
  const { columnSeparator, hasOtherCurrency } = yield* inspectPrices(table, mapping, options.currency);
  const decimalSeparator = options.decimalSeparator ?? columnSeparator ?? null;
  const headerMarks = table.columns.map(({ header }) => findHeaderMarks(header));
  let ambiguousPrice: string | null = null;

  function convertRow(row: CsvRow): RowOutcome<CsvService> {
    const reader = createRowReader(table, mapping, row);
    const names = readNames(reader);
    if (names.name === '') {
      return { skipReason: 'There is no name.' };
    }
    const [priceCell] = reader.getCells('price');
    // A name alone on its row is a heading or a remark.
    if (!priceCell && row.cells.filter((cell) => cell.trim() !== '').length === 1) {
      return { skipReason: 'There is no price.' };
    }
    const priceText = priceCell ? splitPriceText(priceCell.text) : ZERO_PRICE;
    if (!priceText) {
      return { skipReason: `The price ${formatExcerpt(priceCell?.text ?? '')} is not a number.` };
    }

    const marks = [
      ...reader.getCells('currency').map(({ text }) => text),
      ...priceText.currencyMarks,
      ...(headerMarks[priceCell?.column.index ?? -1] ?? []),
    ];
    const currency = resolveCurrency(marks, options.currency);
    if ('skipReason' in currency) {
      return currency;
    }
    const price = convertPrice(priceCell?.text ?? '', priceText, currency.value, decimalSeparator);
    if ('skipReason' in price) {
      ambiguousPrice ??= price.isAmbiguous ? priceText.numberText : null;
      return price;
    }

    const { data: service, error } = csvServiceSchema.safeParse({
      ...names,
      description: reader.getJoinedText('description'),
      unit: reader.getFirstText('unit') || priceText.unit,
      defaultPriceMinor: price.amountMinor,
      currency: currency.value,
    });
    if (error) {
      return { skipReason: describeSchemaError(error) };
    }
    const { warnings } = currency;
    if (!priceCell) {
      warnings.push('There is no price, so it is set to 0.');
    } else if (hasOtherCurrency && marks.length === 0) {
      warnings.push(
        `Unlike other prices in the file, this one has no currency. It is read as ${currency.value}.`,
      );
    }
    return { value: service, warnings };
  }

  const conversion = yield* convertRows(table, convertRow, INSPECTION_FRACTION);
  return { ...conversion, ambiguousPrice };
}

/** Converts the rows in batches. Rejects with a RuleError if `mapping` has no name or no price column. */
export function convertServiceTable(
  table: CsvTable,
  mapping: ColumnMapping,
  options: PriceOptions & TaskOptions,
): Promise<ServiceConversion> {
  return runTask(createConversionTask(table, mapping, options), options);
}

/** Reads a whole file under its detected mapping. Throws a RuleError if the file is unusable. */
export function parseServiceCsv(
  bytes: Uint8Array,
  currency: CurrencyCode,
  decimalSeparator?: DecimalSeparator,
) {
  const table = readCsvTable(bytes, 'service');
  const task = createConversionTask(table, detectColumnMapping(table), { currency, decimalSeparator });
  const { rows, ...messages } = runTaskSync(task);
  return { services: rows.map(({ value }) => value), ...messages };
}
