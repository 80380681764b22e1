import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RowPressable } from '@/components/RowPressable';
import { RowText } from '@/components/RowText';
import { joinNonEmpty } from '@/domain/formatting';
import { calculateValidUntil } from '@/domain/validity';
import { useFormatters } from '@/hooks/useFormatters';

import { DetailsSheet } from './DetailsSheet';
import { useAppSelector, useContentFields } from '../state/hooks';
import { selectContent } from '../state/selectors';

interface DetailsRowProps {
  /** The row shows the title and its sheet edits it. Otherwise the title has its own field. */
  includesTitle: boolean;
}

export function DetailsRow({ includesTitle }: DetailsRowProps) {
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = useAppSelector((state) => (includesTitle ? selectContent(state).title || 'Untitled' : null));
  const { currency, issueDate, validityDays, template } = useContentFields(
    'currency',
    'issueDate',
    'validityDays',
    'template',
  );
  const validUntil = formatDate(calculateValidUntil(issueDate, validityDays));
  const summary = joinNonEmpty([currency, formatDate(issueDate), `Valid until ${validUntil}`, template]);

  return (
    <>
      <RowPressable
        aria-label={joinNonEmpty(['Details', title, summary], ', ')}
        onPress={() => setIsSheetOpen(true)}
      >
        {title === null ? (
          <AppText variant="small" color="secondaryText" style={styles.summary}>
            {summary}
          </AppText>
        ) : (
          <RowText title={title} subtitle={summary} />
        )}
        <Icon name="chevron-right" size={18} color="inputBorder" />
      </RowPressable>
      {isSheetOpen && <DetailsSheet includesTitle={includesTitle} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
