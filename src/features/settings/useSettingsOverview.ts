import { useCallback } from 'react';

import type { Repositories } from '@/database/openRepositories';
import { describeLastBackup } from '@/features/common/describeLastBackup';
import { useFormatters } from '@/hooks/useFormatters';
import { useRead } from '@/hooks/useRead';

import { summarizeDefaults, summarizePdfStyle, summarizeTerms } from './settingsSummaries';

/** Reads the summary that each row of Settings shows. */
export function useSettingsOverview() {
  const { getToday, formatPercent } = useFormatters();

  const readOverview = useCallback(
    async (repositories: Repositories) => {
      const company = await repositories.company.getCompany();
      const nextNumber = await repositories.company.peekNextQuoteNumber(getToday());
      const { lastBackupAt } = await repositories.backupState.getBackupState();
      return {
        hasCompanyName: company.name !== '',
        company: company.name || 'Name, logo and contact details',
        pdfStyle: summarizePdfStyle(company),
        defaults: summarizeDefaults(company, formatPercent),
        numbering: `Next: ${nextNumber}`,
        terms: summarizeTerms(company.defaultTerms),
        backup: describeLastBackup(lastBackupAt, getToday()),
      };
    },
    [getToday, formatPercent],
  );

  return useRead(readOverview);
}
