import { type ClientInput, clientInputSchema, getClientName } from '@/domain/client';
import { joinNonEmpty } from '@/domain/formatting';

import { formatExcerpt } from './cellText';
import { readAddresses } from './clientAddresses';
import { readEmails } from './clientEmails';
import { readClientNames } from './clientNames';
import { findPhoneLabelColumns, readPhones } from './clientPhones';
import {
  assertRequiredFieldsMapped,
  type ColumnMapping,
  createRowReader,
  detectColumnMapping,
} from './columnMapping';
import { type CsvRow, type CsvTable, readCsvTable } from './csvTable';
import { type Conversion, convertRows, describeSchemaError, type RowOutcome } from './rowConversion';
import { type RowTask, runTask, runTaskSync, type TaskOptions } from './rowTask';

function formatNoteLine(label: string, values: string[]): string {
  const text = joinNonEmpty(values, '; ');
  return text && `${label}: ${text.replaceAll('\n', ', ')}`;
}

function* createConversionTask(table: CsvTable, mapping: ColumnMapping): RowTask<Conversion<ClientInput>> {
  assertRequiredFieldsMapped(table, mapping);
  const phoneLabelColumns = findPhoneLabelColumns(table);

  function convertRow(row: CsvRow): RowOutcome<ClientInput> {
    const reader = createRowReader(table, mapping, row);
    const { company, contactName, otherName } = readClientNames(reader, mapping);
    if (getClientName({ company, contactName }) === '') {
      return { skipReason: 'There is no company or contact name.' };
    }
    const { emails, invalidEntries } = readEmails(reader.getCells('email'));
    const { phones, faxNumbers, truncatedNumbers } = readPhones(
      reader.getCells('phone'),
      row,
      phoneLabelColumns,
    );
    const addresses = readAddresses(reader.getCells('address'));

    // A client has one of each detail; the rest is kept in the private notes.
    const noteLines = [
      reader.getJoinedText('notes'),
      formatNoteLine('Other name', [otherName]),
      formatNoteLine('Other email', [...emails.slice(1), ...invalidEntries]),
      formatNoteLine('Other phone', [...phones.slice(1), ...truncatedNumbers]),
      formatNoteLine('Fax', faxNumbers),
      formatNoteLine('Other address', addresses.slice(1)),
    ];
    const { data: client, error } = clientInputSchema.safeParse({
      company,
      contactName,
      email: emails[0] ?? '',
      phone: phones[0] ?? '',
      address: addresses[0] ?? '',
      taxId: reader.getFirstText('taxId'),
      notes: joinNonEmpty(noteLines, '\n'),
    });
    if (error) {
      return { skipReason: describeSchemaError(error) };
    }
    const warnings = [
      ...invalidEntries.map(
        (text) => `${formatExcerpt(text)} is not an email address, so it is kept in the notes.`,
      ),
      ...truncatedNumbers.map(
        (text) =>
          `A spreadsheet shortened the phone number to ${formatExcerpt(text)}, so it is kept in the notes.`,
      ),
    ];
    return { value: client, warnings };
  }

  return yield* convertRows(table, convertRow);
}

/** Converts the rows in batches. Rejects with a RuleError if `mapping` has no name column. */
export function convertClientTable(
  table: CsvTable,
  mapping: ColumnMapping,
  options: TaskOptions = {},
): Promise<Conversion<ClientInput>> {
  return runTask(createConversionTask(table, mapping), options);
}

/** Reads a whole file under its detected mapping. Throws a RuleError if the file is unusable. */
export function parseClientCsv(bytes: Uint8Array) {
  const table = readCsvTable(bytes, 'client');
  const { rows, ...messages } = runTaskSync(createConversionTask(table, detectColumnMapping(table)));
  return { clients: rows.map(({ value }) => value), ...messages };
}
