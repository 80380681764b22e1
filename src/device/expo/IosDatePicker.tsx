import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { getCalendarDate, parseCalendarDate } from '@/domain/calendar';

import type { DatePickerProps } from '../views';

export function IosDatePicker({ value, accessibilityLabel, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(getCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
