import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/IconButton';
import { RowText } from '@/components/RowText';
import { formatUnitLabel, joinNonEmpty } from '@/domain/formatting';
import type { PackageInput, Service } from '@/domain/library';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import type { PackageFormValues } from './packageFormSchema';

interface PackageItemRowProps {
  control: Control<PackageFormValues, unknown, PackageInput>;
  index: number;
  service: Service;
  onRemove: () => void;
}

export function PackageItemRow({ control, index, service, onRemove }: PackageItemRowProps) {
  const { formatMoney } = useFormatters();
  const price = formatMoney(service.defaultPriceMinor, service.currency);
  return (
    <View style={styles.row}>
      <RowText title={service.name} subtitle={joinNonEmpty([price, formatUnitLabel(service.unit)], ' ')} />
      <FormTextField
        control={control}
        name={`items.${index}.quantity`}
        label="Quantity"
        accessibilityLabel={`Quantity of ${service.name}`}
        kind="decimal"
        style={styles.quantity}
      />
      <View style={styles.removal}>
        <IconButton
          icon="x"
          size={18}
          color="secondaryText"
          label={`Remove ${service.name}`}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingVertical: spacing.md },
  quantity: { width: '30%', maxWidth: 160, marginLeft: spacing.sm },
  // The margin skips the field's label, which aligns the button with the input.
  removal: { alignSelf: 'flex-start', marginTop: spacing.xxl + 2 },
});
