import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { addCalendarMonths } from '@/domain/calendar';
import { getMonthName, getShortMonthName } from '@/domain/dateLabels';
import { spacing } from '@/theme/tokens';

interface MonthSheetProps {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({ month, currentMonth, onChange, onClose }: MonthSheetProps) {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const monthsOfYear = Array.from({ length: 12 }, (_, index) => addCalendarMonths(`${year}-01`, index));

  function selectMonth(nextMonth: string) {
    onClose();
    onChange(nextMonth);
  }

  return (
    <Sheet
      title="Choose a month"
      onClose={onClose}
      footer={<Button label="This month" variant="tinted" onPress={() => selectMonth(currentMonth)} />}
    >
      <View style={styles.yearRow}>
        <IconButton icon="chevron-left" label="Previous year" onPress={() => setYear(year - 1)} />
        <AppText variant="header" aria-live="polite">
          {year}
        </AppText>
        <IconButton icon="chevron-right" label="Next year" onPress={() => setYear(year + 1)} />
      </View>
      <View role="radiogroup" aria-label="Month" style={styles.grid}>
        {monthsOfYear.map((option) => (
          <View key={option} style={styles.cell}>
            <Chip
              label={getShortMonthName(option)}
              accessibilityLabel={`${getMonthName(option)} ${year}`}
              isSelected={option === month}
              onPress={() => selectMonth(option)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
