import { StyleSheet, View } from 'react-native';

import { useHasRoomForDecoration } from '@/theme/fontScale';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { ScalePressable } from './ScalePressable';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
  dismissal?: { label: string; onPress: () => void };
}

/** A prominent suggestion that leads to another screen. */
export function Banner({ icon, title, message, onPress, dismissal }: BannerProps) {
  const { colors } = useTheme();
  const showsIcon = useHasRoomForDecoration();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentTint }]}>
      <ScalePressable aria-label={`${title}, ${message}`} onPress={() => onPress()} style={styles.content}>
        {showsIcon && <IconTile icon={icon} isSolid />}
        <RowText title={title} subtitle={message} />
        {!dismissal && <Icon name="arrow-right" />}
      </ScalePressable>
      {dismissal && (
        <IconButton
          icon="x"
          size={18}
          color="secondaryText"
          label={dismissal.label}
          onPress={dismissal.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
