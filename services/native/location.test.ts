import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { nativeLocation } from './location';

jest.mock('expo-linking');
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const removeSubscription = jest.fn();
const onPosition = jest.fn();

function emitLocation(accuracy: number) {
  const [, callback] = location.watchPositionAsync.mock.lastCall!;
  callback({ coords: { latitude: 14.7, longitude: -17.2, accuracy } } as Location.LocationObject);
}

function emitError() {
  const [, , errorHandler] = location.watchPositionAsync.mock.lastCall!;
  errorHandler!('kCLErrorLocationUnknown');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});
afterEach(() => jest.useRealTimers());

it.each([
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
])('reads the permission %j as %s', async (permission, expectedAccess) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(
    permission as Location.LocationPermissionResponse,
  );

  expect(await nativeLocation.getAccess()).toBe(expectedAccess);
});

it('reports location services that are switched off', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocation.getAccess()).toBe('services_off');
});

it("opens the app's settings for a blocked permission", async () => {
  await nativeLocation.openSettings('blocked');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the location switch on Android only', async () => {
  await nativeLocation.openSettings('services_off');

  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
    Platform.select({ ios: [], android: [['android.settings.LOCATION_SOURCE_SETTINGS']] }),
  );
});

it('reports a precise position', () => {
  nativeLocation.watchPosition(onPosition);

  emitLocation(20);

  expect(onPosition).toHaveBeenCalledWith({ lat: 14.7, lon: -17.2 });
});

it('ignores a cell-tower position', () => {
  nativeLocation.watchPosition(onPosition);

  emitLocation(1400);

  expect(onPosition).not.toHaveBeenCalled();
});

it('removes a subscription that was still starting when the watch stopped', async () => {
  nativeLocation.watchPosition(onPosition)();

  await jest.runAllTimersAsync();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

it('watches again 5 s after the stream fails', async () => {
  nativeLocation.watchPosition(onPosition);

  emitError();
  await jest.advanceTimersByTimeAsync(5000);

  expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
});

it('watches again 5 s after the start is refused', async () => {
  location.watchPositionAsync.mockRejectedValueOnce(new Error('Location provider is unavailable'));

  nativeLocation.watchPosition(onPosition);
  await jest.advanceTimersByTimeAsync(5000);

  expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
});

it('does not watch again once stopped', async () => {
  const stopWatch = nativeLocation.watchPosition(onPosition);
  emitError();

  stopWatch();
  await jest.advanceTimersByTimeAsync(5000);

  expect(location.watchPositionAsync).toHaveBeenCalledTimes(1);
});
