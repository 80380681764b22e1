import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import type { QuoteFilter } from '@/domain/quoteFilter';
import { QUOTE_STATUSES } from '@/domain/status';
import { useFormatters } from '@/hooks/useFormatters';

import { describeScope } from './scopeLabel';

interface QuoteFilterBarProps {
  filter: QuoteFilter;
  onChange: (changes: QuoteFilter) => void;
}

export function QuoteFilterBar({ filter, onChange }: QuoteFilterBarProps) {
  const { getToday } = useFormatters();
  return (
    <ScreenToolbar>
      <SearchField
        accessibilityLabel="Search quotes"
        placeholder="Number, title or client"
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipRow>
        {[undefined, ...QUOTE_STATUSES].map((status) => (
          <Chip
            key={status ?? 'All'}
            label={status ?? 'All'}
            isSelected={status === filter.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipRow>
      {filter.scope && (
        <Notice
          message={describeScope(filter.scope, getToday())}
          action={{ label: 'Remove filter', onPress: () => onChange({ scope: undefined }) }}
        />
      )}
    </ScreenToolbar>
  );
}
