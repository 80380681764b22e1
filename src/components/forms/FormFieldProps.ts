import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a control to the field `name` of a react-hook-form form, whose schema may transform `Values` to `Output`. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
