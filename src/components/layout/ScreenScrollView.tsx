import type { ReactNode } from 'react';

import { spacing } from '@/theme/tokens';

import { useScreenInsets } from './screenInsets';
import { FieldScrollView } from '../forms/FieldScrollView';

interface ScreenScrollViewProps {
  children: ReactNode;
}

/** The scrolling content of a Screen, with its children evenly spaced. */
export function ScreenScrollView({ children }: ScreenScrollViewProps) {
  const insets = useScreenInsets();
  return (
    <FieldScrollView
      contentStyle={[insets, { paddingTop: spacing.xs }]}
      coveredBottomHeight={insets.paddingBottom}
    >
      {children}
    </FieldScrollView>
  );
}
