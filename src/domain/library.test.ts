import { calculatePackagePrices, packageInputSchema } from './library';
import { buildServiceInput } from '../../test/builders';

it('sums a package per currency, rounding each item', () => {
  const items = [
    { service: buildServiceInput({ defaultPriceMinor: 190 }), quantity: 1.15 },
    { service: buildServiceInput({ defaultPriceMinor: 333, currency: 'JPY' }), quantity: 4.5 },
    { service: buildServiceInput({ defaultPriceMinor: 1000 }), quantity: 2 },
  ];

  expect(calculatePackagePrices(items)).toEqual([
    { currency: 'USD', amountMinor: 2219 },
    { currency: 'JPY', amountMinor: 1499 },
  ]);
});

it('limits a package to 500 services', () => {
  const parsePackage = (itemCount) =>
    packageInputSchema.safeParse({
      name: 'Fit-out',
      description: '',
      items: Array(itemCount).fill({ serviceId: 'service-1', quantity: 1 }),
    });

  expect(parsePackage(500).success).toBe(true);
  expect(parsePackage(501).error.issues[0].message).toBe('A package holds at most 500 services.');
});
