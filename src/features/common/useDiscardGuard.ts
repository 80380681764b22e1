import { useConfirmDiscard } from '@/components/sheets/promptContext';

import { useLeaveGuard } from './useLeaveGuard';

/**
 * Asks before the back button, the iOS swipe or Android back discards unsaved changes.
 * `onDiscard` runs after the user confirms, and resolves with false to stay on the screen.
 * `leaveScreen` navigates without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<boolean>) {
  const confirmDiscard = useConfirmDiscard();
  return useLeaveGuard(hasUnsavedChanges, async () => (await confirmDiscard()) && (onDiscard?.() ?? true));
}
