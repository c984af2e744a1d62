import { indexById } from '@tukki/transit';

import { hasErrorKind } from '@/services/api/errors';
import type { AppServices } from '@/services/types';

import { endTracking } from './endTracking';
import { getUnsentTokens } from './pushTokens';
import { registerTracking } from './registration';
import { createSerialQueue } from './serialQueue';
import {
  addPendingStop,
  findRecord,
  findRunningRecord,
  getRunningRecords,
  isServerOwned,
  removePendingStop,
  updateRecord,
  useTrackingStore,
  type TrackingRecord,
} from './trackingStore';

/** One synchronisation at a time, so that a DELETE never overtakes the POST that it undoes. */
const enqueueSync = createSerialQueue();
let waitingSync: Promise<void> | null = null;
let isRefreshNeeded = false;

async function sendStop({ pushGateway }: AppServices, id: string): Promise<void> {
  await pushGateway.stopTracking(id);
  removePendingStop(id);
}

async function sendTokens(services: AppServices, record: TrackingRecord): Promise<void> {
  const tokens = getUnsentTokens(record);
  if (!tokens) return;
  const { id } = record.tracking;
  try {
    await services.pushGateway.updateTokens(id, tokens);
    updateRecord(id, { sentTokens: { ...record.sentTokens, ...tokens } });
  } catch (error) {
    // The refresh tells whether the server has ended the tracking.
    if (hasErrorKind(error, 'client')) isRefreshNeeded = true;
  }
}

/** Takes over the server's state for the trackings that it owns. */
async function refreshServerTrackings(services: AppServices): Promise<void> {
  const ids = getRunningRecords()
    .filter(isServerOwned)
    .map(({ tracking }) => tracking.id);
  const trackingsById = indexById(await services.pushGateway.listTrackings());
  for (const id of ids) {
    const tracking = trackingsById.get(id);
    if (!tracking) await endTracking(services, id, null);
    else if (findRunningRecord(id)) updateRecord(id, { tracking });
  }
  // One that the phone failed to store would count towards the limit, with no way to stop it.
  for (const id of trackingsById.keys()) {
    if (!findRecord(id)) addPendingStop(id);
  }
}

async function runSync(services: AppServices): Promise<void> {
  const { pendingStopIds } = useTrackingStore.getState();
  await Promise.allSettled(pendingStopIds.map((id) => sendStop(services, id)));

  await Promise.all(
    getRunningRecords()
      .filter(({ registration }) => registration === 'pending' || registration === 'unreachable')
      .map(({ tracking }) => registerTracking(services, tracking.id)),
  );

  const serverRecords = getRunningRecords().filter(isServerOwned);
  await Promise.all(serverRecords.map((record) => sendTokens(services, record)));

  if (!isRefreshNeeded) return;
  isRefreshNeeded = false;
  if (getRunningRecords().length === 0) return;
  await refreshServerTrackings(services).catch(() => {
    isRefreshNeeded = true;
  });
}

/** Sends whatever the server lacks: stops, registrations and tokens. What fails is sent next time. */
export function syncWithServer(services: AppServices): Promise<void> {
  waitingSync ??= enqueueSync(() => {
    waitingSync = null;
    return runSync(services);
  });
  return waitingSync;
}

/** Makes the next synchronisation also read the server's state. */
export function requestRefresh(): void {
  isRefreshNeeded = true;
}
