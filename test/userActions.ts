import { act, fireEvent, screen } from '@testing-library/react-native';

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
