import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/shared/api/queryClient';
import { ConnectivityProvider } from '@/shared/api/ui/Connectivity';
import { AppSettingsContext, DeviceContext } from '@/shared/device';
import { ThemeProvider } from '@/shared/theme';
import { CrashScreen } from './CrashScreen';
import { SessionGate } from './SessionGate';
import { startApp, type AppProps } from './startApp';

export type { AppProps };

function AppContent(props: AppProps) {
  const [isStarted, setIsStarted] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    startApp(props).then(() => setIsStarted(true), showBoundary);
  }, [props, showBoundary]);

  // The splash screen stays until the first native view is rendered.
  if (!isStarted) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <DeviceContext value={props.device}>
            <AppSettingsContext value={props.settings}>
              <ConnectivityProvider>
                <StatusBar style="auto" />
                <SessionGate />
              </ConnectivityProvider>
            </AppSettingsContext>
          </DeviceContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(props: AppProps) {
  function reportCrash(error: unknown): void {
    props.device.crashReporter.reportError(
      error instanceof Error ? error : new Error(String(error)),
    );
  }
  return (
    <ThemeProvider>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
        <AppContent {...props} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
