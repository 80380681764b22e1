import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('opens the dialog at local noon of the value', () => {
  render(<AndroidDatePicker value="2027-03-14" />);

  expect(getDialogOptions()).toMatchObject({ mode: 'date', value: new Date(2027, 2, 14, 12) });
});

it('does not reopen the dialog when its props change', () => {
  render(<AndroidDatePicker value="2027-03-14" onChange={jest.fn()} />);

  screen.rerender(<AndroidDatePicker value="2027-03-15" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the local date to the latest onChange', () => {
  const onChange = jest.fn();
  render(<AndroidDatePicker value="2027-03-14" onChange={jest.fn()} />);
  screen.rerender(<AndroidDatePicker value="2027-03-14" onChange={onChange} />);

  getDialogOptions().onValueChange({}, new Date(2027, 3, 1, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-04-01');
});

it.each(['onDismiss', 'onError'])('reports %s of the dialog as a dismissal', (callbackName) => {
  const onDismiss = jest.fn();
  render(<AndroidDatePicker value="2027-03-14" onDismiss={onDismiss} />);

  getDialogOptions()[callbackName]();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when it unmounts', () => {
  render(<AndroidDatePicker value="2027-03-14" />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
