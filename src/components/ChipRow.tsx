import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { useScreenInsets } from './layout/screenInsets';

interface ChipRowProps {
  children: ReactNode;
}

/** Chips that scroll sideways, to the edges of their screen or sheet. */
export function ChipRow({ children }: ChipRowProps) {
  const { paddingHorizontal } = useScreenInsets();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -paddingHorizontal }]}
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
});
