import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import type { Option } from '../Option';
import { SegmentedControl } from '../SegmentedControl';
import { FieldLabel } from './FieldLabel';
import type { FormFieldProps } from './FormFieldProps';

interface FormSegmentedFieldProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  label: string;
  options: readonly Option<string>[];
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormSegmentedFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.container}>
      <FieldLabel label={label} />
      <SegmentedControl<string>
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
