import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { rowStyles } from '@/components/RowPressable';
import { TextButton } from '@/components/TextButton';
import { useHasRoomForDecoration } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

interface DetailRowProps {
  icon: IconName;
  label: string;
  text: string;
}

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 240;

/** A labelled, selectable text. A long one starts collapsed, so that the quote history stays in reach. */
export function DetailRow({ icon, label, text }: DetailRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const showsIcon = useHasRoomForDecoration();
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View style={rowStyles.row}>
      {showsIcon && (
        <View style={styles.icon}>
          <Icon name={icon} color="secondaryText" />
        </View>
      )}
      <View style={styles.column}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {text}
        </AppText>
        {isLong && (
          <View style={styles.toggle}>
            <TextButton
              label={isExpanded ? 'Show less' : 'Show all'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', paddingTop: spacing.sm },
  column: { flex: 1 },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
});
