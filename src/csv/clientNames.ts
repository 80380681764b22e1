import { joinNonEmpty } from '@/domain/formatting';
import { createSearchKey } from '@/domain/textKeys';

import { joinLines } from './cellText';
import { type ColumnMapping, isFieldMapped, type MappedCell, type RowReader } from './columnMapping';
import type { ColumnRole } from './csvFields';

interface ClientNames {
  company: string;
  contactName: string;
  /** A third name that fits neither field; empty if there is none. */
  otherName: string;
}

const NAME_PART_ROLES: (ColumnRole | undefined)[] = ['firstName', 'middleName', 'lastName'];
const TITLE_OR_INITIAL = /^(mr|mrs|ms|miss|mx|dr|prof|jr|sr|ii|iii|herr|frau|mme|sra|.?)$/;

function readPersonName(cells: MappedCell[]): string {
  const fullNameCell = cells.find(({ column }) => !NAME_PART_ROLES.includes(column.match?.role));
  if (fullNameCell) {
    // Columns with unrecognized headers were chosen by the user, as the parts of one name.
    const chosenCells = fullNameCell.column.match?.role === 'contactName' ? [fullNameCell] : cells;
    return joinLines(chosenCells.map(({ text }) => text).join(' '));
  }
  const [firstName, middleName, lastName] = NAME_PART_ROLES.map(
    (role) => cells.find(({ column }) => column.match?.role === role)?.text,
  );
  // Beside "First name", a column headed "Name" can be the last name or the whole name.
  const isWholeName = lastName?.startsWith(`${firstName} `);
  return joinLines(joinNonEmpty(isWholeName ? [lastName] : [firstName, middleName, lastName], ' '));
}

function splitNameWords(name: string): string[] {
  return createSearchKey(name).split(/[\s,.()]+/);
}

/** Reports whether `name` adds nothing to `knownNames`, as "Lind, Dr. Tom" adds nothing to "Tom Lind". */
function isRedundantName(name: string, knownNames: string[]): boolean {
  if (knownNames.includes(name)) {
    return true;
  }
  const knownWords = splitNameWords(knownNames.join(' '));
  const words = splitNameWords(name).filter((word) => !TITLE_OR_INITIAL.test(word));
  return words.length > 0 && words.every((word) => knownWords.includes(word));
}

/** Reads the company and the person, and decides which of the two a "Name" or "Customer" cell is. */
export function readClientNames(reader: RowReader, mapping: ColumnMapping): ClientNames {
  const company = reader.getFirstText('company');
  const contactName = readPersonName(reader.getCells('contactName'));
  const names = { company, contactName, otherName: '' };
  const [nameCell] = reader.getCells('clientName');
  const name = joinLines(nameCell?.text ?? '');
  // Part of a company's name can be its owner's: "Tom Lind" of "Tom Lind Plumbing".
  const isCompanyName = contactName === '' && createSearchKey(name) === createSearchKey(company);
  if (name === '' || isCompanyName || (contactName !== '' && isRedundantName(name, [company, contactName]))) {
    return names;
  }

  // A file with a column for the person and none for the company keeps the company in the name column.
  if (isFieldMapped(mapping, 'contactName') && !isFieldMapped(mapping, 'company')) {
    return { ...names, company: name };
  }
  if (contactName === '') {
    return { ...names, contactName: name };
  }
  const isCustomerName = nameCell?.column.match?.role === 'customerName';
  return company === '' && isCustomerName ? { ...names, company: name } : { ...names, otherName: name };
}
