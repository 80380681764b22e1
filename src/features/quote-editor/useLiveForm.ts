import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';

import { useSchemaForm } from '@/hooks/useSchemaForm';

import { catchRefusal } from './catchRefusal';
import { useAppDispatch } from './state/hooks';
import type { AppThunk } from './store';

/** Text such as "" or "0." is usually the start of a number, so its error waits for the submit. */
const INCOMPLETE_NUMBER = /^[\s0.,]*$/;

/** A form that dispatches `createEdit` with its valid fields on every change, for live totals and autosave. */
export function useLiveForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values> & { shape: z.ZodRawShape },
  defaultValues: DefaultValues<NoInfer<Values>>,
  createEdit: (changes: Partial<NoInfer<Output>>) => AppThunk,
) {
  const dispatch = useAppDispatch();
  const form = useSchemaForm(schema, defaultValues);
  const [hasInvalidField, setHasInvalidField] = useState(false);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  function applyValues(values: FieldValues) {
    const changes: FieldValues = {};
    let isEveryFieldValid = true;
    for (const [name, fieldSchema] of Object.entries(schema.shape)) {
      const result = fieldSchema.safeParse(values[name]);
      if (result.success) {
        changes[name] = result.data;
        continue;
      }
      isEveryFieldValid = false;
      // The last valid text of a number is a wrong value: "1,250" is typed through "1,25".
      const initialValue: unknown = fieldSchema.safeParse(form.formState.defaultValues?.[name]).data;
      if (typeof initialValue === 'number') changes[name] = initialValue;
    }
    setHasInvalidField(!isEveryFieldValid);
    const edit = createEdit(changes as Partial<Output>);
    setRefusalMessage(catchRefusal(() => dispatch(edit)).refusalMessage);
  }

  const handleChange = useEffectEvent((values: FieldValues, name: string) => {
    applyValues(values);
    const fieldName = name as FieldPath<Values>;
    if (!INCOMPLETE_NUMBER.test(String(values[name])) || form.getFieldState(fieldName).invalid) {
      void form.trigger(fieldName);
    }
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name, type }) => type === 'change' && name && handleChange(values, name),
      }),
    [form],
  );

  return {
    form,
    /** Why the valid fields were not applied: together they exceed a limit of the quote. */
    refusalMessage,
    hasUnappliedInput: hasInvalidField || refusalMessage !== null,
    /** Sets the form and the draft to `values`, or back to the default values. */
    resetInput(values?: Values) {
      form.reset(values);
      applyValues(form.getValues());
    },
  };
}

export type LiveForm<Values extends FieldValues, Output> = ReturnType<typeof useLiveForm<Values, Output>>;
