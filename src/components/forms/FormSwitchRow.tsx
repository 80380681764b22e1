import { type FieldValues, useController } from 'react-hook-form';

import type { FormFieldProps } from './FormFieldProps';
import { SwitchRow } from './SwitchRow';

interface FormSwitchRowProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  label: string;
  description?: string;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
