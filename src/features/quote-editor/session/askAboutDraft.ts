import type { Prompter } from '@/components/sheets/promptContext';
import type { Repositories } from '@/database/openRepositories';
import { getClientName } from '@/domain/client';
import type { EditorDraft } from '@/domain/editorDraft';
import { formatCount } from '@/domain/formatting';

/** Offers a persisted draft. Resolves with null if the prompt is dismissed, which keeps the draft. */
export async function askAboutDraft(
  { clients }: Repositories,
  prompter: Prompter,
  { content, isNew }: EditorDraft,
  cancelLabel: string,
) {
  const client = content.clientId === null ? null : await clients.getClient(content.clientId);
  const recipient = client ? ` for ${getClientName(client)}` : '';
  const activity = isNew ? 'writing' : 'editing';
  const quoteName = content.title ? `“${content.title}”` : 'a quote';
  return prompter.askChoice({
    title: 'Continue your unsaved quote?',
    message: `You were ${activity} ${quoteName}${recipient} with ${formatCount(content.lineItems.length, 'item')}, and your changes are still here.`,
    choices: [
      { value: 'resume', label: 'Continue editing' },
      { value: 'discard', label: 'Discard it', variant: 'tinted' },
    ],
    cancelLabel,
  });
}
