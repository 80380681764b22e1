import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Ignores further presses while the promise that `onPress` returned is pending. */
export function useGuardedPress(onPress: PressHandler) {
  // The ref blocks a second press that arrives before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      await result.finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  return { handlePress, isPending };
}
