import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { TopSheetIdContext } from './sheetStack';

interface SheetOverlayProps {
  sheetId: string;
  title: string;
  canSwipeDown: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

const FADE_DURATION_MS = 150;

/** The scrim and the sliding panel of a sheet, with every way to dismiss it. */
export function SheetOverlay({ sheetId, title, canSwipeDown, onDismiss, children }: SheetOverlayProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isTopSheet = useContext(TopSheetIdContext) === sheetId;

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (isTopSheet && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
      return () => subscription.remove();
    }
  }, [isTopSheet]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <BottomSheet
        // With the library's defaults, a screen reader treats the whole sheet as one adjustable control.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={canSwipeDown}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        onClose={onDismiss}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        style={{ marginHorizontal: Math.max(0, (width - sizes.maxColumnWidth) / 2) }}
      >
        <BottomSheetView>{children}</BottomSheetView>
      </BottomSheet>
    </Animated.View>
  );
}
