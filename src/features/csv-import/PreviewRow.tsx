import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { rowStyles } from '@/components/RowPressable';
import { getClientName } from '@/domain/client';
import { formatUnitLabel, joinNonEmpty } from '@/domain/formatting';
import { PriceLabel } from '@/features/common/PriceLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useFontScale } from '@/theme/fontScale';

import type { ImportRecord, PreviewItem } from './importPreview';

interface PreviewRowProps {
  item: PreviewItem;
}

/** At the default text size. With less room beside the price, it wraps below the text. */
const MIN_TEXT_WIDTH = 130;

function describeRecord(record: ImportRecord): { name: string; details: string } {
  if ('name' in record) {
    return { name: record.name, details: joinNonEmpty([record.categoryName, record.description]) };
  }
  const { company, contactName, email, phone, address } = record;
  const lines = [
    joinNonEmpty([company && contactName, email]),
    joinNonEmpty([phone, address.replaceAll('\n', ', ')]),
  ];
  return { name: getClientName(record), details: joinNonEmpty(lines, '\n') };
}

export const PreviewRow = memo(function PreviewRow({
  item: { rowNumber, record, message },
}: PreviewRowProps) {
  const { formatMoney } = useFormatters();
  const fontScale = useFontScale();
  const rowLabel = `Row ${rowNumber}`;
  const { name, details } = record ? describeRecord(record) : { name: rowLabel, details: '' };

  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <View style={[styles.column, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {record && (
          <AppText variant="caption" color="secondaryText">
            {rowLabel}
          </AppText>
        )}
        <AppText weight="semibold" numberOfLines={2}>
          {name}
        </AppText>
        {details ? (
          <AppText variant="small" color="secondaryText" numberOfLines={Math.ceil(3 * fontScale)}>
            {details}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="small" color={record ? 'warning' : 'danger'}>
            {message}
          </AppText>
        ) : null}
      </View>
      {record && 'name' in record && (
        <PriceLabel
          amount={formatMoney(record.defaultPriceMinor, record.currency)}
          caption={formatUnitLabel(record.unit)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  column: { flexGrow: 1, flexShrink: 1 },
});
