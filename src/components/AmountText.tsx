import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface AmountTextProps extends AppTextProps {
  children: string;
}

/** The longest text that each headline variant shows before it steps down to a smaller one. */
const HEADLINE_STEPS = [
  { variant: 'amount', maxLength: 12 },
  { variant: 'metric', maxLength: 15 },
  { variant: 'title', maxLength: 18 },
] as const;

function selectVariant(variant: AppTextProps['variant'], textLength: number): AppTextProps['variant'] {
  const stepIndex = HEADLINE_STEPS.findIndex((step) => step.variant === variant);
  if (stepIndex < 0) {
    return variant;
  }
  return HEADLINE_STEPS.slice(stepIndex).find((step) => textLength <= step.maxLength)?.variant ?? 'header';
}

/** An amount in tabular figures. It stays on one line, and shrinks instead of truncating. */
export function AmountText({ variant, style, children, ...textProps }: AmountTextProps) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      variant={selectVariant(variant, children.length)}
      style={[styles.amount, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%' },
});
