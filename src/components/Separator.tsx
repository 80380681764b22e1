import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

export function Separator() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
