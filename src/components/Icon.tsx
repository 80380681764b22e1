import Feather from '@expo/vector-icons/Feather';

import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
