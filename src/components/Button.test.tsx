import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressSave() {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

it('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts another press after the first has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Save" onPress={onPress} />);

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('reports a pending press as busy', async () => {
  render(<Button label="Save" onPress={() => new Promise(() => {})} />);

  await pressSave();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
