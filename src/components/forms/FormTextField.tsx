import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { FormFieldProps } from './FormFieldProps';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** A field whose error can depend on this one, and is validated again when it changes. */
    dependentName?: FieldPath<Values>;
  };

/** A failed submit focuses the first invalid field, which scrolls it into view. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
