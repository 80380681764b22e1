import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCell } from '@/components/ListCell';
import { Pill } from '@/components/Pill';
import { RowPressable } from '@/components/RowPressable';
import { joinNonEmpty } from '@/domain/formatting';
import { getLineItemName } from '@/domain/lineItem';
import { calculateLineTotal } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { useFontScale } from '@/theme/fontScale';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useDeleteLineItem } from './useDeleteLineItem';
import { moveLineItem } from '../state/edits';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectCurrency, selectLineItem, selectLineItemCount, selectLineItemIndex } from '../state/selectors';

interface LineItemRowProps {
  lineItemId: string;
  isDragged: boolean;
  onDragStart: () => void;
  onPress: (lineItemId: string) => void;
}

/** With less room than this beside the amount, the amount wraps to its own line. */
const MIN_DESCRIPTION_WIDTH = 120;

/** Subscribes to its own line, so that editing one line re-renders no other. */
export const LineItemRow = memo(function LineItemRow({
  lineItemId,
  isDragged,
  onDragStart,
  onPress,
}: LineItemRowProps) {
  const { colors } = useTheme();
  const { formatMoney, formatNumber } = useFormatters();
  const fontScale = useFontScale();
  const dispatch = useAppDispatch();
  const deleteLineItem = useDeleteLineItem();
  const currency = useAppSelector(selectCurrency);
  const lineItem = useAppSelector((state) => selectLineItem(state, lineItemId));
  const index = useAppSelector((state) => selectLineItemIndex(state, lineItemId));
  const isLast = useAppSelector((state) => index === selectLineItemCount(state) - 1);
  if (!lineItem) {
    return null;
  }

  const name = getLineItemName(lineItem);
  const quantity = joinNonEmpty([formatNumber(lineItem.quantity), lineItem.unit], ' ');
  const unitPrice = `× ${formatMoney(lineItem.unitPriceMinor, currency)}`;
  const total = formatMoney(calculateLineTotal(lineItem), currency);
  const tags = [
    lineItem.packageName !== null && ({ label: lineItem.packageName, color: 'neutral' } as const),
    lineItem.optional && ({ label: 'Optional', color: 'warning' } as const),
    !lineItem.taxable && ({ label: 'No tax', color: 'neutral' } as const),
  ].filter((tag) => tag !== false);
  const actions = [
    index > 0 && { name: 'moveUp', label: 'Move up', run: () => dispatch(moveLineItem(index, index - 1)) },
    !isLast && { name: 'moveDown', label: 'Move down', run: () => dispatch(moveLineItem(index, index + 1)) },
    { name: 'delete', label: 'Delete', run: () => deleteLineItem(lineItemId) },
  ].filter((action) => action !== false);

  return (
    <ListCell isFirst={index === 0 || isDragged} isLast={isLast || isDragged}>
      <View style={isDragged && { backgroundColor: colors.accentTint }}>
        <RowPressable
          aria-label={[name, `${quantity} ${unitPrice}`, total, ...tags.map(({ label }) => label)].join(', ')}
          accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find((action) => action.name === nativeEvent.actionName)?.run()
          }
          onPress={() => onPress(lineItemId)}
          style={styles.row}
        >
          <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
            <AppText weight="semibold" numberOfLines={2}>
              {name}
            </AppText>
            <View style={[styles.details, { columnGap: spacing.xs * fontScale }]}>
              <AppText variant="small" color="secondaryText" numberOfLines={1} style={styles.quantity}>
                {quantity}
              </AppText>
              <AmountText variant="small" color="secondaryText">
                {unitPrice}
              </AmountText>
              {tags.map((tag, tagIndex) => (
                <Pill key={tagIndex} {...tag} />
              ))}
            </View>
          </View>
          <AmountText weight="semibold">{total}</AmountText>
        </RowPressable>
        {/* Screen readers use the row's actions instead. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon name="menu" size={18} color="inputBorder" />
        </Pressable>
      </View>
    </ListCell>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingLeft: sizes.touchTarget },
  description: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  quantity: { maxWidth: '100%' },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
