import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { rowStyles } from '@/components/RowPressable';
import { Section } from '@/components/Section';
import type { SavedQuoteDocument } from '@/database/quotes/quoteReads';
import { getClientName } from '@/domain/client';
import { formatLongDate } from '@/domain/formatting';
import { OptionalItemList } from '@/features/common/OptionalItemList';
import { PricedLineText } from '@/features/common/PricedLineText';
import type { TotalRow } from '@/pdf/totalRows';

import type { SigningLabels } from './signingLabels';
import { TextSection } from './TextSection';
import { TotalRowText } from './TotalRowText';

interface QuoteReviewProps {
  quoteDocument: SavedQuoteDocument;
  totalRows: TotalRow[];
  labels: SigningLabels;
  onToggleLineItem: (lineItemId: string) => void;
}

/** What the client agrees to, in the document's language. */
export function QuoteReview({ quoteDocument, totalRows, labels, onToggleLineItem }: QuoteReviewProps) {
  const { quote, client, company } = quoteDocument;
  const { currency, documentLocale: locale } = quote;
  const requiredLineItems = quote.lineItems.filter((lineItem) => !lineItem.optional);

  return (
    <>
      <View>
        {company.name ? (
          <AppText variant="small" weight="semibold" color="accent">
            {company.name}
          </AppText>
        ) : null}
        {quote.title ? (
          <AppText role="heading" variant="metric">
            {quote.title}
          </AppText>
        ) : null}
        {client && (
          <AppText variant="small" color="secondaryText">
            {getClientName(client)}
          </AppText>
        )}
        <AppText variant="small" color="secondaryText">
          {labels.validUntil} {formatLongDate(quote.validUntil, locale)}
        </AppText>
      </View>
      {requiredLineItems.length > 0 && (
        <ListGroup>
          {requiredLineItems.map((lineItem) => (
            <View key={lineItem.id} accessible style={rowStyles.row}>
              <PricedLineText
                name={lineItem.name || labels.item}
                lineItem={lineItem}
                currency={currency}
                locale={locale}
              />
            </View>
          ))}
        </ListGroup>
      )}
      {requiredLineItems.length < quote.lineItems.length && (
        <Section title={labels.optional}>
          <AppText variant="small">{labels.optionalHint}</AppText>
          <OptionalItemList
            quote={quote}
            locale={locale}
            untitledName={labels.item}
            onToggle={onToggleLineItem}
          />
        </Section>
      )}
      <Card isPadded>
        {totalRows.map((row) => (
          <TotalRowText key={row.kind} row={row} />
        ))}
      </Card>
      <TextSection title={labels.jobSite} text={quote.jobSiteAddress} />
      <TextSection title={labels.notes} text={quote.notes} />
      <TextSection title={labels.terms} text={quote.terms} />
      <TextSection title={labels.paymentDetails} text={company.paymentDetails} />
    </>
  );
}
