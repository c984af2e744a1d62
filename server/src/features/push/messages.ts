import type { FinalContent, LiveActivityContent, NotificationText } from '@tukki/transit';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface Recipient {
  token: string;
  trackingId: string;
}

/** A notification that the rider hears. The tracking id identifies it, so a repeat replaces it. */
export interface NotificationMessage extends Recipient {
  kind: 'alert' | 'removed';
  text: NotificationText;
  expiresAtMs: number;
}

/** New content for the iOS Live Activity or the Android ongoing notification. */
export interface UpdateMessage extends Recipient {
  kind: 'update';
  content: LiveActivityContent;
  /** APNs budgets immediate delivery, so it is kept for the last minutes before the bus. */
  isUrgent: boolean;
}

export interface EndMessage extends Recipient {
  kind: 'end';
  /** Null removes the live activity at once. */
  final: FinalContent | null;
}

export type PushMessage = NotificationMessage | UpdateMessage | EndMessage;

/** `reason` never holds a token, so it can be logged. */
export type PushResult =
  | { outcome: 'sent' }
  | { outcome: 'dead_token' | 'rejected'; reason: string }
  | { outcome: 'unavailable'; reason: string; retryAfterMs: number };

export interface PushSender {
  /** Makes one attempt. A failure is a result, never a rejection. */
  send: (message: PushMessage, nowMs: number) => Promise<PushResult>;
  close: () => Promise<void>;
}

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<Platform, PushSender>>;

export const PUSH_TIMEOUT_MS = 10_000;
