import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Replaces the default, which fills the rest of the row. */
  style?: StyleProp<ViewStyle>;
}

/** At the default text size. */
const MAX_LINE_COUNT = 2;

/** A row's title over its subtitle. A title alone is in regular weight. */
export function RowText({ title, subtitle, titleColor, style = styles.column }: RowTextProps) {
  const lineCount = Math.ceil(MAX_LINE_COUNT * useFontScale());
  return (
    <View style={style}>
      <AppText
        weight={subtitle === undefined ? 'regular' : 'semibold'}
        color={titleColor}
        numberOfLines={lineCount}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" color="secondaryText" numberOfLines={lineCount}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
