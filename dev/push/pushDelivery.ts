import { MS_PER_SECOND, type LiveActivityProps, type NotificationText } from '@tukki/transit';
import axios from 'axios';

import type { TrackingNotificationData } from '@/services/notifications';
import { useTrackingStore } from '@/stores/tracking/trackingStore';

import { useDeviceState } from '../controls/deviceState';
import type { StandInServices } from '../standIns/services';

const POLL_INTERVAL_MS = MS_PER_SECOND;

interface AlertPayload {
  aps: { alert: NotificationText };
  body: TrackingNotificationData;
}

interface ActivityPayload {
  aps: {
    'content-state': { props: string };
    'stale-date'?: number;
    'dismissal-date'?: number;
  };
}

/** An APNs request that the dev server has kept instead of sending it. */
interface DevPush {
  sequence: number;
  token: string;
  payload: AlertPayload | ActivityPayload;
}

function deliverPush({ notifications, liveActivity }: StandInServices, push: DevPush): void {
  const { token, payload } = push;
  if ('body' in payload) {
    notifications.receive({
      ...payload.aps.alert,
      id: payload.body.trackingId,
      data: payload.body,
    });
    return;
  }
  const activity = liveActivity.store.getState().activities.find((item) => item.token === token);
  if (!activity) return;
  const { 'stale-date': staleDate, 'dismissal-date': dismissalDate } = payload.aps;
  liveActivity.change(activity.activityId, {
    props: JSON.parse(payload.aps['content-state'].props) as LiveActivityProps,
    staleAtMs: staleDate ? staleDate * MS_PER_SECOND : activity.staleAtMs,
    dismissAtMs: dismissalDate ? dismissalDate * MS_PER_SECOND : null,
  });
}

/** Stands in for APNs: fetches the dev server's pushes and hands them to the stand-ins. */
export function startPushDelivery(services: StandInServices): void {
  let lastSequence = 0;

  async function deliverNewPushes(): Promise<void> {
    if (!useDeviceState.getState().isOnline) return;
    if (useTrackingStore.getState().records.length === 0) return;
    const tokens = [
      services.notifications.store.getState().pushDevice?.pushToken,
      ...services.liveActivity.store.getState().activities.map(({ token }) => token),
    ];
    const { data: pushes } = await axios.get<DevPush[]>(`${services.apiUrl}/dev/pushes`, {
      params: { token: tokens, after: lastSequence },
      paramsSerializer: { indexes: null },
    });
    for (const push of pushes) {
      lastSequence = push.sequence;
      deliverPush(services, push);
    }
  }

  async function pollPushes(): Promise<void> {
    // While the dev server restarts, its pushes wait for the next poll.
    await deliverNewPushes().catch(() => undefined);
    setTimeout(pollPushes, POLL_INTERVAL_MS);
  }
  void pollPushes();
}
