import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { FollowUp } from '@/database/dashboardRepository';
import { countDaysBetween } from '@/domain/calendar';
import { joinNonEmpty } from '@/domain/formatting';
import type { QuoteScope } from '@/domain/quoteFilter';
import { useFormatters } from '@/hooks/useFormatters';

interface FollowUpSectionProps {
  followUp: FollowUp;
  onOpenQuote: (quoteId: string) => void;
  onOpenQuotes: (scope: QuoteScope) => void;
}

function describeExpiry(remainingDayCount: number): string {
  if (remainingDayCount <= 0) {
    return 'Last day today';
  }
  return remainingDayCount === 1 ? 'Last day tomorrow' : `${remainingDayCount} days left`;
}

export function FollowUpSection({
  followUp: { count, lastDate, quotes },
  onOpenQuote,
  onOpenQuotes,
}: FollowUpSectionProps) {
  const { formatMoney, getToday } = useFormatters();
  if (count === 0) {
    return null;
  }

  return (
    <Section
      title="Follow up"
      action={{
        label: `${count} expiring soon`,
        onPress: () => onOpenQuotes({ kind: 'expiring', lastDate }),
      }}
    >
      <ListGroup>
        {quotes.map((quote) => (
          <ListRow
            key={quote.id}
            leading={<IconTile icon="clock" />}
            title={quote.clientName}
            subtitle={joinNonEmpty([
              describeExpiry(countDaysBetween(getToday(), quote.validUntil)),
              `${formatMoney(quote.totalMinor, quote.currency)}\u00A0${quote.currency}`,
            ])}
            onPress={() => onOpenQuote(quote.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
