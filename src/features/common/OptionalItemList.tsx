import { ListGroup } from '@/components/ListGroup';
import { SelectableRow } from '@/components/SelectableRow';
import { formatMoney } from '@/domain/formatting';
import type { QuoteContent } from '@/domain/quote';
import { calculateLineTotal } from '@/domain/totals';

import { PricedLineText } from './PricedLineText';

interface OptionalItemListProps {
  quote: Pick<QuoteContent, 'lineItems' | 'currency'>;
  locale: string;
  /** Shown for a line without a name. */
  untitledName: string;
  onToggle: (lineItemId: string) => void;
}

/** One checkbox per optional line, checked while the line is `selectedByClient`. */
export function OptionalItemList({ quote, locale, untitledName, onToggle }: OptionalItemListProps) {
  const { lineItems, currency } = quote;
  return (
    <ListGroup>
      {lineItems
        .filter((lineItem) => lineItem.optional)
        .map((lineItem) => {
          const name = lineItem.name || untitledName;
          return (
            <SelectableRow
              key={lineItem.id}
              role="checkbox"
              title={name}
              subtitle={formatMoney(calculateLineTotal(lineItem), currency, locale)}
              isChecked={lineItem.selectedByClient}
              onPress={() => onToggle(lineItem.id)}
            >
              <PricedLineText name={name} lineItem={lineItem} currency={currency} locale={locale} />
            </SelectableRow>
          );
        })}
    </ListGroup>
  );
}
