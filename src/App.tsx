import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ICON_FONT_ASSETS, PhotoOriginContext } from '@/components';
import { CrashScreen } from '@/modules/shared/components/CrashScreen';
import { AdaptersContext } from '@/modules/shared/hooks/useAdapters';
import { Navigation } from '@/navigation/Navigation';
import type { Adapters } from '@/services/adapters';
import { baseApi } from '@/store/api/baseApi';
import { subscribeToDeviceEvents } from '@/store/connection/deviceEvents';
import { createStore } from '@/store/createStore';
import { restoreSession } from '@/store/session/thunks';
import { FONT_ASSETS } from '@/theme';

interface AppProps {
  adapters: Adapters;
  /** Rendered above the screens, with access to the store. */
  children?: ReactNode;
}

export function App({ adapters, children }: AppProps): ReactNode {
  const [store] = useState(() => createStore(adapters));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });

  useEffect(() => {
    void store.dispatch(restoreSession());
    return subscribeToDeviceEvents(store.dispatch);
  }, [store]);

  function handleCrash(error: unknown): void {
    adapters.crashReporter?.reportError(error);
    void hideAsync();
  }

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <AdaptersContext value={adapters}>
              <PhotoOriginContext value={adapters.apiUrl}>
                <StatusBar style="auto" />
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={handleCrash}
                  // Cached data may be what crashed the screen.
                  onReset={() => store.dispatch(baseApi.util.resetApiState())}
                >
                  <Navigation />
                  {children}
                </ErrorBoundary>
              </PhotoOriginContext>
            </AdaptersContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
