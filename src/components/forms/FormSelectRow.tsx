import { type FieldValues, useController } from 'react-hook-form';

import type { Option } from '../Option';
import type { FormFieldProps } from './FormFieldProps';
import { SelectRow } from './SelectRow';

interface FormSelectRowProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  label: string;
  options: readonly Option<string | null>[];
}

export function FormSelectRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSelectRowProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SelectRow<string | null> {...rowProps} value={field.value} onChange={field.onChange} />;
}
