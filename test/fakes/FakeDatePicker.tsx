import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/device/views';

/** `fireEvent.changeText(picker, '2027-04-01')` chooses a date, and `fireEvent(picker, 'blur')` dismisses. */
export function FakeDatePicker({ value, accessibilityLabel, onChange, onDismiss }: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
      onBlur={onDismiss}
    />
  );
}
