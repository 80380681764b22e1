import { Pressable, StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { type Client, getClientName } from '@/domain/client';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useWrite } from '@/hooks/useWrite';
import { sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface FavoriteButtonProps {
  client: Client;
}

const STAR_POINTS = '12,2.5 15,8.6 21.7,9.6 16.9,14.3 18,21 12,17.8 6,21 7.1,14.3 2.3,9.6 9,8.6';

export function FavoriteButton({ client }: FavoriteButtonProps) {
  const { colors } = useTheme();
  const { haptics } = useDeviceServices();
  const write = useWrite();

  function toggleFavorite() {
    haptics.playFeedback('selection');
    void write(({ clients }) => clients.setFavorite(client.id, !client.favorite));
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={`Favorite ${getClientName(client)}`}
      aria-checked={client.favorite}
      onPress={toggleFavorite}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Polygon
          points={STAR_POINTS}
          fill={client.favorite ? colors.star : 'none'}
          stroke={client.favorite ? colors.star : colors.inputBorder}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
