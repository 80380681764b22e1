import { z } from 'zod/v3';

import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import type { EditorDraft } from '@/domain/editorDraft';
import { shortTextSchema } from '@/domain/valueSchemas';
import { useStackNavigation } from '@/navigation/routes';

import { QuoteHeader } from './details/QuoteHeader';
import { EditorFooter } from './EditorFooter';
import { FrequentServiceChips } from './library/FrequentServiceChips';
import { AddItemButtons } from './lines/AddItemButtons';
import { ItemsHeader } from './lines/ItemsHeader';
import { LineItemList } from './lines/LineItemList';
import { LineItemSheet } from './lines/LineItemSheet';
import { useLineItemSheet } from './lines/useLineItemSheet';
import { PreviewButton } from './preview/PreviewButton';
import { QuoteOptions } from './pricing/QuoteOptions';
import { useSessionClosing } from './session/useSessionClosing';
import { changeContent } from './state/edits';
import { useLiveForm } from './useLiveForm';

interface QuoteFormProps {
  initialDraft: EditorDraft;
}

const titleSchema = z.object({ title: shortTextSchema });

/** The layout of the editor. Each part subscribes to its own fields, so typing does not re-render this. */
export function QuoteForm({ initialDraft: { isNew, content } }: QuoteFormProps) {
  const navigation = useStackNavigation();
  const { saveQuote, hasAutosaveFailed } = useSessionClosing();
  const { sheet, openLineItem, addCustomItem, closeSheet } = useLineItemSheet();
  const { form: titleForm } = useLiveForm(titleSchema, { title: content.title }, changeContent);

  return (
    <Screen
      title={isNew ? 'New quote' : 'Edit quote'}
      onBack={navigation.goBack}
      headerAction={<PreviewButton />}
      footer={<EditorFooter onSave={(options) => titleForm.handleSubmit(() => saveQuote(options))()} />}
    >
      <LineItemList
        onPressLineItem={openLineItem}
        header={
          <>
            {hasAutosaveFailed && (
              <Notice
                tone="warning"
                message="Your changes aren’t being kept as you type. Save before you leave the app."
              />
            )}
            <QuoteHeader isNew={isNew} titleControl={titleForm.control} />
            <ItemsHeader />
          </>
        }
        footer={
          <>
            <FrequentServiceChips />
            <AddItemButtons onAddCustomItem={addCustomItem} />
            <QuoteOptions />
          </>
        }
      />
      {sheet && <LineItemSheet {...sheet} onClose={closeSheet} />}
    </Screen>
  );
}
