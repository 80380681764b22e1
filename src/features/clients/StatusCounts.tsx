import { useWindowDimensions } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Tile } from '@/components/Tile';
import { TileRow } from '@/components/TileRow';
import { QUOTE_STATUSES, type QuoteStatus } from '@/domain/status';
import { useFormatters } from '@/hooks/useFormatters';

interface StatusCountsProps {
  quoteCounts: Record<QuoteStatus, number>;
  selectedStatus: QuoteStatus | undefined;
  /** Receives undefined when the selected count is pressed again. */
  onSelect: (status: QuoteStatus | undefined) => void;
}

/** A narrower window shows three tiles over two, which balances better than four over one. */
const SINGLE_ROW_WINDOW_WIDTH = 360;
const SINGLE_ROW_TILE_WIDTH = 58;
const WRAPPED_TILE_WIDTH = 80;

export function StatusCounts({ quoteCounts, selectedStatus, onSelect }: StatusCountsProps) {
  const { formatNumber } = useFormatters();
  const fitsSingleRow = useWindowDimensions().width >= SINGLE_ROW_WINDOW_WIDTH;

  return (
    <TileRow>
      {QUOTE_STATUSES.map((status) => (
        <Tile
          key={status}
          label={status}
          accessibilityLabel={`${formatNumber(quoteCounts[status])} ${status}`}
          minWidth={fitsSingleRow ? SINGLE_ROW_TILE_WIDTH : WRAPPED_TILE_WIDTH}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status === selectedStatus ? undefined : status)}
        >
          <AmountText variant="title">{formatNumber(quoteCounts[status])}</AmountText>
        </Tile>
      ))}
    </TileRow>
  );
}
