import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, isLarge = false }: AvatarProps) {
  const { colors } = useTheme();
  const size = isLarge ? 72 : 40;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentTint }]}
    >
      <AppText
        variant={isLarge ? 'metric' : 'small'}
        weight="semibold"
        color="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
