import type { Tracking, TrackingEndReason } from '@tukki/transit';

import type { PushTokens } from '@/services/pushGateway';

import { createPersistedStore } from '../createPersistedStore';

/**
 * The server owns a tracking once it is `accepted`; in every other state the phone does.
 * `unreachable` is retried automatically and `refused` only when the rider asks.
 */
type RegistrationState = 'pending' | 'accepted' | 'unreachable' | 'refused';

export interface TrackingRecord {
  tracking: Tracking;
  registration: RegistrationState;
  /** What `tracking` becomes when the scheduled local notification fires, at its `alertedAt`. */
  scheduledAlert: Tracking | null;
  /** Whose alert the rider has had. */
  alertSource: 'phone' | 'server' | null;
  activityId: string | null;
  /** The tokens that the server is known to have. */
  sentTokens: PushTokens;
  /** Null while the tracking runs, when the rider stopped it, and when the reason is unknown. */
  endReason: TrackingEndReason | null;
}

interface TrackingState {
  /** Ended records stay until the next start, so that a late tap on their alert can be explained. */
  records: TrackingRecord[];
  /** Trackings that have ended on the phone and that the server may still hold. */
  pendingStopIds: string[];
}

export const useTrackingStore = createPersistedStore<TrackingState>({
  name: 'trackings',
  version: 1,
  scope: 'session',
  initialState: { records: [], pendingStopIds: [] },
});

export function isRunning({ tracking }: TrackingRecord): boolean {
  return tracking.state !== 'ended';
}

export function isServerOwned({ registration }: TrackingRecord): boolean {
  return registration === 'accepted';
}

export function hasAlerted({ tracking, alertSource }: TrackingRecord): boolean {
  return alertSource !== null || tracking.alertedAt !== null;
}

export function getRunningRecords(): TrackingRecord[] {
  return useTrackingStore.getState().records.filter(isRunning);
}

export function findRecord(id: string): TrackingRecord | undefined {
  return useTrackingStore.getState().records.find(({ tracking }) => tracking.id === id);
}

export function findRunningRecord(id: string): TrackingRecord | undefined {
  return getRunningRecords().find(({ tracking }) => tracking.id === id);
}

export function updateRecord(id: string, changes: Partial<TrackingRecord>): void {
  if (!findRecord(id)) return;
  useTrackingStore.setState(({ records }) => ({
    records: records.map((record) =>
      record.tracking.id === id ? { ...record, ...changes } : record,
    ),
  }));
}

export function markEnded({ tracking }: TrackingRecord, endReason: TrackingEndReason | null): void {
  updateRecord(tracking.id, {
    tracking: { ...tracking, state: 'ended' },
    scheduledAlert: null,
    endReason,
  });
}

export function addPendingStop(id: string): void {
  useTrackingStore.setState(({ pendingStopIds }) => ({
    pendingStopIds: [...new Set([...pendingStopIds, id])],
  }));
}

export function removePendingStop(id: string): void {
  if (!useTrackingStore.getState().pendingStopIds.includes(id)) return;
  useTrackingStore.setState(({ pendingStopIds }) => ({
    pendingStopIds: pendingStopIds.filter((pendingId) => pendingId !== id),
  }));
}
