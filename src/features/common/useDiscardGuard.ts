import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirmDiscard } from '@/components/sheets/promptContext';
import { useStackNavigation } from '@/navigation/routes';

/**
 * Asks before the back button, the iOS swipe or Android back discards unsaved changes.
 * `onDiscard` runs after the user confirms, and resolves with false to stay on the screen.
 * `leaveScreen` navigates without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<boolean>) {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [departure, setDeparture] = useState<{ navigate: () => void }>();

  function leaveScreen(navigate: () => void = navigation.goBack) {
    setDeparture((currentDeparture) => currentDeparture ?? { navigate });
  }

  usePreventRemove(hasUnsavedChanges && !departure, async ({ data }) => {
    if ((await confirmDiscard()) && (await (onDiscard?.() ?? true))) {
      leaveScreen(() => navigation.dispatch(data.action));
    }
  });

  // The native stack reads the guard from rendered state, so navigation has to follow the render that lifts it.
  useEffect(() => {
    departure?.navigate();
  }, [departure]);

  return { leaveScreen, isLeaving: departure !== undefined };
}
