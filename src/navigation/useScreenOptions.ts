import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

interface ScreenOptions {
  stackOptions: NativeStackNavigationOptions;
  tabOptions: BottomTabNavigationOptions;
}

/** Screens draw their own header, because a tablet shows two of them side by side. */
export function useScreenOptions(): ScreenOptions {
  const isMotionReduced = useReducedMotion();
  return {
    // Every screen is a card: sheets and toasts would render behind an iOS modal.
    stackOptions: { headerShown: false, animation: isMotionReduced ? 'none' : 'slide_from_right' },
    tabOptions: { headerShown: false, animation: isMotionReduced ? 'none' : 'fade' },
  };
}
