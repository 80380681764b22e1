import { joinNonEmpty } from '@/domain/formatting';

import type { MappedCell } from './columnMapping';
import { type ColumnRole, FIELD_BY_ROLE } from './csvFields';
import type { HeaderMatch } from './headerMatching';

type AddressParts = Partial<Record<ColumnRole, string>>;

/** Wave's "shipping_address" column is a flag. */
const BOOLEAN_TEXT = /^(true|false)$/i;

function getAddressMatch({ column: { match } }: MappedCell): HeaderMatch | null {
  return match && FIELD_BY_ROLE[match.role] === 'address' ? match : null;
}

function formatAddress(parts: AddressParts): string {
  const cityText = joinNonEmpty([parts.leadingPostalCode, parts.city], ' ');
  const localityLine = joinNonEmpty([joinNonEmpty([cityText, parts.region], ', '), parts.postalCode], ' ');
  const streetLines = parts.houseNumber
    ? (parts.street ?? '').replace(/$/m, () => ` ${parts.houseNumber}`).trim()
    : parts.street;
  return joinNonEmpty([streetLines, localityLine, parts.country], '\n');
}

/** Assembles each distinct address in `cells` (billing, home, shipping and so on), preferred address first. */
export function readAddresses(cells: MappedCell[]): string[] {
  const partsByAddressIndex = new Map<number, AddressParts>();
  const addressCells = cells.filter(({ text }) => !BOOLEAN_TEXT.test(text));
  // A column that the user added has no address role, and becomes one more line of the preferred address.
  const defaultMatch = {
    role: 'street' as const,
    addressIndex: addressCells.map(getAddressMatch).find(Boolean)?.addressIndex ?? 0,
  };
  for (const cell of addressCells) {
    const { role, addressIndex } = getAddressMatch(cell) ?? defaultMatch;
    const parts = partsByAddressIndex.get(addressIndex) ?? {};
    parts[role] = joinNonEmpty([parts[role], cell.text], '\n');
    partsByAddressIndex.set(addressIndex, parts);
  }

  const addresses = [...partsByAddressIndex.values()];
  // Programs fill in a default country for addresses that are otherwise blank.
  const detailedAddresses = addresses.filter((parts) =>
    Object.keys(parts).some((role) => role !== 'country'),
  );
  const texts = (detailedAddresses.length > 0 ? detailedAddresses : addresses).flatMap((parts) =>
    parts.fullAddress ? parts.fullAddress.split(' ::: ') : formatAddress(parts),
  );
  return [...new Set(texts)];
}
