import { useCallback, useState } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { getMonth } from '@/domain/calendar';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useRead } from '@/hooks/useRead';

export function useDashboard() {
  const { clock } = useDeviceServices();
  // Null follows the clock, so that an app left open moves on to the new month.
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const currentMonth = getMonth(clock.getNow());
  const month = chosenMonth ?? currentMonth;

  const read = useRead(
    useCallback(
      async ({ dashboard, company, backupState }: Repositories) => ({
        dashboard: await dashboard.getDashboard(month),
        companyName: (await company.getCompany()).name,
        backupState: await backupState.getBackupState(),
      }),
      [month],
    ),
  );

  function selectMonth(nextMonth: string) {
    setChosenMonth(nextMonth === currentMonth ? null : nextMonth);
  }

  return { read, month, currentMonth, selectMonth };
}
