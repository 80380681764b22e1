import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  isSolid?: boolean;
  isRound?: boolean;
}

export function IconTile({ icon, isSolid = false, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  const appearance = {
    backgroundColor: isSolid ? colors.primary : colors.accentTint,
    borderRadius: isRound ? radii.full : radii.input,
  };
  return (
    <View style={[styles.tile, appearance]}>
      <Icon name={icon} color={isSolid ? 'onPrimary' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
});
