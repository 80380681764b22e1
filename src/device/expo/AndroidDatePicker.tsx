import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getCalendarDate, parseCalendarDate } from '@/domain/calendar';

import type { DatePickerProps } from '../views';

/** Opens the dialog once per mount. The library's own component reopens it whenever a callback changes. */
export function AndroidDatePicker({ value, onChange, onDismiss }: DatePickerProps) {
  const getInitialDate = useEffectEvent(() => parseCalendarDate(value));
  const handleChange = useEffectEvent((date: Date) => onChange(getCalendarDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
