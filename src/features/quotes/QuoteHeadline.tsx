import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import type { SavedQuoteDocument } from '@/database/quotes/quoteReads';
import { getClientName } from '@/domain/client';
import { joinNonEmpty } from '@/domain/formatting';
import { calculateTotals } from '@/domain/totals';
import { StatusPill } from '@/features/common/StatusPill';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { describeStatus } from './statusLine';

interface QuoteHeadlineProps {
  quoteDocument: SavedQuoteDocument;
}

export function QuoteHeadline({ quoteDocument: { quote, client } }: QuoteHeadlineProps) {
  const { formatMoney, getToday } = useFormatters();
  return (
    <View testID="quote-headline">
      <AppText variant="small" color="secondaryText" numberOfLines={2}>
        {joinNonEmpty([client ? getClientName(client) : 'No client', quote.title])}
      </AppText>
      <View style={styles.row}>
        <AmountText variant="amount">
          {formatMoney(calculateTotals(quote).totalMinor, quote.currency)}
        </AmountText>
        <View style={styles.labels}>
          <AppText variant="small" color="secondaryText">
            {quote.currency}
          </AppText>
          <StatusPill status={quote.status} />
        </View>
      </View>
      <AppText variant="small" color="secondaryText" numberOfLines={2}>
        {describeStatus(quote, getToday())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  labels: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
