import { z } from 'zod/v3';

import { FormTextField } from '@/components/forms/FormTextField';
import { longTextSchema } from '@/domain/valueSchemas';

import { LiveFormSheet } from '../LiveFormSheet';
import { changeContent } from '../state/edits';
import { useContentFields } from '../state/hooks';
import { useLiveForm } from '../useLiveForm';

interface NotesSheetProps {
  onClose: () => void;
}

const notesSchema = z.object({ notes: longTextSchema, terms: longTextSchema });

export function NotesSheet({ onClose }: NotesSheetProps) {
  const liveForm = useLiveForm(notesSchema, useContentFields('notes', 'terms'), changeContent);
  const fieldProps = { control: liveForm.form.control, kind: 'multiline', lineCount: 4 } as const;

  return (
    <LiveFormSheet title="Notes and terms" liveForm={liveForm} onClose={onClose}>
      <FormTextField {...fieldProps} name="notes" label="Notes" hint="Printed on the quote." />
      <FormTextField {...fieldProps} name="terms" label="Terms" hint="Changes apply to this quote only." />
    </LiveFormSheet>
  );
}
