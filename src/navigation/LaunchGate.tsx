import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { PromptProvider } from '@/components/sheets/PromptProvider';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { DataStoreContext } from '@/hooks/dataStore';
import { useDatabaseOpening } from '@/hooks/useDatabaseOpening';
import { fontAssets } from '@/theme/fontAssets';

import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until fonts and database are ready, then shows the app or the recovery screen. */
export function LaunchGate() {
  // After a font error, text falls back to the system font and the app still works.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { database, reopenDatabase } = useDatabaseOpening();
  const isReady = (areFontsLoaded || fontError !== null) && database.status !== 'opening';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ErrorBoundary>
      <DataStoreContext value={database.status === 'open' ? database.dataStore : null}>
        <PromptProvider>
          {database.status === 'open' ? (
            <RootNavigator />
          ) : (
            <RecoveryScreen error={database.error} onRetry={reopenDatabase} />
          )}
        </PromptProvider>
      </DataStoreContext>
    </ErrorBoundary>
  );
}
