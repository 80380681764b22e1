import { CURRENCY_CODES } from '@/domain/currency';
import { createSearchKey } from '@/domain/textKeys';

import { type ColumnRole, type CsvKind, FIELD_BY_ROLE } from './csvFields';
import { ADDRESS_PREFIXES, HEADER_SYNONYMS } from './headerSynonyms';
import { splitPriceText } from './priceText';

export interface HeaderMatch {
  role: ColumnRole;
  /** Position in the synonym table; a lower rank is preferred. */
  rank: number;
  /** Index into `ADDRESS_PREFIXES`; 0 for a column that is not part of an address. */
  addressIndex: number;
}

const MAX_HEADER_LENGTH = 60;
const UNPREFIXED_ADDRESS_INDEX = ADDRESS_PREFIXES.findIndex((prefixes) => prefixes.includes(''));
const PARENTHESIZED_TEXT = /[([].*[)\]]/;
/** A qualifier that makes "Phone (fax)" or "Price (cents)" another kind of column. */
const EXCLUDING_QUALIFIER = /fax|cent|pence|minor|purchase|cost/i;
const PRICE_WORD = /price|prix|preis|precio/i;
const OTHER_PRICE_WORD = /buy|supplier|trade|wholesale|achat|einkauf|compra|total|gesamt|level|\bid\b/i;
const ENTITY_PREFIX = /^(client|customer|contact|product|item|service)/;
const CURRENCY_SUFFIX = new RegExp(`(in|en)?(euros?|${CURRENCY_CODES.join('|')})$`, 'i');

const matchIndexCache = new Map<CsvKind, Map<string, HeaderMatch>>();

export function createHeaderKey(header: string): string {
  return createSearchKey(header).replace(/[^\p{L}\d]/gu, '');
}

function buildMatchIndex(kind: CsvKind): Map<string, HeaderMatch> {
  const matchByKey = new Map<string, HeaderMatch>();
  const prefixKeys = ADDRESS_PREFIXES.map((prefixes) => prefixes.map(createHeaderKey));
  let rank = 0;
  for (const [role, synonyms] of Object.entries(HEADER_SYNONYMS[kind]) as [ColumnRole, string][]) {
    const prefixGroups = FIELD_BY_ROLE[role] === 'address' ? prefixKeys : [['']];
    for (const synonym of synonyms.split('|')) {
      const synonymKey = createHeaderKey(synonym);
      rank += 1;
      for (const [addressIndex, prefixes] of prefixGroups.entries()) {
        prefixes
          .filter((prefix) => prefix !== '' || !synonym.includes('+'))
          .filter((prefix) => !matchByKey.has(prefix + synonymKey))
          .forEach((prefix) => matchByKey.set(prefix + synonymKey, { role, rank, addressIndex }));
      }
    }
  }
  return matchByKey;
}

function getMatchIndex(kind: CsvKind): Map<string, HeaderMatch> {
  const matchByKey = matchIndexCache.get(kind) ?? buildMatchIndex(kind);
  matchIndexCache.set(kind, matchByKey);
  return matchByKey;
}

/** Looks `header` up as written, then without the decoration in "Client Street" or "Price (EUR)". */
export function matchHeader(header: string, kind: CsvKind): HeaderMatch | null {
  const trimmedHeader = header.trim();
  if (trimmedHeader === '' || trimmedHeader.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const matchByKey = getMatchIndex(kind);
  const exactMatch = matchByKey.get(createHeaderKey(trimmedHeader));
  if (exactMatch || EXCLUDING_QUALIFIER.test(trimmedHeader)) {
    return exactMatch ?? null;
  }
  const baseKey = createHeaderKey(trimmedHeader.replace(PARENTHESIZED_TEXT, '')).replace(CURRENCY_SUFFIX, '');
  return matchByKey.get(baseKey) ?? matchByKey.get(baseKey.replace(ENTITY_PREFIX, '')) ?? null;
}

/** Recognizes the many variations, such as "Our price" and "Price per hour", that no table can list. */
function isSellingPriceColumn(header: string, sampleValue: string): boolean {
  return (
    PRICE_WORD.test(header) &&
    !EXCLUDING_QUALIFIER.test(header) &&
    !OTHER_PRICE_WORD.test(header) &&
    splitPriceText(sampleValue) !== null
  );
}

/** In typed sheets, "Contact" often holds a phone number or an email, and "Item" a line number. */
function matchColumn(header: string, sampleValue: string, kind: CsvKind): HeaderMatch | null {
  const match = matchHeader(header, kind);
  if (!match && kind === 'service' && isSellingPriceColumn(header, sampleValue)) {
    return { role: 'price', rank: Number.MAX_SAFE_INTEGER, addressIndex: 0 };
  }
  if (match?.role === 'contactName' && /^(contact|kontakt|contacto)$/.test(createHeaderKey(header))) {
    const role = /^\S+@/.test(sampleValue) ? 'email' : /^[\d+(]/.test(sampleValue) ? 'phone' : match.role;
    return { ...match, role, rank: role === match.role ? match.rank : Number.MAX_SAFE_INTEGER };
  }
  const isLineNumber = match && createHeaderKey(header) === 'item' && /^\d[\d.]*$/.test(sampleValue);
  return isLineNumber ? { ...match, role: 'itemCode', rank: Number.MAX_SAFE_INTEGER } : match;
}

/** In "Billing address, City, Zip", the unprefixed columns belong to the billing address. */
function mergeUnprefixedAddress(matches: (HeaderMatch | null)[]): (HeaderMatch | null)[] {
  const streetIndexes = matches.flatMap((match) => (match?.role === 'street' ? match.addressIndex : []));
  if (streetIndexes.length === 0 || streetIndexes.includes(UNPREFIXED_ADDRESS_INDEX)) {
    return matches;
  }
  const addressIndex = Math.min(...streetIndexes);
  return matches.map((match) =>
    match?.addressIndex === UNPREFIXED_ADDRESS_INDEX ? { ...match, addressIndex } : match,
  );
}

/** Matches a whole header row, where the other headers decide what "Name" and "Contact name" mean. */
export function matchHeaders(
  headers: string[],
  sampleValues: string[],
  kind: CsvKind,
): (HeaderMatch | null)[] {
  const matches = headers.map((header, index) => matchColumn(header, sampleValues[index] ?? '', kind));
  const roles = new Set(matches.map((match) => match?.role));

  function resolveRole(role: ColumnRole, header: string): ColumnRole {
    // "Vorname, Name" and "Nombre, Apellidos" are the two parts of one name.
    if (role === 'displayName' && roles.has('firstName') !== roles.has('lastName')) {
      const isBareName = /^(name|nom|nombre)$/.test(createHeaderKey(header));
      return isBareName ? (roles.has('firstName') ? 'lastName' : 'firstName') : role;
    }
    // Xero and Zoho call the customer itself a contact, and name the person in separate columns.
    if (createHeaderKey(header) === 'contactname' && roles.has('firstName')) {
      return 'customerName';
    }
    // A price list without a name column names its entries in the description.
    if (role === 'description' && !roles.has('serviceName') && !roles.has('qualifiedName')) {
      return /descrip|beschreibung/.test(createHeaderKey(header)) ? 'serviceName' : role;
    }
    return role;
  }

  return mergeUnprefixedAddress(
    matches.map((match, index) => match && { ...match, role: resolveRole(match.role, headers[index] ?? '') }),
  );
}
