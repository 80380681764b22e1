import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, MAX_TITLE_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { sizes, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { FieldScrollView } from '../forms/FieldScrollView';
import { IconButton } from '../IconButton';
import { useIsKeyboardCrowding } from '../layout/useIsKeyboardCrowding';
import { Separator } from '../Separator';
import { SHEET_HANDLE_HEIGHT } from './SheetHandle';

export interface SheetContentProps {
  title: string;
  onClose: () => void;
  /** Shown before the close button. */
  headerAction?: ReactNode;
  /** Fixed under the title, for search and filters. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * `form`: padded content that scrolls. `rows`: the same without side padding.
   * `list`: a sheet of full height that `children`, a virtualized list, fill.
   */
  layout?: 'form' | 'rows' | 'list';
  children?: ReactNode;
}

export function SheetContent({
  title,
  onClose,
  headerAction,
  toolbar,
  footer,
  layout = 'form',
  children,
}: SheetContentProps) {
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const maxHeight = useWindowDimensions().height - safeArea.top - SHEET_HANDLE_HEIGHT - spacing.sm;
  const hidesBars = useIsKeyboardCrowding();
  // The padding grows the sheet by the keyboard's height, which lifts its content above the keyboard.
  const paddingBottom = Math.max(keyboardHeight, safeArea.bottom) + spacing.md;

  return (
    <View style={{ maxHeight, height: layout === 'list' ? maxHeight : undefined, paddingBottom }}>
      <MaxFontScaleContext value={MAX_TITLE_FONT_SCALE}>
        <View style={[styles.header, hidesBars && styles.hidden]}>
          <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {headerAction}
          <IconButton icon="x" color="secondaryText" label="Close" onPress={onClose} />
        </View>
        {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
      </MaxFontScaleContext>
      {layout === 'list' ? (
        <>
          <View style={styles.fill}>{children}</View>
          {footer ? <Separator /> : null}
        </>
      ) : (
        <FieldScrollView contentStyle={layout === 'form' ? styles.formContent : styles.rowsContent}>
          {children}
        </FieldScrollView>
      )}
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {footer && !hidesBars ? <View style={styles.bar}>{footer}</View> : null}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  bar: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
  formContent: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  rowsContent: { gap: 0 },
});
