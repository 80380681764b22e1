import { convertClientTable } from '@/csv/clientCsv';
import type { ColumnMapping } from '@/csv/columnMapping';
import type { CsvTable } from '@/csv/csvTable';
import type { Conversion } from '@/csv/rowConversion';
import { partitionRows, type RowPartition } from '@/csv/rowPartition';
import type { TaskOptions } from '@/csv/rowTask';
import { convertServiceTable, type CsvService } from '@/csv/serviceCsv';
import type { ProgressListener } from '@/database/batches';
import type { Repositories } from '@/database/openRepositories';
import type { ClientInput } from '@/domain/client';
import type { DecimalSeparator } from '@/domain/decimal';
import { createClientImportKey, createServiceImportKey } from '@/domain/importKeys';

export type ImportRecord = ClientInput | CsvService;

export interface PreviewItem {
  id: string;
  rowNumber: number;
  /** Omitted for a skipped row. */
  record?: ImportRecord;
  message?: string;
}

/** Every row is in one of `new`, `present` and `skipped`. `flagged` repeats the new rows that have warnings. */
export type PreviewGroup = 'new' | 'present' | 'skipped' | 'flagged';

export interface ImportPreview {
  groups: Record<PreviewGroup, PreviewItem[]>;
  /** A price such as "1,250" that needs `decimalSeparator`, or null. */
  ambiguousPrice: string | null;
  /** Stores the new rows in one transaction, and returns their count. */
  importRecords(onProgress: ProgressListener): Promise<number>;
}

export interface PreviewRequest {
  table: CsvTable;
  mapping: ColumnMapping;
  decimalSeparator: DecimalSeparator | undefined;
}

/** The share of the progress that conversion takes. The comparison with stored records takes the rest. */
const CONVERSION_FRACTION = 0.8;

function scaleProgress({ signal, onProgress }: TaskOptions, start: number, end: number): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + (end - start) * fraction) };
}

function createItem(rowNumber: number, record?: ImportRecord, message?: string): PreviewItem {
  return { id: String(rowNumber), rowNumber, record, message };
}

function createGroups(
  { skippedRows, warnings }: Conversion<ImportRecord>,
  { newRows, presentRows }: RowPartition<ImportRecord>,
): ImportPreview['groups'] {
  const warningByRowNumber = new Map<number, string>();
  for (const { rowNumber, reason } of warnings) {
    const previousText = warningByRowNumber.get(rowNumber);
    warningByRowNumber.set(rowNumber, previousText ? `${previousText} ${reason}` : reason);
  }
  const newItems = newRows.map(({ rowNumber, value }) =>
    createItem(rowNumber, value, warningByRowNumber.get(rowNumber)),
  );
  return {
    new: newItems,
    flagged: newItems.filter(({ message }) => message !== undefined),
    present: presentRows.map(({ rowNumber, value, firstRowNumber }) =>
      createItem(rowNumber, value, firstRowNumber === null ? undefined : `Same as row ${firstRowNumber}.`),
    ),
    skipped: skippedRows.map(({ rowNumber, reason }) => createItem(rowNumber, undefined, reason)),
  };
}

async function createClientPreview(
  { clients }: Repositories,
  { table, mapping }: PreviewRequest,
  options: TaskOptions,
): Promise<ImportPreview> {
  const conversion = await convertClientTable(table, mapping, scaleProgress(options, 0, CONVERSION_FRACTION));
  const partition = await partitionRows(
    conversion.rows,
    await clients.listAllClients(),
    createClientImportKey,
    scaleProgress(options, CONVERSION_FRACTION, 1),
  );
  const newClients = partition.newRows.map(({ value }) => value);
  return {
    groups: createGroups(conversion, partition),
    ambiguousPrice: null,
    importRecords: (onProgress) => clients.importClients(newClients, onProgress),
  };
}

async function createServicePreview(
  { company, services }: Repositories,
  { table, mapping, decimalSeparator }: PreviewRequest,
  options: TaskOptions,
): Promise<ImportPreview> {
  const conversion = await convertServiceTable(table, mapping, {
    ...scaleProgress(options, 0, CONVERSION_FRACTION),
    currency: (await company.getCompany()).defaultCurrency,
    decimalSeparator,
  });
  const partition = await partitionRows(
    conversion.rows,
    await services.listAllServices(),
    createServiceImportKey,
    scaleProgress(options, CONVERSION_FRACTION, 1),
  );
  const newServices = partition.newRows.map(({ value }) => value);
  return {
    groups: createGroups(conversion, partition),
    ambiguousPrice: conversion.ambiguousPrice,
    importRecords: (onProgress) => services.importServices(newServices, onProgress),
  };
}

/** Converts the rows and compares them with the stored records. Rejects with a RuleError if a required column is missing. */
export function createImportPreview(
  repositories: Repositories,
  request: PreviewRequest,
  options: TaskOptions,
) {
  const createPreview = request.table.kind === 'client' ? createClientPreview : createServicePreview;
  return createPreview(repositories, request, options);
}
