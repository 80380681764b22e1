import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { flushUpdates } from './userActions';

/** Call before rendering. Returns a function that presses Android's back button, newest listener first. */
export function mockSystemBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function pressSystemBack() {
    act(() => void [...listeners].reverse().some((listener) => listener()));
    await flushUpdates();
  };
}
