import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JourneyReference } from '@tukki/transit';

export type TabParamList = {
  Home: undefined;
  Map: undefined;
  Departure: undefined;
  Assistant: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Lines: undefined;
  LineDetail: { lineId: string; directionId?: string };
  StopDetail: { stopId: string };
  TripDetail: { journey: JourneyReference };
  Faq: { entryId?: string } | undefined;
  Notices: undefined;
  Settings: undefined;
  AirportShuttle: undefined;
  TrackSetup: {
    lineId?: string;
    directionId?: string;
    stopId?: string;
    stopIndex?: number;
    vehicleId?: string;
    plannedDepartureAt?: string;
  };
  Track: { trackingId: string };
};

export type RootScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
