import { ListRow } from '@/components/ListRow';
import { formatCount, joinNonEmpty } from '@/domain/formatting';
import { calculatePackagePrices, type PackageWithServices } from '@/domain/library';
import { useFormatters } from '@/hooks/useFormatters';

import { PackagePrices } from './PackagePrices';

interface PackageRowProps {
  servicePackage: PackageWithServices;
  onPress: () => void;
}

export function PackageRow({ servicePackage: { name, description, items }, onPress }: PackageRowProps) {
  const { formatMoney } = useFormatters();
  const prices = calculatePackagePrices(items);
  const serviceCountText = formatCount(items.length, 'service');
  const priceTexts = prices.map(
    ({ amountMinor, currency }) => `${formatMoney(amountMinor, currency)} ${currency}`,
  );

  return (
    <ListRow
      title={name}
      subtitle={joinNonEmpty([serviceCountText, description])}
      accessibilityLabel={[name, serviceCountText, ...priceTexts].join(', ')}
      trailing={<PackagePrices prices={prices} />}
      onPress={onPress}
    />
  );
}
