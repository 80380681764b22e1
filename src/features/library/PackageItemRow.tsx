import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/IconButton';
import { RowText } from '@/components/RowText';
import { formatUnitLabel, joinNonEmpty } from '@/domain/formatting';
import type { PackageInput, Service } from '@/domain/library';
import { useFormatters } from '@/hooks/useFormatters';
import { useFontScale } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import type { PackageFormValues } from './packageFormSchema';

interface PackageItemRowProps {
  control: Control<PackageFormValues, unknown, PackageInput>;
  index: number;
  service: Service;
  onRemove: () => void;
}

/** At the default text size. With less room beside the quantity, it wraps below the text. */
const MIN_TEXT_WIDTH = 110;
const QUANTITY_WIDTH = 104;
/** Skips the field's label, which aligns the button with the input. */
const REMOVE_BUTTON_OFFSET = 26;

export function PackageItemRow({ control, index, service, onRemove }: PackageItemRowProps) {
  const { formatMoney } = useFormatters();
  const fontScale = useFontScale();
  const price = formatMoney(service.defaultPriceMinor, service.currency);

  return (
    <View style={styles.row}>
      <RowText
        title={service.name}
        subtitle={joinNonEmpty([price, formatUnitLabel(service.unit)], ' ')}
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      />
      <View style={styles.controls}>
        <FormTextField
          control={control}
          name={`items.${index}.quantity`}
          label="Quantity"
          accessibilityLabel={`Quantity of ${service.name}`}
          kind="decimal"
          style={{ width: QUANTITY_WIDTH * fontScale }}
        />
        <View style={{ marginTop: REMOVE_BUTTON_OFFSET * fontScale }}>
          <IconButton
            icon="x"
            size={18}
            color="secondaryText"
            label={`Remove ${service.name}`}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
  controls: { flexDirection: 'row' },
});
