import { MenuButton } from '@/components/sheets/MenuButton';
import type { ReadFunction } from '@/hooks/useRead';
import { type StackParamList, useStackNavigation } from '@/navigation/routes';

import { useCsvExport } from './useCsvExport';

interface CsvMenuButtonProps {
  recordType: StackParamList['CsvImport']['recordType'];
  /** Null while there is nothing to export. */
  readCsvText: ReadFunction<string> | null;
}

export function CsvMenuButton({ recordType, readCsvText }: CsvMenuButtonProps) {
  const navigation = useStackNavigation();
  const exportCsv = useCsvExport();
  const importItem = {
    label: `Import ${recordType} from CSV`,
    icon: 'download',
    onPress: () => navigation.navigate('CsvImport', { recordType }),
  } as const;
  const exportItem =
    readCsvText &&
    ({
      label: `Export ${recordType} as CSV`,
      icon: 'share',
      onPress: () => exportCsv(recordType, readCsvText),
    } as const);

  return (
    <MenuButton
      label={`Import or export ${recordType}`}
      title="Import and export"
      items={exportItem ? [importItem, exportItem] : [importItem]}
    />
  );
}
