import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * A form that validates with `schema` on submit, and then on each change; `mode` onChange validates from the start.
 * handleSubmit receives the schema's output.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  mode: 'onSubmit' | 'onChange' = 'onSubmit',
) {
  // The zod resolver would add zod 4's core to the bundle; this one does not.
  return useForm<Values, unknown, Output>({ resolver: standardSchemaResolver(schema), defaultValues, mode });
}
