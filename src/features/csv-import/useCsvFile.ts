import { useState } from 'react';

import type { CsvKind } from '@/csv/csvFields';
import { type CsvTable, readCsvTable } from '@/csv/csvTable';
import { assertCsvSize } from '@/csv/csvText';
import { getUserMessage } from '@/domain/RuleError';
import { useDeviceServices } from '@/hooks/useDeviceServices';

export interface CsvFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  table: CsvTable;
}

export interface FileRefusal {
  fileName: string | undefined;
  message: string;
}

const READ_FAILURE_MESSAGE = 'This file couldn’t be read. Save it to your device, then choose it again.';

/** Holds the outcome of the last pick: a parsed `file` or a `refusal`. Cancelling the picker keeps it. */
export function useCsvFile(kind: CsvKind) {
  const { files, ids } = useDeviceServices();
  const [outcome, setOutcome] = useState<{ file?: CsvFile; refusal?: FileRefusal }>({});

  async function chooseFile() {
    let fileName: string | undefined;
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile) {
        fileName = pickedFile.name;
        assertCsvSize(pickedFile.sizeBytes);
        const table = readCsvTable(await pickedFile.readBytes(), kind);
        setOutcome({ file: { id: ids.createId(), name: fileName, table } });
      }
    } catch (error) {
      setOutcome({ refusal: { fileName, message: getUserMessage(error, READ_FAILURE_MESSAGE) } });
    }
  }

  return { ...outcome, chooseFile };
}
