import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="secondaryText"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && (
        <View style={styles.action}>
          <MaxFontScaleContext value={MAX_TITLE_FONT_SCALE}>
            <TextButton label={action.label} onPress={action.onPress} />
          </MaxFontScaleContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
  // The touch target overlaps the row's padding, so that headers with and without an action are equally high.
  action: { marginVertical: -14, marginRight: -spacing.sm },
});
