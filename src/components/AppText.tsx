import { useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { MaxFontScaleContext } from '@/theme/fontScale';
import { type ColorName, fontFamilies, textVariants } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

type TextVariant = keyof typeof textVariants;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Inter's own line height, as a multiple of the font size. */
const NATURAL_LINE_HEIGHT = 1.21;

/** iOS does not shrink a fixed `lineHeight` with the font, and can then draw it at 4 pt. Padding replaces it. */
function getFittedStyle({ lineHeight, ...style }: (typeof textVariants)[TextVariant]): TextStyle {
  return { ...style, paddingVertical: (lineHeight - style.fontSize * NATURAL_LINE_HEIGHT) / 2 };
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
        textProps.adjustsFontSizeToFit ? getFittedStyle(textVariants[variant]) : textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
