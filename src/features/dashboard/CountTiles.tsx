import { AmountText } from '@/components/AmountText';
import { Tile } from '@/components/Tile';
import { TileRow } from '@/components/TileRow';
import type { Dashboard } from '@/database/dashboardRepository';
import { QUOTE_EVENTS, type QuoteScope } from '@/domain/quoteFilter';
import { useFormatters } from '@/hooks/useFormatters';

interface CountTilesProps {
  dashboard: Dashboard;
  onOpenQuotes: (scope: QuoteScope) => void;
}

const EVENT_LABELS = { created: 'Created', sent: 'Sent', accepted: 'Accepted', declined: 'Declined' };

export function CountTiles({ dashboard: { counts, month }, onOpenQuotes }: CountTilesProps) {
  const { formatNumber } = useFormatters();
  return (
    <TileRow>
      {QUOTE_EVENTS.map((kind) => (
        <Tile
          key={kind}
          label={EVENT_LABELS[kind]}
          accessibilityLabel={`${EVENT_LABELS[kind]}, ${counts[kind]}`}
          onPress={() => onOpenQuotes({ kind, month })}
        >
          <AmountText variant="metric">{formatNumber(counts[kind])}</AmountText>
        </Tile>
      ))}
    </TileRow>
  );
}
