import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from '@/components/ToastHost';
import type { DeviceServices } from '@/device/DeviceServices';
import { createAppStore } from '@/features/quote-editor/store';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { LaunchGate } from '@/navigation/LaunchGate';
import { useTheme } from '@/theme/useTheme';

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps) {
  const { colors } = useTheme();
  const [store] = useState(createAppStore);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <StoreProvider store={store}>
              <LaunchGate />
            </StoreProvider>
          </DeviceServicesContext>
          <ToastHost />
          <StatusBar style="auto" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
