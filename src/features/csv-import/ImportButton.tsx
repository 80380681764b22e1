import { Button } from '@/components/Button';
import type { CsvKind } from '@/csv/csvFields';
import { formatCount } from '@/domain/formatting';

import type { ImportPreview } from './importPreview';

interface ImportButtonProps {
  kind: CsvKind;
  preview: ImportPreview | undefined;
  onImport: (preview: ImportPreview) => Promise<void>;
}

function getButtonLabel(kind: CsvKind, preview: ImportPreview | undefined): string {
  if (!preview) {
    return 'Import';
  }
  if (preview.ambiguousPrice !== null) {
    return 'Choose how to read prices';
  }
  const newCount = preview.groups.new.length;
  return newCount === 0 ? 'Nothing new to import' : `Import ${formatCount(newCount, kind)}`;
}

export function ImportButton({ kind, preview, onImport }: ImportButtonProps) {
  const canImport = preview?.ambiguousPrice === null && preview.groups.new.length > 0;
  return (
    <Button
      label={getButtonLabel(kind, preview)}
      isDisabled={!canImport}
      onPress={() => preview && onImport(preview)}
    />
  );
}
