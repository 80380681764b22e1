import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapShield } from '@/components/DoubleTapShield';
import { Screen } from '@/components/layout/Screen';
import { PaneWidthContext } from '@/components/layout/screenInsets';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { CompanyBanner } from '@/features/common/CompanyBanner';
import { spacing } from '@/theme/tokens';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { AcceptedItemsSheet } from './AcceptedItemsSheet';
import { ActionTiles } from './ActionTiles';
import { ActivityLog } from './ActivityLog';
import { DocumentCard } from './DocumentCard';
import { NextActions } from './NextActions';
import { OpenQuoteActions } from './OpenQuoteActions';
import { QuoteHeadline } from './QuoteHeadline';
import { QuoteMenu } from './QuoteMenu';
import type { PdfActions } from './usePdfActions';
import type { QuoteDetailData } from './useQuoteDetail';
import { type RecordCallbacks, useRecordActions } from './useRecordActions';
import { useStatusActions } from './useStatusActions';

interface QuoteDetailViewProps extends RecordCallbacks {
  detail: QuoteDetailData;
  pdfActions: PdfActions;
  onBack?: () => void;
}

/** A narrower pane would make the document illegible beside the summary. */
const MIN_TWO_COLUMN_WIDTH = 700;

export function QuoteDetailView({ detail, pdfActions, onBack, ...recordCallbacks }: QuoteDetailViewProps) {
  const { quoteDocument, activityEntries, hasCompanyName } = detail;
  const { quote } = quoteDocument;
  const statusActions = useStatusActions(quote);
  const { duplicateQuote, deleteQuote } = useRecordActions(quote, recordCallbacks);
  const isWide = useIsWideLayout();
  const paneWidth = useContext(PaneWidthContext);
  const hasTwoColumns = isWide && (paneWidth === null || paneWidth >= MIN_TWO_COLUMN_WIDTH);

  const actionProps = { statusActions, pdfActions, onDuplicate: duplicateQuote };
  const nextActions = <NextActions quote={quote} {...actionProps} />;
  const documentCard = <DocumentCard quoteDocument={quoteDocument} isCropped={!hasTwoColumns} />;

  return (
    <>
      <Screen
        title={quote.number}
        onBack={onBack}
        headerAction={<QuoteMenu quote={quote} onDelete={deleteQuote} />}
        footer={!isWide && nextActions}
        isFullWidth={hasTwoColumns}
      >
        <ScreenScrollView>
          <View style={hasTwoColumns && styles.columns}>
            {hasTwoColumns && <View style={styles.documentColumn}>{documentCard}</View>}
            <View style={[styles.summary, hasTwoColumns && styles.summaryColumn]}>
              <QuoteHeadline quoteDocument={quoteDocument} />
              {isWide && nextActions}
              <ActionTiles status={quote.status} {...actionProps} />
              {!hasCompanyName && <CompanyBanner />}
              <OpenQuoteActions status={quote.status} statusActions={statusActions} />
              {!hasTwoColumns && documentCard}
              <ActivityLog entries={activityEntries} />
            </View>
          </View>
        </ScreenScrollView>
        {statusActions.isSelectingItems && (
          <AcceptedItemsSheet
            quote={quote}
            onAccept={statusActions.acceptWithItems}
            onClose={statusActions.cancelItemSelection}
          />
        )}
      </Screen>
      <DoubleTapShield key={quote.status} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center', gap: spacing.lg },
  documentColumn: { flex: 1, maxWidth: 640 },
  summary: { gap: spacing.md },
  summaryColumn: { width: '42%', minWidth: 330, maxWidth: 420 },
});
