import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => require('./testing/notificationsMock'));

const library = jest.mocked(Notifications);
const handler = library.setNotificationHandler.mock.calls[0]![0]!;
const ALERT_DATA = { kind: 'local_alert', trackingId: 't1' } as const;
const ALERT = { id: 't1', title: 'Title', body: 'Body', data: ALERT_DATA };

function createNotification(data: object) {
  return { request: { content: { data } } } as Notifications.Notification;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});
afterEach(() => jest.useRealTimers());

it.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('converts the permission %j to "%s"', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});

it('schedules a time-sensitive notification by interval on the alerts channel', async () => {
  await nativeNotifications.schedule({ ...ALERT, delayMs: 299_500 });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 't1',
    content: {
      title: 'Title',
      body: 'Body',
      data: ALERT_DATA,
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'timeInterval', seconds: 300, channelId: 'alerts' },
  });
});

it('displays a notification that is due at once, in place of the scheduled one', async () => {
  await nativeNotifications.schedule({ ...ALERT, delayMs: -20 });

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('t1');
  expect(library.scheduleNotificationAsync.mock.calls[0]![0].trigger).toEqual({
    channelId: 'alerts',
  });
});

it('creates a high-importance and a silent channel, on Android only', async () => {
  await nativeNotifications.setChannelNames({ alerts: 'Alerts', tracking: 'Tracking' });

  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      android: [
        ['alerts', { name: 'Alerts', importance: Notifications.AndroidImportance.HIGH }],
        ['tracking', { importance: Notifications.AndroidImportance.LOW, sound: null }],
      ],
      default: [],
    }),
  );
});

describe('getPushDevice', () => {
  it('resolves to the native token and the platform', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

    expect(await nativeNotifications.getPushDevice()).toEqual({
      platform: Platform.OS,
      pushToken: 'abc',
    });
  });

  it('resolves to null when the system refuses', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await nativeNotifications.getPushDevice()).toBeNull();
  });

  it('resolves to null when the system does not answer within 10 s', async () => {
    jest.useFakeTimers();
    library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const device = nativeNotifications.getPushDevice();
    jest.advanceTimersByTime(10_000);

    expect(await device).toBeNull();
  });
});

it.each([
  ['an accepted alert rings', 'alert', true, [true, true, true]],
  ['a refused alert is hidden', 'alert', false, [false, false, false]],
  ['an ongoing notification is silent', 'ongoing', true, [true, false, false]],
])('with the app in front, %s', async (_name, kind, isAccepted, expected) => {
  nativeNotifications.setReceivedListener(() => isAccepted);

  const behavior = await handler.handleNotification(createNotification({ kind }));

  expect([behavior.shouldShowList, behavior.shouldShowBanner, behavior.shouldPlaySound]).toEqual(
    expected,
  );
});

it('displays an alert that arrives before the app has set its listener', async () => {
  const unsubscribe = nativeNotifications.setReceivedListener(() => false);
  unsubscribe();

  const behavior = await handler.handleNotification(createNotification({ kind: 'alert' }));

  expect(behavior.shouldShowBanner).toBe(true);
});

it('reports the tap that launched the app, and clears it', () => {
  const response = { notification: createNotification(ALERT_DATA), actionIdentifier: 'default' };
  library.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  nativeNotifications.addTappedListener(listener);

  expect(listener.mock.calls).toEqual([[ALERT_DATA]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
