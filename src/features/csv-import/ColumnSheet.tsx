import { Button } from '@/components/Button';
import { SelectableRow } from '@/components/SelectableRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { formatExcerpt } from '@/csv/cellText';
import { CSV_FIELD_LABELS, type CsvField } from '@/csv/csvFields';
import type { CsvColumn } from '@/csv/csvTable';

import { MULTI_COLUMN_FIELDS } from './columnChoices';

interface ColumnSheetProps {
  field: CsvField;
  columns: CsvColumn[];
  selectedIndexes: number[];
  onChange: (columnIndexes: number[]) => void;
  onClose: () => void;
}

/** Chooses the column or columns of one field, each shown with its first value. */
export function ColumnSheet({ field, columns, selectedIndexes, onChange, onClose }: ColumnSheetProps) {
  const options = columns.map(({ index, header, sampleValue }) => ({
    value: index,
    label: header,
    description: formatExcerpt(sampleValue),
  }));

  function toggleColumn(columnIndex: number) {
    const otherIndexes = selectedIndexes.filter((index) => index !== columnIndex);
    onChange(selectedIndexes.includes(columnIndex) ? otherIndexes : [...otherIndexes, columnIndex]);
  }

  if (!MULTI_COLUMN_FIELDS.includes(field)) {
    return (
      <OptionSheet<number | null>
        title={`Column for ${CSV_FIELD_LABELS[field]}`}
        options={[{ value: null, label: 'None' }, ...options]}
        value={selectedIndexes[0] ?? null}
        onChange={(columnIndex) => onChange(columnIndex === null ? [] : [columnIndex])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`Columns for ${CSV_FIELD_LABELS[field]}`}
      layout="rows"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {options.map(({ value, label, description }) => (
        <SelectableRow
          key={value}
          role="checkbox"
          title={label}
          subtitle={description}
          isChecked={selectedIndexes.includes(value)}
          onPress={() => toggleColumn(value)}
        />
      ))}
    </Sheet>
  );
}
