import type { DatePickerProps } from '@/device/views';
import type { CSSProperties } from 'react';

export function BrowserDatePicker({ value, accessibilityLabel, onChange, onDismiss }: DatePickerProps) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={accessibilityLabel}
      defaultValue={value}
      // The range rejects the years that occur while one is being typed.
      min="1900-01-01"
      max="9999-12-31"
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  colorScheme: 'light dark',
  boxSizing: 'border-box',
  height: 48,
  padding: '0 12px',
  border: '1px solid GrayText',
  borderRadius: 12,
  font: '16px system-ui',
};
