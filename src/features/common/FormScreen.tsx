import type { ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { WriteResult } from '@/hooks/useWrite';
import { useStackNavigation } from '@/navigation/routes';

import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The screen closes on success, and keeps its input on failure. */
  onSave: (output: Output) => Promise<WriteResult<unknown>>;
  /** A function receives `closeScreen`, which leaves without the discard prompt, as after a deletion. */
  renderHeaderAction?: (closeScreen: () => void) => ReactNode;
  children: ReactNode;
}

/** A stack screen with a scrolling form, a Save button above the keyboard, and the discard prompt. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  renderHeaderAction,
  children,
}: FormScreenProps<Values, Output>) {
  const navigation = useStackNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { leaveScreen, isLeaving } = useDiscardGuard(isDirty);

  async function saveAndClose(output: Output) {
    if ((await onSave(output)).isSuccess) {
      leaveScreen();
    }
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      headerAction={renderHeaderAction?.(() => leaveScreen())}
      footer={<Button label="Save" isBusy={isLeaving} onPress={() => form.handleSubmit(saveAndClose)()} />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
