import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

interface ChipRowProps {
  children: ReactNode;
}

/** Chips that scroll sideways, into the page gutter on both sides. */
export function ChipRow({ children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
