import { ANDROID_CHANNEL_IDS, MS_PER_SECOND } from '@tukki/transit';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
  PushDevice,
} from '../notifications';

/** Without a network, iOS neither supplies a token nor reports a failure. */
const PUSH_TOKEN_TIMEOUT_MS = 10 * MS_PER_SECOND;

const SILENT_KINDS: NotificationData['kind'][] = ['ongoing', 'final'];

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** Returns null for a notification that neither this app nor its server composed. */
function getNotificationData({ request }: Notifications.Notification): NotificationData | null {
  const { data } = request.content;
  return data?.kind ? (data as unknown as NotificationData) : null;
}

function createTrigger(delayMs: number): Notifications.NotificationTriggerInput {
  const channelId = ANDROID_CHANNEL_IDS.alerts;
  if (delayMs <= 0) return { channelId };
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / MS_PER_SECOND),
    channelId,
  };
}

function getPushDevice(): Promise<PushDevice | null> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), PUSH_TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve({ platform, pushToken: data }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

let receivedListener: ((data: NotificationData) => boolean) | null = null;

// Without a handler the library drops what arrives in the foreground, such as during the launch.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const data = getNotificationData(notification);
    const isDisplayed = data !== null && data.kind !== 'end' && (receivedListener?.(data) ?? true);
    const isAudible = isDisplayed && !SILENT_KINDS.includes(data.kind);
    return {
      shouldShowList: isDisplayed,
      shouldShowBanner: isAudible,
      shouldPlaySound: isAudible,
      shouldSetBadge: false,
    };
  },
});

export const nativeNotifications: NotificationService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),

  openSettings: () => Linking.openSettings(),

  async setChannelNames(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.alerts, {
      name: names.alerts,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.tracking, {
      name: names.tracking,
      importance: Notifications.AndroidImportance.LOW,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
  },

  async schedule({ id, title, body, data, delayMs }) {
    // On Android an immediate notification leaves the scheduled one with the same id in place.
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...data }, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: createTrigger(delayMs),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  getPushDevice,

  addPushTokenListener(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },

  setReceivedListener(listener) {
    receivedListener = listener;
    return () => {
      receivedListener = null;
    };
  },

  addTappedListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const data = getNotificationData(response.notification);
      if (data) listener(data);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
