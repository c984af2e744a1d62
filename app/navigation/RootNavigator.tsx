import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AirportShuttleScreen } from '@/app/airport/AirportShuttleScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { TripDetailScreen } from '@/app/departure/TripDetailScreen';
import { FaqScreen } from '@/app/info/FaqScreen';
import { NoticesScreen } from '@/app/info/NoticesScreen';
import { SettingsScreen } from '@/app/info/SettingsScreen';
import { LineDetailScreen } from '@/app/lines/LineDetailScreen';
import { LinesScreen } from '@/app/lines/LinesScreen';
import { StopDetailScreen } from '@/app/lines/StopDetailScreen';
import { TrackScreen } from '@/app/tracking/TrackScreen';
import { TrackSetupScreen } from '@/app/tracking/TrackSetupScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import type { RootStackParamList } from '@/models/navigation';
import { useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { AppBoundary } from './AppBoundary';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const hasCompletedWelcome = useSettingsStore((settings) => settings.hasCompletedWelcome);

  // The stack opens on its first screen. Both stay registered, so Sign-in can go back to Welcome.
  const authScreens = [
    <Stack.Screen key="Welcome" name="Welcome" component={WelcomeScreen} />,
    <Stack.Screen key="SignIn" name="SignIn" component={SignInScreen} />,
  ];
  if (hasCompletedWelcome) authScreens.reverse();

  return (
    <AppBoundary>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children, navigation }) => (
            <ScreenBoundary hasBackButton={navigation.canGoBack()}>{children}</ScreenBoundary>
          )}
        >
          {isSignedIn ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Lines" component={LinesScreen} />
              <Stack.Screen name="LineDetail" component={LineDetailScreen} />
              <Stack.Screen name="StopDetail" component={StopDetailScreen} />
              <Stack.Screen name="TripDetail" component={TripDetailScreen} />
              <Stack.Screen name="TrackSetup" component={TrackSetupScreen} />
              <Stack.Screen
                name="Track"
                component={TrackScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
              <Stack.Screen name="AirportShuttle" component={AirportShuttleScreen} />
              <Stack.Screen name="Faq" component={FaqScreen} />
              <Stack.Screen name="Notices" component={NoticesScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
            </>
          ) : (
            authScreens
          )}
        </Stack.Navigator>
        <ToastHost />
      </NavigationContainer>
    </AppBoundary>
  );
}
