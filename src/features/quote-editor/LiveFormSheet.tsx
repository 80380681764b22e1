import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheets/Sheet';
import { joinNonEmpty } from '@/domain/formatting';

import type { LiveForm } from './useLiveForm';

interface LiveFormSheetProps<Values extends FieldValues, Output> {
  title: string;
  liveForm: LiveForm<Values, Output>;
  /** A live amount, shown on the Done button because the sheet covers the totals. */
  amountLabel?: string;
  headerAction?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Valid input is already in the draft, so dismissing keeps it. Other input is discarded only after a prompt. */
export function LiveFormSheet<Values extends FieldValues, Output>({
  liveForm: { form, refusalMessage, hasUnappliedInput, resetInput },
  amountLabel,
  onClose,
  ...sheetProps
}: LiveFormSheetProps<Values, Output>) {
  function dismissSheet() {
    if (hasUnappliedInput) resetInput();
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={hasUnappliedInput}
      onClose={dismissSheet}
      footer={
        <>
          {refusalMessage && <Notice tone="danger" message={refusalMessage} />}
          <Button
            label={joinNonEmpty(['Done', !hasUnappliedInput && amountLabel])}
            isDisabled={refusalMessage !== null}
            onPress={() => void form.handleSubmit(() => onClose())()}
          />
        </>
      }
    />
  );
}
