import { type BottomTabBarProps, BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { getBarShadow, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { TabParamList } from './routes';
import { TabBarItem } from './TabBarItem';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'bar-chart-2',
  Quotes: 'file-text',
  Clients: 'users',
  Library: 'layers',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, isDark } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isBlurred = Platform.OS === 'ios';
  const padding = {
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left + spacing.xs,
    paddingRight: insets.right + spacing.xs,
  };

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, styles.corners, { boxShadow: getBarShadow(colors.border) }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.corners, styles.clip]}>
        {isBlurred && (
          <BlurView intensity={80} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
        )}
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.card, opacity: isBlurred ? 0.8 : 1 }]}
        />
      </View>
      <View role="tablist" style={[styles.items, padding]}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            label={route.name}
            icon={TAB_ICONS[route.name as keyof TabParamList]}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  corners: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  clip: { overflow: 'hidden' },
  items: { flexDirection: 'row' },
});
