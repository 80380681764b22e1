import { type Control, useWatch } from 'react-hook-form';

import { ListRow } from '@/components/ListRow';
import type { PackageInput } from '@/domain/library';
import { useFormatters } from '@/hooks/useFormatters';

import { calculateFormPrices, type PackageFormValues } from './packageFormSchema';
import { PackagePrices } from './PackagePrices';

interface PackageTotalRowProps {
  control: Control<PackageFormValues, unknown, PackageInput>;
}

export function PackageTotalRow({ control }: PackageTotalRowProps) {
  const { decimalSeparator } = useFormatters();
  const prices = calculateFormPrices(useWatch({ control, name: 'items' }), decimalSeparator);
  return prices ? (
    <ListRow title="Total" trailing={<PackagePrices prices={prices} variant="title" />} />
  ) : (
    <ListRow title="Total" value="Check the quantities" />
  );
}
