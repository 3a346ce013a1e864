import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { SheetProvider, ToastProvider } from '@/components';
import { ConnectionBanner } from '@/modules/shared/components/ConnectionBanner';
import { useAppSelector } from '@/store/hooks';
import { type Colors, useColors } from '@/theme';

import { RootNavigator } from './RootNavigator';

function createNavigationTheme(colors: Colors): Theme {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

/** The screens, under the layers that can cover them: banner, sheets and toasts. */
export function Navigation(): ReactNode {
  const colors = useColors();
  const isRestored = useAppSelector((state) => state.session.isRestored);
  if (!isRestored) return null;

  return (
    <NavigationContainer theme={createNavigationTheme(colors)} onReady={hideAsync}>
      <ToastProvider>
        <SheetProvider>
          <ConnectionBanner>
            <RootNavigator />
          </ConnectionBanner>
        </SheetProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
