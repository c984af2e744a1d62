import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '@/constants/fonts';
import { useAppStartup } from '@/hooks/useAppStartup';
import { usePositionWatcher } from '@/hooks/usePositionWatcher';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/types';
import { queryClient } from '@/stores/queryClient';

import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useAppStartup(services);
  // After a font error the system font is used.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  usePositionWatcher(services.location);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <RootNavigator />
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
