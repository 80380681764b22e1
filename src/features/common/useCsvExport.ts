import { CSV_MIME_TYPE } from '@/csv/csvExport';
import { createFileName } from '@/domain/fileName';
import { getUserMessage } from '@/domain/RuleError';
import { useDataStore } from '@/hooks/dataStore';
import { showErrorToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReadFunction } from '@/hooks/useRead';

/** Returns a function that shares the text from `readCsvText` as `quotefold-<recordType>-<date>.csv`. */
export function useCsvExport() {
  const { repositories } = useDataStore();
  const { files, sharing } = useDeviceServices();
  const { getToday } = useFormatters();

  return async function exportCsv(
    recordType: 'clients' | 'services' | 'quotes',
    readCsvText: ReadFunction<string>,
  ) {
    try {
      const fileName = createFileName(`quotefold-${recordType}-${getToday()}`, 'csv');
      const uri = await files.writeExport(fileName, await readCsvText(repositories));
      await sharing.shareFile({ uri, mimeType: CSV_MIME_TYPE, dialogTitle: `Export ${recordType}` });
    } catch (error) {
      showErrorToast(getUserMessage(error, `Couldn’t export your ${recordType}. Please try again.`));
    }
  };
}
