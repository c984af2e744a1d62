import { LIVE_ACTIVITY_NAME, MS_PER_SECOND, type LiveActivityProps } from '@tukki/transit';

import type { EndMessage, PushMessage } from './messages';

export interface ApnsPayload {
  aps: Record<string, unknown>;
  /** expo-notifications reads a notification's data from this key. */
  body?: { trackingId: string; kind: string };
}

/** ActivityKit requires content with `end`, even when the activity is removed at once. */
const BLANK_PROPS: Omit<LiveActivityProps, 'trackingId'> = {
  lineShortName: '',
  lineColour: '#000000',
  lineTextColour: '#FFFFFF',
  headsignLabel: '',
  stopName: '',
  countdownValue: '',
  countdownUnit: '',
  sourceLabel: '',
  isLive: false,
  progress: null,
  staleValue: '',
  staleLabel: '',
};

export function getEpochSeconds(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_SECOND);
}

/** Returns the `ContentState` that expo-widgets decodes. */
function createContentState(props: LiveActivityProps): { name: string; props: string } {
  return { name: LIVE_ACTIVITY_NAME, props: JSON.stringify(props) };
}

function createEndPayload({ trackingId, final }: EndMessage, nowMs: number): ApnsPayload {
  const timestamp = getEpochSeconds(nowMs);
  return {
    aps: {
      event: 'end',
      timestamp,
      'content-state': createContentState(final?.content.props ?? { trackingId, ...BLANK_PROPS }),
      'dismissal-date': final ? getEpochSeconds(final.dismissAtMs) : timestamp - 1,
    },
  };
}

export function createApnsPayload(message: PushMessage, nowMs: number): ApnsPayload {
  switch (message.kind) {
    case 'alert':
    case 'removed':
      return {
        aps: { alert: message.text, sound: 'default', 'interruption-level': 'time-sensitive' },
        body: { trackingId: message.trackingId, kind: message.kind },
      };
    case 'update':
      return {
        aps: {
          event: 'update',
          timestamp: getEpochSeconds(nowMs),
          'content-state': createContentState(message.content.props),
          'stale-date': getEpochSeconds(message.content.staleAtMs),
          'relevance-score': message.isUrgent ? 100 : 50,
        },
      };
    case 'end':
      return createEndPayload(message, nowMs);
  }
}
