import {
  getAlertText,
  getFinalContent,
  getLiveActivityContent,
  getRemovedText,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@tukki/transit';

import type { Snapshot } from './snapshot';
import type { TrackingRow } from './tables';
import type { Platform, PushMessage } from '../push/messages';

/** A bus may be this much later than the estimate that its alert was sent with. */
const ALERT_EXPIRY_MARGIN_MS = 2 * MS_PER_MINUTE;
const REMOVED_EXPIRY_MS = MS_PER_HOUR;
const URGENT_UPDATE_WINDOW_MS = 10 * MS_PER_MINUTE;

export interface Push {
  platform: Platform;
  message: PushMessage;
}

/** Android's ongoing notification has no token of its own. */
export const ACTIVITY_TOKEN_COLUMNS = {
  ios: 'live_activity_token',
  android: 'push_token',
} as const;

type OmitRecipient<T> = T extends unknown ? Omit<T, 'token' | 'trackingId'> : never;

/** Returns no push when `row` lacks the token that `message` goes to. */
function addressMessage(row: TrackingRow, message: OmitRecipient<PushMessage>): Push[] {
  const { platform } = row;
  const isNotification = message.kind === 'alert' || message.kind === 'removed';
  const token = isNotification ? row.push_token : row[ACTIVITY_TOKEN_COLUMNS[platform]];
  return token ? [{ platform, message: { ...message, token, trackingId: row.tracking.id } }] : [];
}

/** The alert of a bus that has left is dropped. */
export function createAlertPushes(
  row: TrackingRow,
  { evaluate, schedule, nowMs }: Snapshot,
): Push[] {
  const { departure } = evaluate(row.tracking);
  if (!departure) return [];
  return addressMessage(row, {
    kind: 'alert',
    text: getAlertText(departure, { schedule, locale: row.locale, nowMs }),
    expiresAtMs: departure.timeMs + ALERT_EXPIRY_MARGIN_MS,
  });
}

export function createUpdatePushes(
  row: TrackingRow,
  { evaluate, schedule, nowMs }: Snapshot,
): Push[] {
  const evaluation = evaluate(row.tracking);
  const { departure, endReason } = evaluation;
  const content = getLiveActivityContent(evaluation, { schedule, locale: row.locale, nowMs });
  if (!content || endReason) return [];
  const isUrgent = departure !== null && departure.timeMs - nowMs <= URGENT_UPDATE_WINDOW_MS;
  return addressMessage(row, { kind: 'update', content, isUrgent });
}

/** Removes the live activity at once. */
export function createDismissalPushes(row: TrackingRow): Push[] {
  return addressMessage(row, { kind: 'end', final: null });
}

export function createEndPushes(row: TrackingRow, { evaluate, schedule, nowMs }: Snapshot): Push[] {
  const evaluation = evaluate(row.tracking);
  if (evaluation.endReason !== 'removed') {
    const final = getFinalContent(evaluation, { schedule, locale: row.locale, nowMs });
    return addressMessage(row, { kind: 'end', final });
  }
  const text = getRemovedText(row.locale);
  return [
    ...addressMessage(row, { kind: 'removed', text, expiresAtMs: nowMs + REMOVED_EXPIRY_MS }),
    ...createDismissalPushes(row),
  ];
}
