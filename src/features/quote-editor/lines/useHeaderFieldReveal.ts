import { useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

/** Keeps the focused field of the list's header in view, as FieldScrollView does for a scroll view. */
export function useHeaderFieldReveal(coveredBottomHeight: number) {
  const listRef = useRef<FlatList<string>>(null);
  const headerRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const revealField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      if (field && headerRef.current) {
        field.measureLayout(headerRef.current, (_left, top, _width, height) => {
          const offset = Math.max(0, top + height + coveredBottomHeight - viewportHeightRef.current);
          listRef.current?.scrollToOffset({ offset });
        });
      }
    },
    [coveredBottomHeight],
  );

  function handleViewportHeight(height: number) {
    viewportHeightRef.current = height;
    revealField(focusedFieldRef.current);
  }

  return { listRef, headerRef, revealField, handleViewportHeight };
}
