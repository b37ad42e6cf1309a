import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/common/CrashBoundary';
import { SnackbarHost } from './components/common/SnackbarHost';
import { DataProvider } from './providers/DataProvider';
import { SettingsProvider } from './providers/SettingsProvider';
import { RootNavigator } from './routes/RootNavigator';
import type { Services } from './services/types';

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => {
    services.hideSplashScreen();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DataProvider services={services}>
          <SettingsProvider>
            <SnackbarHost>
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
            </SnackbarHost>
          </SettingsProvider>
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
