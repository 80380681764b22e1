import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { applyPriceChanges, type PriceChange } from '@/domain/priceAdjustment';
import { calculateTotalsWithinLimits } from '@/domain/quoteLimits';
import { useFormatters } from '@/hooks/useFormatters';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { catchRefusal } from '../catchRefusal';
import { useAppSelector } from '../state/hooks';
import { selectContent, selectTotals } from '../state/selectors';

interface AdjustmentPreviewProps {
  changes: PriceChange[];
}

/** The total before and after `changes`, or the limit that they would exceed. */
export function AdjustmentPreview({ changes }: AdjustmentPreviewProps) {
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const content = useAppSelector(selectContent);
  const { totalMinor } = useAppSelector(selectTotals);
  const preview = catchRefusal(() =>
    calculateTotalsWithinLimits({ ...content, lineItems: applyPriceChanges(content.lineItems, changes) }),
  );

  if (preview.refusalMessage !== null) {
    return <Notice tone="danger" message={preview.refusalMessage} />;
  }
  const currentTotal = formatMoney(totalMinor, content.currency);
  const newTotal = formatMoney(preview.value.totalMinor, content.currency);
  return (
    <View
      accessible
      role="group"
      aria-label={`New total, ${newTotal}, now ${currentTotal}`}
      style={[styles.preview, { backgroundColor: colors.fill }]}
    >
      <View>
        <AppText variant="caption" color="secondaryText">
          Total now
        </AppText>
        <AmountText color="secondaryText">{currentTotal}</AmountText>
      </View>
      <View style={styles.newTotal}>
        <AppText variant="caption" color="secondaryText">
          New total
        </AppText>
        <AmountText variant="title">{newTotal}</AmountText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  newTotal: { flexGrow: 1, alignItems: 'flex-end' },
});
