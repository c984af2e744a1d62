import { formatDateTime, type NotificationText, type Tracking } from '@tukki/transit';

import { getServerNowMs } from '@/services/api/serverClock';
import type { PushGateway } from '@/services/pushGateway';

import type { FakeActivity, FakeLiveActivity } from './liveActivity';
import type { FakeNotifications } from './notifications';

type RequestName = Exclude<keyof PushGateway, 'registerDevice'>;

interface GatewayFailure {
  error: Error;
  /** True when the backend handles each request and only its reply is lost. */
  isReplyLost?: boolean;
}

export interface FakePushGateway extends PushGateway {
  /** The requests that reached the backend, each as its name and arguments. */
  calls: [RequestName, ...unknown[]][];
  trackingsById: Map<string, Tracking>;
  /** Makes every request reject until it is called with null. */
  setFailure: (failure: GatewayFailure | null) => void;
  fireAlert: (id: string, text: NotificationText) => void;
  fireUpdate: (id: string, content: Pick<FakeActivity, 'props' | 'staleAtMs'>) => void;
}

/** Stands in for the backend in tests. It pushes only what a test fires. */
export function createFakePushGateway(
  notifications: FakeNotifications,
  liveActivity: FakeLiveActivity,
): FakePushGateway {
  const calls: FakePushGateway['calls'] = [];
  const trackingsById = new Map<string, Tracking>();
  let failure: GatewayFailure | null = null;

  async function send<T>(call: [RequestName, ...unknown[]], handleRequest: () => T): Promise<T> {
    if (failure && !failure.isReplyLost) throw failure.error;
    calls.push(call);
    const reply = handleRequest();
    if (failure) throw failure.error;
    return reply;
  }

  return {
    calls,
    trackingsById,
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    registerDevice: notifications.getPushDevice,
    startTracking: (request) =>
      send(['startTracking', request], () => {
        const { locale, platform, pushToken, liveActivityToken, ...fields } = request;
        const known = trackingsById.get(fields.id);
        const alertedAt = known?.alertedAt ?? fields.alertedAt ?? null;
        const tracking: Tracking = {
          ...fields,
          alertedAt,
          plannedDepartureAt: fields.plannedDepartureAt ?? null,
          state: alertedAt ? 'alerted' : 'active',
          startedAt: known?.startedAt ?? formatDateTime(getServerNowMs()),
        };
        trackingsById.set(tracking.id, tracking);
        return tracking;
      }),
    stopTracking: (id) => send(['stopTracking', id], () => void trackingsById.delete(id)),
    updateTokens: (id, tokens) => send(['updateTokens', id, tokens], () => undefined),
    listTrackings: () => send(['listTrackings'], () => [...trackingsById.values()]),
    fireAlert(id, text) {
      const tracking = trackingsById.get(id);
      const alertedAt = formatDateTime(getServerNowMs());
      if (tracking) trackingsById.set(id, { ...tracking, state: 'alerted', alertedAt });
      notifications.receive({ ...text, id, data: { kind: 'alert', trackingId: id } });
    },
    fireUpdate(id, content) {
      const { activities } = liveActivity.store.getState();
      const activity = activities.find(({ props }) => props.trackingId === id);
      if (activity) liveActivity.change(activity.activityId, content);
    },
  };
}
