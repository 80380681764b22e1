import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { SectionHeader } from './SectionHeader';

interface SectionProps extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
