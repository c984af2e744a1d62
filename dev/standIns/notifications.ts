import { createStore, type StoreApi } from 'zustand';

import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  NotificationService,
  PushDevice,
} from '@/services/notifications';

import { createPushToken } from './pushToken';
import { createTapEmitter } from './tapEmitter';

type DisplayedNotification = Omit<LocalNotification, 'delayMs'>;

interface FakeNotificationState {
  permission: NotificationPermission;
  /** What the rider answers to the system prompt. */
  promptResult: NotificationPermission;
  pushDevice: PushDevice | null;
  scheduled: LocalNotification[];
  displayed: DisplayedNotification[];
  /** Every notification that was ever displayed, replaced ones included. */
  history: DisplayedNotification[];
}

export interface FakeNotifications extends NotificationService {
  store: StoreApi<FakeNotificationState>;
  /** Delivers a notification as the system does. */
  receive: (notification: DisplayedNotification) => void;
  tap: (notification: DisplayedNotification) => void;
}

function omitId<T extends { id: string }>(notifications: T[], id: string): T[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakeNotifications(): FakeNotifications {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    pushDevice: { platform: 'ios', pushToken: createPushToken() },
    scheduled: [],
    displayed: [],
    history: [],
  }));
  const timeoutsById = new Map<string, ReturnType<typeof setTimeout>>();
  const taps = createTapEmitter<NotificationData>();
  let receivedListener: ((data: NotificationData) => boolean) | null = null;

  async function cancel(id: string): Promise<void> {
    clearTimeout(timeoutsById.get(id));
    store.setState(({ scheduled }) => ({ scheduled: omitId(scheduled, id) }));
  }

  async function dismiss(id: string): Promise<void> {
    store.setState(({ displayed }) => ({ displayed: omitId(displayed, id) }));
  }

  function receive(notification: DisplayedNotification): void {
    if (store.getState().permission !== 'granted') return;
    if (receivedListener && !receivedListener(notification.data)) return;
    store.setState(({ displayed, history }) => ({
      displayed: [...omitId(displayed, notification.id), notification],
      history: [...history, notification],
    }));
  }

  return {
    store,
    receive,
    cancel,
    dismiss,
    tap({ id, data }) {
      void dismiss(id);
      taps.emit(data);
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = store.getState();
      const canPrompt = permission === 'undetermined' || permission === 'denied';
      if (canPrompt) store.setState({ permission: promptResult });
      return store.getState().permission;
    },
    openSettings: async () => store.setState({ permission: 'granted' }),
    setChannelNames: async () => undefined,
    async schedule(notification) {
      const { delayMs, ...content } = notification;
      await cancel(content.id);
      if (delayMs <= 0) return receive(content);
      store.setState(({ scheduled }) => ({ scheduled: [...scheduled, notification] }));
      const deliver = (): void => {
        void cancel(content.id);
        receive(content);
      };
      timeoutsById.set(content.id, setTimeout(deliver, delayMs));
    },
    getPushDevice: async () => store.getState().pushDevice,
    addPushTokenListener: (listener) =>
      store.subscribe(({ pushDevice }, previous) => {
        if (pushDevice && pushDevice !== previous.pushDevice) listener(pushDevice.pushToken);
      }),
    setReceivedListener(listener) {
      receivedListener = listener;
      return () => {
        receivedListener = null;
      };
    },
    addTappedListener: taps.addListener,
  };
}
