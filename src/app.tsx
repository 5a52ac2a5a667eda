import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ServicesContext, type AppServices } from './core';
import { CrashScreen } from './navigation/crash.screen';
import { LaunchScreen } from './navigation/launch.screen';
import { RootNavigator } from './navigation/root.navigator';
import { AdaptersContext } from './platform';
import { ThemeProvider, ToastHost } from './shared';

export function App({ services }: { services: AppServices }): ReactElement {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <AdaptersContext value={services.adapters}>
          <Provider store={services.store}>
            <QueryClientProvider client={services.queryClient}>
              <I18nextProvider i18n={services.i18n}>
                <PersistGate
                  persistor={services.persistor}
                  loading={<LaunchScreen />}
                >
                  <Interface />
                </PersistGate>
              </I18nextProvider>
            </QueryClientProvider>
          </Provider>
        </AdaptersContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function Interface(): ReactElement {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
