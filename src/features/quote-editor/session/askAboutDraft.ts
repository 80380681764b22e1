import type { Prompter } from '@/components/sheets/promptContext';
import type { EditorDraft } from '@/domain/editorDraft';
import { formatCount } from '@/domain/formatting';

/** Offers a persisted draft. Resolves with null if the prompt is dismissed, which keeps the draft. */
export function askAboutDraft(prompter: Prompter, { content, isNew }: EditorDraft, cancelLabel: string) {
  const activity = isNew ? 'writing' : 'editing';
  const quoteName = content.title ? `“${content.title}”` : 'a quote';
  return prompter.askChoice({
    title: 'Continue your unsaved quote?',
    message: `You were ${activity} ${quoteName} with ${formatCount(content.lineItems.length, 'item')}, and your changes are still here.`,
    choices: [
      { value: 'resume', label: 'Continue editing' },
      { value: 'discard', label: 'Discard it', variant: 'tinted' },
    ],
    cancelLabel,
  });
}
