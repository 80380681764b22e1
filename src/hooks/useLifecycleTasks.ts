import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDataStore } from './dataStore';
import { showErrorToast } from './toasts';
import { useDeviceServices } from './useDeviceServices';
import { useQuoteExpiry } from './useQuoteExpiry';

/** Runs the work that is due at launch and on each return to the foreground. */
export function useLifecycleTasks(): void {
  const { files } = useDeviceServices();
  const { notifyChange } = useDataStore();
  const expireQuotes = useQuoteExpiry();

  useEffect(() => {
    expireQuotes();
    files.clearExports().catch(() => showErrorToast('Couldn’t remove earlier exports from this device.'));

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        expireQuotes();
        // The date may have changed, and screens show figures relative to it.
        notifyChange();
      }
    });
    return () => subscription.remove();
  }, [expireQuotes, files, notifyChange]);
}
