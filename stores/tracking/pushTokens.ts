import type { PushTokens } from '@/services/pushGateway';

import type { TrackingRecord } from './trackingStore';

/** The system reports both kinds again after each launch, so they are not stored. */
let devicePushToken: string | undefined;
const tokensByActivityId = new Map<string | null, string>();

/** Returns true when the token is new. The system also reports an unchanged one on each request. */
export function setDevicePushToken(token: string): boolean {
  const isNew = token !== devicePushToken;
  devicePushToken = token;
  return isNew;
}

export function setActivityToken(activityId: string, token: string): void {
  tokensByActivityId.set(activityId, token);
}

/** Returns the known tokens of `record` that the server does not have; null when there is none. */
export function getUnsentTokens({ activityId, sentTokens }: TrackingRecord): PushTokens | null {
  const liveActivityToken = tokensByActivityId.get(activityId);
  const tokens: PushTokens = {};
  if (devicePushToken && devicePushToken !== sentTokens.pushToken) {
    tokens.pushToken = devicePushToken;
  }
  if (liveActivityToken && liveActivityToken !== sentTokens.liveActivityToken) {
    tokens.liveActivityToken = liveActivityToken;
  }
  return Object.keys(tokens).length > 0 ? tokens : null;
}
