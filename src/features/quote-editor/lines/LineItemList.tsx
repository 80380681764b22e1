import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { shallowEqual } from 'react-redux';

import { RevealFieldContext } from '@/components/forms/FieldScrollView';
import { useScreenInsets } from '@/components/layout/screenInsets';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { sizes, spacing } from '@/theme/tokens';

import { LineItemRow } from './LineItemRow';
import { useHeaderFieldReveal } from './useHeaderFieldReveal';
import { moveLineItem } from '../state/edits';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectLineItems } from '../state/selectors';

interface LineItemListProps {
  header: ReactElement;
  footer: ReactElement;
  onPressLineItem: (lineItemId: string) => void;
}

/**
 * The list's scroll gesture and the library's pan gesture activate at the same distance by default, and the
 * first cancels the other. A shorter distance lets the pan win in the column of handles.
 */
const DRAG_ACTIVATION_DISTANCE = 2;

/** The editor's root list. Its data is only the ids, so typing in a line does not re-render it. */
export function LineItemList({ header, footer, onPressLineItem }: LineItemListProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const insets = useScreenInsets();
  const lineItemIds = useAppSelector((state) => selectLineItems(state).map(({ id }) => id), shallowEqual);
  const { listRef, headerRef, revealField, handleViewportHeight } = useHeaderFieldReveal(
    insets.paddingBottom,
  );

  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) => (
      <LineItemRow lineItemId={item} isDragged={isActive} onDragStart={drag} onPress={onPressLineItem} />
    ),
    [onPressLineItem],
  );

  return (
    <DraggableFlatList
      ref={listRef}
      testID="line-item-list"
      data={lineItemIds}
      keyExtractor={(lineItemId) => lineItemId}
      renderItem={renderRow}
      // The pan gesture starts only in the column of handles, so it never competes with chips or swipe-back.
      dragHitSlop={{ left: -insets.paddingHorizontal, width: sizes.touchTarget }}
      activationDistance={lineItemIds.length > 1 ? DRAG_ACTIVATION_DISTANCE : undefined}
      autoscrollThreshold={sizes.touchTarget}
      onDragBegin={() => haptics.playFeedback('dragStart')}
      onDragEnd={({ from, to }) => dispatch(moveLineItem(from, to))}
      onContainerLayout={({ layout }) => handleViewportHeight(layout.height)}
      ListHeaderComponent={
        <View ref={headerRef} collapsable={false} style={styles.header}>
          <RevealFieldContext value={revealField}>{header}</RevealFieldContext>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, lineItemIds.length > 0 && styles.footerAfterRows]}>{footer}</View>
      }
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={insets}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm },
  footer: { gap: spacing.md },
  footerAfterRows: { paddingTop: spacing.md },
});
