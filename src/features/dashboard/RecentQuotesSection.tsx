import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import type { QuoteSummary } from '@/domain/quoteSummary';
import { QuoteRow } from '@/features/common/QuoteRow';

interface RecentQuotesSectionProps {
  quotes: QuoteSummary[];
  onOpenQuote: (quoteId: string) => void;
  onSeeAll: () => void;
}

export function RecentQuotesSection({ quotes, onOpenQuote, onSeeAll }: RecentQuotesSectionProps) {
  return (
    <Section title="Recent quotes" action={{ label: 'See all', onPress: onSeeAll }}>
      <ListGroup>
        {quotes.map((quote) => (
          <QuoteRow key={quote.id} quote={quote} onPress={onOpenQuote} />
        ))}
      </ListGroup>
    </Section>
  );
}
