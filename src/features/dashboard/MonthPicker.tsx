import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { addCalendarMonths } from '@/domain/calendar';
import { getMonthName, getShortMonthName } from '@/domain/dateLabels';
import { radii, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { MonthSheet } from './MonthSheet';

interface MonthPickerProps {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ month, currentMonth, onChange }: MonthPickerProps) {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const year = month.slice(0, 4);

  return (
    <View style={[styles.picker, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <IconButton
        icon="chevron-left"
        size={18}
        label="Previous month"
        onPress={() => onChange(addCalendarMonths(month, -1))}
      />
      <Pressable
        role="button"
        aria-label={`Choose month, ${getMonthName(month)} ${year}`}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.label, pressed && styles.pressed]}
      >
        <AppText variant="small" weight="semibold">
          {getShortMonthName(month)} {year}
        </AppText>
      </Pressable>
      <IconButton
        icon="chevron-right"
        size={18}
        label="Next month"
        onPress={() => onChange(addCalendarMonths(month, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          month={month}
          currentMonth={currentMonth}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: radii.full,
  },
  // The fixed minimum keeps the arrows in the same position from month to month.
  label: { minWidth: 68, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
