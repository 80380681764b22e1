import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import type { Dashboard } from '@/database/dashboardRepository';
import { formatMonth } from '@/domain/dateLabels';
import { formatCount } from '@/domain/formatting';
import type { QuoteScope } from '@/domain/quoteFilter';
import { useFormatters } from '@/hooks/useFormatters';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AcceptanceRing } from './AcceptanceRing';

interface SummaryCardProps {
  dashboard: Dashboard;
  onOpenQuotes: (scope: QuoteScope) => void;
}

export function SummaryCard({ dashboard, onOpenQuotes }: SummaryCardProps) {
  const { colors } = useTheme();
  const { formatMoney, getToday } = useFormatters();
  const { month, currency, excludedQuoteCount } = dashboard;
  const title = `Accepted in ${formatMonth(month, getToday())}`;
  const value = formatMoney(dashboard.acceptedValueMinor, currency);
  const exclusionNote = `${formatCount(excludedQuoteCount, 'quote in another currency', 'quotes in other currencies')} not included`;

  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.figures}>
        <ScalePressable
          aria-label={`${title}, ${value} ${currency}`}
          onPress={() => onOpenQuotes({ kind: 'acceptedValue', month, currency })}
          style={styles.value}
        >
          <AppText variant="small" color="onPrimary">
            {title}
          </AppText>
          <AmountText variant="amount" color="onPrimary">
            {value}
          </AmountText>
          <AppText variant="caption" color="onPrimary">
            {currency}, with tax
          </AppText>
        </ScalePressable>
        <AcceptanceRing
          acceptanceRate={dashboard.acceptanceRate}
          onPress={() => onOpenQuotes({ kind: 'decided', month })}
        />
      </View>
      {excludedQuoteCount > 0 && (
        <ScalePressable
          aria-label={exclusionNote}
          onPress={() => onOpenQuotes({ kind: 'acceptedOtherCurrency', month, currency })}
          style={styles.note}
        >
          <AppText variant="caption" color="onPrimary" style={styles.noteText}>
            {exclusionNote}
          </AppText>
          <Icon name="chevron-right" size={14} color="onPrimary" />
        </ScalePressable>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl, borderRadius: radii.sheet },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  value: { flexGrow: 1, maxWidth: '100%' },
  // The touch target overlaps the card's padding.
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginBottom: -spacing.lg,
  },
  noteText: { flexShrink: 1 },
});
