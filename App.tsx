import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toast } from './src/components/Toast';
import { buildPaperTheme } from './src/context/libraryThemes';
import { PaletteProvider, usePalette } from './src/context/PaletteContext';
import { useAutoRefresh } from './src/hooks/useAutoRefresh';
import { useStartup } from './src/hooks/useStartup';
import { RootStack } from './src/navigation/RootStack';
import type { AppStore } from './src/store/createAppStore';

void SplashScreen.preventAutoHideAsync();

function LoadedApp(): ReactNode {
  const palette = usePalette();
  useAutoRefresh();
  return (
    <PaperProvider theme={buildPaperTheme(palette)}>
      <StatusBar style="auto" />
      <RootStack />
      <Toast />
    </PaperProvider>
  );
}

function AppLoader(): ReactNode {
  return useStartup() ? <LoadedApp /> : null;
}

export function App({ store }: { store: AppStore }): ReactNode {
  return (
    <ErrorBoundary>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Provider store={store}>
            <PaletteProvider>
              <AppLoader />
            </PaletteProvider>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
