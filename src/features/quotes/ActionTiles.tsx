import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tile } from '@/components/Tile';
import { TileRow } from '@/components/TileRow';
import { canTransition, type QuoteStatus } from '@/domain/status';
import { useTheme } from '@/theme/useTheme';

import type { PdfActions } from './usePdfActions';
import type { StatusActions } from './useStatusActions';

interface ActionTilesProps {
  status: QuoteStatus;
  statusActions: StatusActions;
  pdfActions: PdfActions;
  onDuplicate: () => Promise<void>;
}

export function ActionTiles({ status, statusActions, pdfActions, onDuplicate }: ActionTilesProps) {
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />;

  return (
    <TileRow>
      <Tile label="Share PDF" onPress={pdfActions.sharePdf}>
        {pdfActions.renderingAction === 'share' ? spinner : <Icon name="share" />}
      </Tile>
      <Tile label="Print" onPress={pdfActions.printPdf}>
        {pdfActions.renderingAction === 'print' ? spinner : <Icon name="printer" />}
      </Tile>
      <Tile label="Duplicate" onPress={onDuplicate}>
        <Icon name="copy" />
      </Tile>
      {canTransition(status, 'Draft') ? (
        <Tile label="Revert" onPress={statusActions.revertToDraft}>
          <Icon name="rotate-ccw" />
        </Tile>
      ) : (
        <Tile label="Edit" onPress={statusActions.editQuote}>
          <Icon name="edit-2" />
        </Tile>
      )}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 20 },
});
