import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** A header, a footer and one labelled field need this height. */
const MIN_HEIGHT_FOR_BARS = 240;

/** Reports whether the keyboard is open and leaves less than `minHeight`, as on a phone in landscape. */
export function useIsKeyboardCrowding(minHeight = MIN_HEIGHT_FOR_BARS): boolean {
  const { height } = useWindowDimensions();
  return useKeyboardState((keyboard) => keyboard.isVisible && height - keyboard.height < minHeight);
}
