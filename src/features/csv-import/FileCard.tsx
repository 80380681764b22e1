import { useState } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { useGuardedPress } from '@/components/useGuardedPress';
import type { ColumnMapping } from '@/csv/columnMapping';
import { formatCount } from '@/domain/formatting';

import { describeColumnUse } from './columnChoices';
import { MappingSheet } from './MappingSheet';
import type { CsvFile } from './useCsvFile';

interface FileCardProps {
  file: CsvFile;
  mapping: ColumnMapping;
  onChooseFile: () => Promise<void>;
  onChangeMapping: (mapping: ColumnMapping) => void;
}

/** The chosen file and its column mapping, each with the way to change it. */
export function FileCard({ file: { name, table }, mapping, onChooseFile, onChangeMapping }: FileCardProps) {
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const { handlePress: chooseFile } = useGuardedPress(onChooseFile);

  return (
    <>
      <ListGroup>
        <ListRow
          title={name}
          subtitle={formatCount(table.rows.length, 'row')}
          leading={<IconTile icon="file-text" />}
          trailing={<TextButton label="Change" onPress={chooseFile} />}
        />
        <ListRow
          title="Columns"
          subtitle={describeColumnUse(table, mapping)}
          leading={<IconTile icon="columns" />}
          onPress={() => setIsMappingOpen(true)}
        />
      </ListGroup>
      {isMappingOpen && (
        <MappingSheet
          table={table}
          mapping={mapping}
          onChange={onChangeMapping}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
    </>
  );
}
