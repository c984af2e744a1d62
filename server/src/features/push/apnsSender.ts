import apn from '@parse/node-apn';
import { MS_PER_SECOND } from '@tukki/transit';

import { createApnsPayload, getEpochSeconds } from './apnsPayload';
import { PUSH_TIMEOUT_MS, type PushMessage, type PushResult, type PushSender } from './messages';

export interface ApnsOptions {
  /** The provider's ES256 signing key, in PEM. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  host: string;
  port: number;
  /** Replaces the system's certificate authorities. */
  ca?: string[];
}

const IMMEDIATE_PRIORITY = 10;
const UNBUDGETED_PRIORITY = 5;

/** Apple suggests 15 min after a 5xx, but by then the bus has left. */
const RETRY_AFTER_MS = 2 * MS_PER_SECOND;

const DEAD_TOKEN_REASONS = [
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
];
const RECONNECT_REASONS = ['UnrelatedKeyIdInToken', 'IdleTimeout'];

function createNotification(
  message: PushMessage,
  bundleId: string,
  nowMs: number,
): apn.Notification {
  const rawPayload = createApnsPayload(message, nowMs);
  if (message.kind === 'update' || message.kind === 'end') {
    const isRoutine = message.kind === 'update' && !message.isUrgent;
    return new apn.Notification({
      rawPayload,
      pushType: 'liveactivity',
      topic: `${bundleId}.push-type.liveactivity`,
      priority: isRoutine ? UNBUDGETED_PRIORITY : IMMEDIATE_PRIORITY,
      // APNs stores one push per app for an offline phone, which must be the alert.
      expiry: 0,
    });
  }
  return new apn.Notification({
    rawPayload,
    pushType: 'alert',
    topic: bundleId,
    priority: IMMEDIATE_PRIORITY,
    expiry: getEpochSeconds(message.expiresAtMs),
    collapseId: message.trackingId,
  });
}

/** node-apn gives no `response` for a transport error, a 500 or a JWT that it has just renewed. */
function classifyFailure({ status = 0, response, error }: apn.ResponseFailure): PushResult {
  const reason = response?.reason ?? error?.message ?? 'unknown';
  if (DEAD_TOKEN_REASONS.includes(reason)) return { outcome: 'dead_token', reason };
  const isTransient =
    !response || status === 429 || status >= 500 || RECONNECT_REASONS.includes(reason);
  return isTransient
    ? { outcome: 'unavailable', reason, retryAfterMs: RETRY_AFTER_MS }
    : { outcome: 'rejected', reason };
}

/** node-apn keeps using a connection on which requests time out, so the sender replaces it. */
function needsReconnect({ status, response }: apn.ResponseFailure): boolean {
  return status === undefined || RECONNECT_REASONS.includes(response?.reason ?? '');
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const { key, keyId, teamId, bundleId, host, port, ca } = options;
  let connection: { provider: apn.Provider; firstResult: Promise<PushResult> } | undefined;

  async function sendRequest(
    provider: apn.Provider,
    notification: apn.Notification,
    token: string,
  ): Promise<PushResult> {
    const [failure] = (await provider.send(notification, token)).failed;
    if (!failure) return { outcome: 'sent' };
    if (needsReconnect(failure) && connection?.provider === provider) {
      connection = undefined;
      await provider.shutdown();
    }
    return classifyFailure(failure);
  }

  return {
    async send(message, nowMs) {
      const notification = createNotification(message, bundleId, nowMs);
      if (connection) {
        // APNs allows one stream on a new connection until it has seen a valid JWT.
        const { provider, firstResult } = connection;
        await firstResult;
        return sendRequest(provider, notification, message.token);
      }
      const provider = new apn.Provider({
        token: { key, keyId, teamId },
        address: host,
        port,
        ca,
        connectionRetryLimit: 0,
        requestTimeout: PUSH_TIMEOUT_MS,
      });
      connection = { provider, firstResult: sendRequest(provider, notification, message.token) };
      return connection.firstResult;
    },
    async close() {
      await connection?.provider.shutdown();
    },
  };
}
