import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStackNavigation } from '@/navigation/routes';

/**
 * While `isGuarded`, the back button, the iOS swipe and Android back leave the screen only if
 * `confirmLeave` resolves with true. `leaveScreen` navigates without asking.
 */
export function useLeaveGuard(isGuarded: boolean, confirmLeave: () => Promise<boolean>) {
  const navigation = useStackNavigation();
  const [departure, setDeparture] = useState<{ navigate: () => void }>();

  function leaveScreen(navigate: () => void = navigation.goBack) {
    setDeparture((currentDeparture) => currentDeparture ?? { navigate });
  }

  usePreventRemove(isGuarded && !departure, async ({ data }) => {
    if (await confirmLeave()) {
      leaveScreen(() => navigation.dispatch(data.action));
    }
  });

  // The native stack reads the guard from rendered state, so navigation has to follow the render that lifts it.
  useEffect(() => {
    departure?.navigate();
  }, [departure]);

  return { leaveScreen, isLeaving: departure !== undefined };
}
