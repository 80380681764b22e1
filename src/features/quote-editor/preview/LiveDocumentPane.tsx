import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ReadFallback } from '@/components/ReadFallback';
import type { Repositories } from '@/database/openRepositories';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useRead } from '@/hooks/useRead';
import { sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useReadDraftHtml } from './useReadDraftHtml';
import { useAppStore } from '../state/hooks';
import { selectDraft } from '../state/selectors';

const DEBOUNCE_DELAY_MS = 300;

/** Follows the draft after a pause in typing, because each change reloads a web view. */
function useDebouncedDraft() {
  const store = useAppStore();
  const [draft, setDraft] = useState(() => selectDraft(store.getState()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setDraft(selectDraft(store.getState())), DEBOUNCE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [store]);

  return draft;
}

export function LiveDocumentPane() {
  const { colors } = useTheme();
  const { HtmlPreview } = useDeviceServices();
  const { bottom } = useSafeAreaInsets();
  const draft = useDebouncedDraft();
  const readDraftHtml = useReadDraftHtml();
  const html = useRead(
    useCallback((repositories: Repositories) => readDraftHtml(repositories, draft), [readDraftHtml, draft]),
  );

  return (
    <Screen title="Preview" isFullWidth>
      {html.data === undefined ? (
        <ScreenScrollView>
          <ReadFallback read={html} />
        </ScreenScrollView>
      ) : (
        <Card style={[styles.page, { marginBottom: bottom + sizes.gutter, backgroundColor: colors.paper }]}>
          <HtmlPreview html={html.data} accessibilityLabel="Live document" isInteractive />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: sizes.gutter },
});
