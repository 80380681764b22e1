import { useColorScheme } from 'react-native';

import { palettes } from './tokens';

const lightTheme = { colors: palettes.light, isDark: false };
const darkTheme = { colors: palettes.dark, isDark: true };

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
