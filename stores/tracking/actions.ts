import {
  canTrackDeparture,
  formatDateTime,
  MAX_ACTIVE_TRACKINGS,
  type Departure,
  type Tracking,
} from '@tukki/transit';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/services/types';

import { useSettingsStore } from '../settingsStore';
import { startActivity } from './activity';
import { endTracking } from './endTracking';
import { evaluateRecord, getEvaluationContext } from './evaluation';
import { advancePhoneTracking } from './phoneOwner';
import { enqueueDeviceTask } from './serialQueue';
import { syncWithServer } from './serverSync';
import {
  addPendingStop,
  findRunningRecord,
  getRunningRecords,
  isServerOwned,
  updateRecord,
  useTrackingStore,
  type TrackingRecord,
} from './trackingStore';

export type TrackingTarget = Omit<Tracking, 'id' | 'leadMin' | 'state' | 'startedAt' | 'alertedAt'>;

type StartResult = { status: 'started'; id: string } | { status: 'limit_reached' | 'no_departure' };

function createRecord(target: TrackingTarget, nowMs: number): TrackingRecord {
  return {
    tracking: {
      ...target,
      id: randomUUID(),
      leadMin: useSettingsStore.getState().leadMin,
      state: 'active',
      startedAt: formatDateTime(nowMs),
      alertedAt: null,
    },
    registration: 'pending',
    scheduledAlert: null,
    alertSource: null,
    activityId: null,
    sentTokens: {},
    endReason: null,
  };
}

function isSameDeparture(first: Departure, second: Departure | null): boolean {
  return (
    first.direction === second?.direction &&
    first.stopIndex === second.stopIndex &&
    first.trip === second.trip &&
    (first.trip !== null || first.vehicle?.vehicleId === second.vehicle?.vehicleId)
  );
}

/**
 * Returns at once, with the phone as the owner; the server is asked in the background. When a
 * tracking already follows the same departure, the result has that tracking's id.
 */
export function startTracking(services: AppServices, target: TrackingTarget): StartResult {
  const context = getEvaluationContext();
  if (!context) return { status: 'no_departure' };
  const record = createRecord(target, context.nowMs);
  const { departure } = evaluateRecord(record, context);
  if (!departure || !canTrackDeparture(departure, context.nowMs)) return { status: 'no_departure' };

  const runningRecords = getRunningRecords();
  const duplicate = runningRecords.find((running) =>
    isSameDeparture(departure, evaluateRecord(running, context).departure),
  );
  if (duplicate) return { status: 'started', id: duplicate.tracking.id };
  if (runningRecords.length >= MAX_ACTIVE_TRACKINGS) return { status: 'limit_reached' };

  const { id } = record.tracking;
  useTrackingStore.setState({ records: [...runningRecords, record] });
  void startActivity(services, record, context);
  void advancePhoneTracking(services, id).then(() => syncWithServer(services));
  return { status: 'started', id };
}

function removeFromDevice(services: AppServices, id: string): Promise<unknown> {
  return Promise.all([
    endTracking(services, id, null),
    enqueueDeviceTask(() => services.notifications.dismiss(id)),
  ]);
}

/** Ends a tracking on the phone at once, and on the server as soon as it can be reached. */
export async function stopTracking(services: AppServices, id: string): Promise<void> {
  addPendingStop(id);
  await Promise.all([removeFromDevice(services, id), syncWithServer(services)]);
}

/** Offers a tracking to the server again. Resolves to true when the server has accepted it. */
export async function retryRegistration(services: AppServices, id: string): Promise<boolean> {
  if (findRunningRecord(id)?.registration === 'refused') {
    updateRecord(id, { registration: 'unreachable' });
  }
  await syncWithServer(services);
  const record = findRunningRecord(id);
  return record !== undefined && isServerOwned(record);
}

/** For the end of a session. Sends no request, since the session's trackings end with it. */
export async function clearTrackings(services: AppServices): Promise<void> {
  const { records } = useTrackingStore.getState();
  await Promise.all(records.map(({ tracking }) => removeFromDevice(services, tracking.id)));
}
