import { Button } from '@/components/Button';
import type { CsvKind } from '@/csv/csvFields';
import { formatCount } from '@/domain/formatting';

import type { ImportPreview } from './importPreview';

interface ImportButtonProps {
  kind: CsvKind;
  preview: ImportPreview | undefined;
  onImport: (preview: ImportPreview) => Promise<void>;
}

/** Returns why `preview` cannot be imported, or null if it can. */
function describeBlocker(preview: ImportPreview | undefined): string | null {
  if (!preview) {
    return 'Import';
  }
  if (preview.ambiguousPrice !== null) {
    return 'Choose how to read prices';
  }
  return preview.groups.new.length === 0 ? 'Nothing new to import' : null;
}

export function ImportButton({ kind, preview, onImport }: ImportButtonProps) {
  const blocker = describeBlocker(preview);
  return (
    <Button
      label={blocker ?? `Import ${formatCount(preview?.groups.new.length ?? 0, kind)}`}
      isDisabled={blocker !== null}
      onPress={() => preview && onImport(preview)}
    />
  );
}
