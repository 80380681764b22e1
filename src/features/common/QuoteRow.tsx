import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { AppText } from '@/components/AppText';
import { RowPressable } from '@/components/RowPressable';
import { joinNonEmpty } from '@/domain/formatting';
import type { QuoteSummary } from '@/domain/quoteSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useFontScale } from '@/theme/fontScale';
import { spacing } from '@/theme/tokens';

import { StatusPill } from './StatusPill';

interface QuoteRowProps {
  quote: QuoteSummary;
  /** Leads with the title, for a list in which every quote has the same client. */
  hidesClient?: boolean;
  isHighlighted?: boolean;
  onPress: (quoteId: string) => void;
}

/** At the default text size. With less room, the total and the status wrap below the text. */
const MIN_TEXT_WIDTH = 110;

export const QuoteRow = memo(function QuoteRow({
  quote,
  hidesClient,
  isHighlighted,
  onPress,
}: QuoteRowProps) {
  const { formatMoney, formatDate } = useFormatters();
  const fontScale = useFontScale();
  const lineCount = Math.round(Math.max(1, fontScale));
  const lineStartStyle = [styles.lineStart, { flexBasis: MIN_TEXT_WIDTH * fontScale }];
  const wordGap = { columnGap: spacing.xs * fontScale };
  const heading = hidesClient ? quote.title || 'Untitled' : quote.clientName || 'No client';
  const subheading = hidesClient ? '' : quote.title;
  const total = formatMoney(quote.totalMinor, quote.currency);
  const validity = `Valid until ${formatDate(quote.validUntil)}`;

  return (
    <RowPressable
      aria-label={joinNonEmpty(
        [quote.number, heading, subheading, `${total} ${quote.currency}`, quote.status, validity],
        ', ',
      )}
      isHighlighted={isHighlighted}
      onPress={() => onPress(quote.id)}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText weight="semibold" numberOfLines={lineCount} style={lineStartStyle}>
          {heading}
        </AppText>
        <View style={[styles.total, wordGap]}>
          <AmountText weight="semibold">{total}</AmountText>
          <AppText variant="caption" color="secondaryText">
            {quote.currency}
          </AppText>
        </View>
      </View>
      {subheading ? (
        <AppText variant="small" color="secondaryText" numberOfLines={lineCount}>
          {subheading}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <View style={[lineStartStyle, styles.details, wordGap]}>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.number}>
            {quote.number} ·
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {validity}
          </AppText>
        </View>
        <StatusPill status={quote.status} />
      </View>
    </RowPressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  lineStart: { flexGrow: 1, flexShrink: 1 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'baseline',
  },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  number: { maxWidth: '100%' },
});
