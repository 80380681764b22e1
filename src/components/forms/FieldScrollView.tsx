import { createContext, type ReactNode, useCallback, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/theme/tokens';

/** Takes the focused field's container, or null when the field loses focus. */
export const RevealFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FieldScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  /** The height at the bottom of the viewport that a bar covers. */
  coveredBottomHeight?: number;
  children: ReactNode;
}

/** Keeps the focused field, with its label and error, in view, also when the keyboard shrinks the viewport. */
export function FieldScrollView({
  contentStyle,
  coveredBottomHeight = spacing.md,
  children,
}: FieldScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      if (!field || !contentRef.current) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minimumOffset = top + height + coveredBottomHeight - viewport.height;
        const offset = Math.max(minimumOffset, Math.min(viewport.offset, top));
        if (viewport.height > 0 && offset !== viewport.offset) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      });
    },
    [coveredBottomHeight],
  );

  function handleLayout(event: LayoutChangeEvent) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealField(focusedFieldRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // A hardware keyboard can then scroll content that has no controls.
      tabIndex={0}
      onLayout={handleLayout}
      onScroll={(event) => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, styles.content, contentStyle]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { gap: spacing.md },
});
