import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupFailure } from '@/components/shell/StartupFailure';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useStartup } from '@/hooks/useStartup';
import { getServices } from '@/services';
import type { Adapters } from '@/services/adapters';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the stored data is loaded, so that the first frame already shows it. */
export function Providers({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  const services = getServices(adapters);
  const status = useStartup(services);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ThemeProvider>{status === 'ready' ? children : <StartupFailure />}</ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
