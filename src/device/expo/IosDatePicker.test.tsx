import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(onChange = jest.fn()) {
  render(<IosDatePicker value="2027-03-14" accessibilityLabel="Issue date" onChange={onChange} />);
  return screen.getByLabelText('Issue date');
}

it('shows an inline calendar at local noon of the value', () => {
  expect(renderPicker().props).toMatchObject({ display: 'inline', value: new Date(2027, 2, 14, 12) });
});

it.each([0, 23])('reports the local date of an instant at hour %i', (hour) => {
  const onChange = jest.fn();

  fireEvent(renderPicker(onChange), 'valueChange', {}, new Date(2027, 3, 1, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2027-04-01');
});
