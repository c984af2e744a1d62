import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AssistantScreen } from '@/app/tabs/AssistantScreen';
import { DepartureScreen } from '@/app/tabs/DepartureScreen';
import { HomeScreen } from '@/app/tabs/HomeScreen';
import { MapScreen } from '@/app/tabs/MapScreen';
import { AirportController } from '@/components/airport/AirportController';
import { TrackingController } from '@/components/tracking/TrackingController';
import type { TabParamList } from '@/models/navigation';

import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Mounted for as long as a rider is signed in, so it also hosts the session's controllers. */
export function TabNavigator(): ReactElement {
  return (
    <>
      <TrackingController />
      <AirportController />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Departure" component={DepartureScreen} />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
      </Tab.Navigator>
    </>
  );
}
