import type { ANDROID_CHANNEL_IDS, NotificationText } from '@tukki/transit';

/** `denied` can be requested again; `blocked` changes only in the phone's settings. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface TrackingNotificationData {
  /**
   * `alert` comes from the server and `local_alert` from the phone. On Android, `ongoing` updates
   * the ongoing notification, `final` is its last content and `end` removes it.
   */
  kind: 'alert' | 'local_alert' | 'removed' | 'ongoing' | 'final' | 'end';
  trackingId: string;
}

export type NotificationData = TrackingNotificationData | { kind: 'airport_reminder' };

export interface LocalNotification extends NotificationText {
  /** Replaces the scheduled or displayed notification with the same `id`. */
  id: string;
  data: NotificationData;
  /** Relative, so that a wrong device clock does not move it. At 0 or less it displays at once. */
  delayMs: number;
}

export interface PushDevice {
  platform: 'ios' | 'android';
  pushToken: string;
}

type ChannelNames = Record<keyof typeof ANDROID_CHANNEL_IDS, string>;

export type Unsubscribe = () => void;

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  /** Opens the system prompt if the system still allows it. */
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Creates or renames the Android channels. */
  setChannelNames: (names: ChannelNames) => Promise<void>;
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Cancels a scheduled notification. One that is already displayed stays. */
  cancel: (id: string) => Promise<void>;
  /** Removes a displayed notification. */
  dismiss: (id: string) => Promise<void>;
  /** Resolves to null when the system supplies no push token. */
  getPushDevice: () => Promise<PushDevice | null>;
  addPushTokenListener: (listener: (pushToken: string) => void) => Unsubscribe;
  /** `listener` gets what arrives while the app is in front, and returns whether to display it. */
  setReceivedListener: (listener: (data: NotificationData) => boolean) => Unsubscribe;
  /** Also reports, once, the last tap that had no listener, such as the one that launched the app. */
  addTappedListener: (listener: (data: NotificationData) => void) => Unsubscribe;
}
