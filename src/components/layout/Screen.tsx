import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { BottomBar } from './BottomBar';
import { FloatingButton } from './FloatingButton';
import { ScreenHeader } from './ScreenHeader';
import { PaneWidthContext, ScreenInsetsContext } from './screenInsets';
import { useIsKeyboardCrowding } from './useIsKeyboardCrowding';

interface ScreenProps {
  /** Without a title, the screen has no header. */
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingAction?: { label: string; onPress: () => void };
  /** Uses the whole width instead of a centred column. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of every screen and pane. It handles safe areas, the tab bar and the keyboard. */
export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  floatingAction,
  isFullWidth,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const width = useContext(PaneWidthContext) ?? windowWidth;
  const bottomInset = useContext(BottomTabBarHeightContext) ?? safeArea.bottom;
  const hidesFooter = useIsKeyboardCrowding();

  const edgeInset = Math.max(safeArea.left, safeArea.right);
  const columnInset = isFullWidth ? 0 : (width - sizes.maxColumnWidth) / 2;
  const paddingHorizontal = Math.max(edgeInset + sizes.gutter, columnInset);
  const floatingButtonInset = floatingAction ? sizes.floatingButton + spacing.lg : 0;
  const paddingBottom = (footer ? radii.sheet : bottomInset) + floatingButtonInset + spacing.lg;
  const contentInsets = useMemo(
    () => ({ paddingHorizontal, paddingBottom }),
    [paddingHorizontal, paddingBottom],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { paddingTop: safeArea.top, backgroundColor: colors.page }]}
    >
      <ScreenInsetsContext value={contentInsets}>
        {title !== undefined && (
          <ScreenHeader title={title} onBack={onBack} action={headerAction} edgeInset={edgeInset} />
        )}
        <View style={styles.fill}>{children}</View>
        {footer && !hidesFooter ? <BottomBar bottomInset={bottomInset}>{footer}</BottomBar> : null}
        {floatingAction && (
          <FloatingButton
            {...floatingAction}
            right={edgeInset + spacing.lg}
            bottom={bottomInset + spacing.lg}
          />
        )}
      </ScreenInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
