import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { rowStyles } from '@/components/RowPressable';
import { useHasRoomForDecoration } from '@/theme/fontScale';

interface HintRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A row of instructions. Unlike a ListRow, it never truncates. */
export function HintRow({ icon, title, text }: HintRowProps) {
  const showsIcon = useHasRoomForDecoration();
  return (
    <View style={rowStyles.row}>
      {showsIcon && <IconTile icon={icon} />}
      <View style={styles.column}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="small" color="secondaryText">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
