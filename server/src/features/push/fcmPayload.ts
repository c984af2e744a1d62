import {
  ANDROID_CHANNEL_IDS,
  getOngoingNotificationId,
  MS_PER_SECOND,
  type LiveActivityContent,
  type NotificationText,
} from '@tukki/transit';

import type { PushMessage } from './messages';

interface FcmMessage {
  token: string;
  data: Record<string, string>;
  android: { priority: 'high'; ttl: string };
}

/** An offline phone keeps its sticky notification until the end arrives, so the end is stored. */
const END_TTL_SECONDS = 24 * 60 * 60;

/** The keys are those that expo-notifications displays natively while the app is closed. */
function createTextData({ title, body }: NotificationText): Record<string, string> {
  return { title, message: body };
}

function createOngoingData(content: LiveActivityContent): Record<string, string> {
  return {
    ...createTextData(content.ongoingText),
    tag: getOngoingNotificationId(content.props.trackingId),
    channelId: ANDROID_CHANNEL_IDS.tracking,
    color: content.props.lineColour,
  };
}

/** Returns a data-only message without a collapse key, which FCM would throttle. */
export function createFcmMessage(message: PushMessage, nowMs: number): FcmMessage {
  const { token, trackingId } = message;
  const createMessage = (
    kind: string,
    ttlSeconds: number,
    data: Record<string, string>,
  ): FcmMessage => ({
    token,
    data: { ...data, body: JSON.stringify({ trackingId, kind }) },
    android: { priority: 'high', ttl: `${ttlSeconds}s` },
  });

  switch (message.kind) {
    case 'alert':
    case 'removed': {
      const ttlSeconds = Math.max(0, Math.ceil((message.expiresAtMs - nowMs) / MS_PER_SECOND));
      return createMessage(message.kind, ttlSeconds, {
        ...createTextData(message.text),
        tag: trackingId,
        channelId: ANDROID_CHANNEL_IDS.alerts,
      });
    }
    case 'update':
      return createMessage('ongoing', 0, {
        ...createOngoingData(message.content),
        sticky: 'true',
        autoDismiss: 'false',
      });
    case 'end':
      return message.final
        ? createMessage('final', END_TTL_SECONDS, createOngoingData(message.final.content))
        : createMessage('end', END_TTL_SECONDS, {});
  }
}
