import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from './userActions';

/** The path that `drawSignature()` gives. */
export const SIGNATURE_PATH = 'M60 180L60 180L200 40L540 160';

const SIGNATURE_POINTS = [
  { x: 30, y: 90 },
  { x: 100, y: 20 },
  { x: 270, y: 80 },
];

/** Moves a finger through `points` on a signature pad of 300 × 120 points, which must be on screen. */
export async function drawSignature(points = SIGNATURE_POINTS) {
  const pad = await screen.findByRole('img');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 120 } } });
  await flushUpdates();
  act(() =>
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { state: State.BEGAN, ...points[0] },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END, ...points.at(-1) },
    ]),
  );
  await flushUpdates();
}
