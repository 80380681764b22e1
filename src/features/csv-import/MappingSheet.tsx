import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { ColumnMapping } from '@/csv/columnMapping';
import { CSV_FIELD_LABELS, CSV_FIELDS, type CsvField } from '@/csv/csvFields';
import type { CsvTable } from '@/csv/csvTable';
import { joinNonEmpty } from '@/domain/formatting';

import { assignColumns, listNonEmptyColumns } from './columnChoices';
import { ColumnSheet } from './ColumnSheet';

interface MappingSheetProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

/** Lists each field with its source columns. */
export function MappingSheet({ table, mapping, onChange, onClose }: MappingSheetProps) {
  const [editedField, setEditedField] = useState<CsvField>();

  function describeColumns(field: CsvField): string {
    const headers = (mapping[field] ?? []).map((index) => table.columns[index]?.header);
    return joinNonEmpty(headers, ', ') || 'None';
  }

  return (
    <>
      <Sheet
        title="Match columns"
        layout="rows"
        onClose={onClose}
        toolbar={
          <AppText variant="small" color="secondaryText">
            Choose the column of your file for each detail.
          </AppText>
        }
        footer={<Button label="Done" onPress={onClose} />}
      >
        {CSV_FIELDS[table.kind].map((field) => (
          <ListRow
            key={field}
            title={CSV_FIELD_LABELS[field]}
            value={describeColumns(field)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </Sheet>
      {editedField && (
        <ColumnSheet
          field={editedField}
          columns={listNonEmptyColumns(table)}
          selectedIndexes={mapping[editedField] ?? []}
          onChange={(columnIndexes) => onChange(assignColumns(mapping, editedField, columnIndexes))}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </>
  );
}
