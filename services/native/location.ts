import { MS_PER_SECOND, type Coordinates } from '@tukki/transit';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAccess, LocationService } from '../location';

/** A cell-tower fix is too coarse to choose a stop. */
const MAX_ACCURACY_RADIUS_METERS = 250;
const WATCH_RESTART_DELAY_MS = 5 * MS_PER_SECOND;
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  timeInterval: 5 * MS_PER_SECOND,
  // Android would otherwise show its accuracy dialog on each return to the foreground.
  mayShowUserSettingsDialog: false,
};

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const { granted, status, canAskAgain, ios, android } =
    await Location.getForegroundPermissionsAsync();
  if (granted) {
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'granted';
  }
  if (!canAskAgain) return 'blocked';
  return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

function watchPosition(onPosition: (position: Coordinates) => void): () => void {
  let subscription: Promise<Location.LocationSubscription | undefined>;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function reportLocation({ coords }: Location.LocationObject): void {
    if (isStopped || (coords.accuracy ?? 0) > MAX_ACCURACY_RADIUS_METERS) return;
    onPosition({ lat: coords.latitude, lon: coords.longitude });
  }

  function stopUpdates(): void {
    clearTimeout(restartTimer);
    void subscription.then((activeSubscription) => activeSubscription?.remove());
  }

  // iOS ends the stream on any error, including a temporary loss of signal.
  function scheduleRestart(): undefined {
    stopUpdates();
    if (!isStopped) restartTimer = setTimeout(startUpdates, WATCH_RESTART_DELAY_MS);
  }

  function startUpdates(): void {
    subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      reportLocation,
      scheduleRestart,
    ).catch(scheduleRestart);
  }

  startUpdates();
  return () => {
    isStopped = true;
    stopUpdates();
  };
}

export const nativeLocation: LocationService = {
  getAccess,
  watchPosition,
  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async openSettings(access) {
    // iOS has no public link to its Location Services switch; the app's page leads there.
    if (access === 'services_off' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
