import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { formatCount } from '@/domain/formatting';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { AdjustPricesSheet } from '../pricing/AdjustPricesSheet';
import { undoPriceAdjustment } from '../state/edits';
import { useAppSelector, useEdit } from '../state/hooks';
import { selectLineItemCount, selectSession } from '../state/selectors';
import type { AppState } from '../store';

function selectUndoableAdjustment(state: AppState) {
  const { draft, priceUndoStack } = selectSession(state);
  return priceUndoStack.length > 0 ? draft.priceAdjustments.at(-1) : undefined;
}

export function ItemsHeader() {
  const applyEdit = useEdit();
  const { formatNumber } = useFormatters();
  const hasLineItems = useAppSelector((state) => selectLineItemCount(state) > 0);
  const adjustment = useAppSelector(selectUndoableAdjustment);
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <View>
      <SectionHeader
        title="Items"
        action={hasLineItems ? { label: 'Adjust prices', onPress: () => setIsAdjusting(true) } : undefined}
      />
      {adjustment && (
        <View style={styles.notice}>
          <Notice
            tone="success"
            message={`${formatCount(adjustment.lineItemCount, 'price')} adjusted ×${formatNumber(adjustment.factor)}`}
            action={{ label: 'Undo', onPress: () => applyEdit(undoPriceAdjustment()) }}
          />
        </View>
      )}
      {isAdjusting && <AdjustPricesSheet onClose={() => setIsAdjusting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
});
