import { useEffect, useEffectEvent, useState } from 'react';

import { usePrompt } from '@/components/sheets/promptContext';
import { calculateTotals } from '@/domain/totals';
import { useDataStore } from '@/hooks/dataStore';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';
import type { Read } from '@/hooks/useRead';
import type { StackScreenProps } from '@/navigation/routes';

import { askAboutDraft } from './askAboutDraft';
import {
  readNewQuoteStart,
  readResumedStart,
  readSavedQuoteStart,
  type SessionStart,
} from './readSessionStart';
import { useDiscardDraft } from './useDiscardDraft';
import { sessionOpened } from '../state/editorSlice';
import { useAppDispatch } from '../state/hooks';

type Opening = Read<SessionStart | null>;

/** Fills the store for the route's parameters. Unlike useRead it never reloads, which would reset the input. */
export function useSessionOpening({ navigation, route }: StackScreenProps<'QuoteEditor'>): Opening {
  const { repositories } = useDataStore();
  const { ids } = useDeviceServices();
  const { getToday } = useFormatters();
  const prompter = usePrompt();
  const discardDraft = useDiscardDraft();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Omit<Opening, 'retry'>>({ data: undefined, hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  const readStart = useEffectEvent(async (): Promise<SessionStart | null | 'cancelled'> => {
    const { quoteId, clientId = null, resumeDraft } = route.params ?? {};
    // Only one draft is persisted, and this editor's autosave would replace it.
    const draft = await repositories.editorDrafts.getEditorDraft();
    if (draft) {
      const answer = resumeDraft ? 'resume' : await askAboutDraft(repositories, prompter, draft, 'Cancel');
      if (answer === 'resume') return readResumedStart(repositories, draft, ids);
      if (answer === null || !(await discardDraft())) return 'cancelled';
    }
    return quoteId === undefined
      ? readNewQuoteStart(repositories, { quoteId: ids.createId(), clientId, issueDate: getToday() })
      : readSavedQuoteStart(repositories, quoteId);
  });

  useEffect(() => {
    let isMounted = true;
    async function openSession() {
      const start = await readStart();
      if (!isMounted) return;
      if (start === 'cancelled') return navigation.goBack();
      if (start) dispatch(sessionOpened({ ...start, totals: calculateTotals(start.draft.content) }));
      setResult({ data: start, hasFailed: false });
    }
    openSession().catch(() => setResult({ data: undefined, hasFailed: true }));
    return () => {
      isMounted = false;
    };
  }, [dispatch, navigation, retryCount]);

  return { ...result, retry: () => setRetryCount((count) => count + 1) };
}
