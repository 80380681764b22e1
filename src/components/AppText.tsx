import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from '@/theme/fontScale';
import { type ColorName, fontFamilies, textVariants } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
