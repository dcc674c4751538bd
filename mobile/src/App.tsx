import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary';
import { AppTasksProvider } from './hooks/useAppTasks';
import { useLaunch } from './hooks/useLaunch';
import { useSettings } from './hooks/useSettings';
import { AppNavigation } from './navigation/AppNavigation';
import { FailureScreen } from './screens/launch/FailureScreen';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { ServicesContext, useServices } from './services/ServicesContext';
import type { Services } from './services/types';
import { AppStoresContext } from './store/AppStoresContext';
import { ThemeProvider } from './theme/ThemeProvider';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {/* Until the stores are open, the appearance setting is unknown. */}
          <ThemeProvider appearance="system">
            <ErrorBoundary renderFallback={renderCrashScreen}>
              <LaunchGate />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function renderCrashScreen(restart: () => void): ReactElement {
  return <FailureScreen cause="crash" onRetry={restart} />;
}

function LaunchGate(): ReactElement {
  const { state, retry } = useLaunch(useServices());
  switch (state.status) {
    case 'opening':
      return <LaunchScreen />;
    case 'failed':
      return <FailureScreen cause={state.cause} onRetry={retry} />;
    case 'ready':
      return (
        <AppStoresContext value={state.stores}>
          <AppTasksProvider>
            <ThemedNavigation />
          </AppTasksProvider>
        </AppStoresContext>
      );
  }
}

function ThemedNavigation(): ReactElement {
  const { appearance } = useSettings();
  return (
    <ThemeProvider appearance={appearance}>
      <AppNavigation />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
