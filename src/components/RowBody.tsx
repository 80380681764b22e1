import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { RowText } from './RowText';

interface RowBodyProps extends ComponentProps<typeof RowText> {
  value?: string;
  trailing?: ReactNode;
}

/** At the default text size. With less room beside `value` or `trailing`, they wrap below the text. */
const MIN_TEXT_WIDTH = 110;

/** A row's text with its value or trailing element, which wraps below instead of squeezing the text. */
export function RowBody({ value, trailing, ...textProps }: RowBodyProps) {
  const fontScale = useFontScale();
  if (!value && !trailing) {
    return <RowText {...textProps} />;
  }

  const keepsTitleOnOneLine = Boolean(value) && !textProps.subtitle;
  const flexBasis = keepsTitleOnOneLine ? 'auto' : MIN_TEXT_WIDTH * fontScale;
  return (
    <View style={[styles.body, !value && styles.endAligned]}>
      <RowText {...textProps} style={[styles.text, { flexBasis }]} />
      {value ? (
        <AppText variant="small" color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  endAligned: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '100%' },
});
