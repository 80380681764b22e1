import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { MAX_BAR_FONT_SCALE } from '@/theme/fontScale';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <View collapsable={false} style={[styles.pill, isSelected && { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pressed: { opacity: 0.6 },
  pill: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
