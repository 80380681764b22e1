import type { CurrencyCode } from './currency';
import { ROUNDING_NOTICE } from './currencyChange';
import { joinNonEmpty } from './formatting';
import type { PackageServiceItem, PackageWithServices, Service } from './library';
import { createBlankLineItem, type LineItem } from './lineItem';
import { isRoundedByRedenomination, redenominateAmount } from './money';

/** One future line of a quote: a service on its own, or as part of the package `packageName`. */
export interface LibraryItem extends PackageServiceItem {
  packageName: string | null;
}

/** Returns one item for a service, and one for each service of a package. */
export function expandLibraryEntry(entry: Service | PackageWithServices): LibraryItem[] {
  return 'items' in entry
    ? entry.items.map((item) => ({ ...item, packageName: entry.name }))
    : [{ service: entry, quantity: 1, packageName: null }];
}

/** Copies the service, so later library changes never reach the line. Its price keeps its displayed number. */
export function createLibraryLineItem(
  id: string,
  { service, quantity, packageName }: LibraryItem,
  quoteCurrency: CurrencyCode,
): LineItem {
  return {
    ...createBlankLineItem(id),
    name: service.name,
    description: service.description,
    quantity,
    unit: service.unit,
    unitPriceMinor: redenominateAmount(service.defaultPriceMinor, service.currency, quoteCurrency),
    sourceServiceId: service.id,
    packageName,
  };
}

/** Returns the notice for `items` that are priced in another currency, or null if there are none. */
export function describeOtherCurrencies(items: LibraryItem[], quoteCurrency: CurrencyCode): string | null {
  const services = items.map((item) => item.service).filter(({ currency }) => currency !== quoteCurrency);
  if (services.length === 0) {
    return null;
  }
  const currencies = [...new Set(services.map(({ currency }) => currency))].join(' and ');
  const isRounded = services.some(({ defaultPriceMinor, currency }) =>
    isRoundedByRedenomination(defaultPriceMinor, currency, quoteCurrency),
  );
  return joinNonEmpty(
    [
      `Library prices in ${currencies} keep their numbers and are not converted to ${quoteCurrency}.`,
      isRounded && ROUNDING_NOTICE,
    ],
    ' ',
  );
}
