import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Lets pending reads, writes and navigation finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressRadio(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function findField(label) {
  const elements = await screen.findAllByLabelText(label);
  return elements.find((element) => element.type === 'TextInput');
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label, text) {
  fireEvent.changeText(await findField(label), text);
  await flushUpdates();
}

export async function resizeWindow(width, height) {
  const window = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
  await flushUpdates();
}
