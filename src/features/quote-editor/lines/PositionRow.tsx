import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { RowText } from '@/components/RowText';

import { moveLineItem } from '../state/edits';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectLineItemCount, selectLineItemIndex } from '../state/selectors';

interface PositionRowProps {
  lineItemId: string;
}

export function PositionRow({ lineItemId }: PositionRowProps) {
  const dispatch = useAppDispatch();
  const index = useAppSelector((state) => selectLineItemIndex(state, lineItemId));
  const lineItemCount = useAppSelector(selectLineItemCount);
  if (lineItemCount < 2 || index < 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <RowText title="Position" subtitle={`${index + 1} of ${lineItemCount}`} />
      <IconButton
        icon="arrow-up"
        label="Move up"
        isDisabled={index === 0}
        onPress={() => dispatch(moveLineItem(index, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        label="Move down"
        isDisabled={index === lineItemCount - 1}
        onPress={() => dispatch(moveLineItem(index, index + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
