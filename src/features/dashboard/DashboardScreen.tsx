import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TwoColumns } from '@/components/layout/TwoColumns';
import { ReadFallback } from '@/components/ReadFallback';
import type { QuoteScope } from '@/domain/quoteFilter';
import type { TabScreenProps } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

import { BackupReminder } from './BackupReminder';
import { CountTiles } from './CountTiles';
import { DashboardHeader } from './DashboardHeader';
import { FirstQuotePrompt } from './FirstQuotePrompt';
import { FollowUpSection } from './FollowUpSection';
import { MonthPicker } from './MonthPicker';
import { RecentQuotesSection } from './RecentQuotesSection';
import { SummaryCard } from './SummaryCard';
import { useDashboard } from './useDashboard';
import { ValueChart } from './ValueChart';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>) {
  const { read, month, currentMonth, selectMonth } = useDashboard();
  const isWideLayout = useIsWideLayout();
  const { data } = read;
  const isFirstRun = data?.dashboard.recentQuotes.length === 0;

  const createQuote = () => navigation.navigate('QuoteEditor');
  const openQuote = (quoteId: string) => navigation.navigate('QuoteDetail', { quoteId });
  const openQuotes = (scope?: QuoteScope) => navigation.navigate('Quotes', { request: { scope } });

  return (
    <Screen
      isFullWidth={isWideLayout}
      floatingAction={data && !isFirstRun ? { label: 'New quote', onPress: createQuote } : undefined}
    >
      <ScreenScrollView>
        <DashboardHeader companyName={data?.companyName ?? ''}>
          <MonthPicker month={month} currentMonth={currentMonth} onChange={selectMonth} />
        </DashboardHeader>
        {data ? (
          <TwoColumns
            firstColumn={
              <>
                {data.backupState.isReminderDue && (
                  <BackupReminder lastBackupAt={data.backupState.lastBackupAt} />
                )}
                <SummaryCard dashboard={data.dashboard} onOpenQuotes={openQuotes} />
                <CountTiles dashboard={data.dashboard} onOpenQuotes={openQuotes} />
                {!isFirstRun && <ValueChart dashboard={data.dashboard} onSelectMonth={selectMonth} />}
                <FollowUpSection
                  followUp={data.dashboard.followUp}
                  onOpenQuote={openQuote}
                  onOpenQuotes={openQuotes}
                />
              </>
            }
            secondColumn={
              isFirstRun ? (
                <FirstQuotePrompt hasCompanyName={data.companyName !== ''} onCreateQuote={createQuote} />
              ) : (
                <RecentQuotesSection
                  quotes={data.dashboard.recentQuotes}
                  onOpenQuote={openQuote}
                  onSeeAll={() => openQuotes()}
                />
              )
            }
          />
        ) : (
          <ReadFallback read={read} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
