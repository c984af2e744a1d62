import type { NotificationData, TrackingNotificationData } from '@/services/notifications';
import type { AppServices } from '@/services/types';

import { hydrateStores } from '../createPersistedStore';
import { useSessionStore } from '../sessionStore';
import { endTracking } from './endTracking';
import { applyScheduledAlert, applyScheduledAlertIfDue } from './localAlert';
import { handOverToServer } from './registration';
import { requestRefresh, syncWithServer } from './serverSync';
import { findRecord, findRunningRecord, markEnded, updateRecord } from './trackingStore';

/** Returns true for the tracking's first alert. */
function acceptServerAlert(services: AppServices, id: string): boolean {
  applyScheduledAlertIfDue(id);
  if (findRunningRecord(id)?.alertSource !== null) return false;
  updateRecord(id, { alertSource: 'server' });
  void handOverToServer(services, id);
  requestRefresh();
  void syncWithServer(services);
  return true;
}

/** Handles a notification that arrives while the app is in front; returns whether to display it. */
export function handleReceivedNotification(services: AppServices, data: NotificationData): boolean {
  if (data.kind === 'airport_reminder') return true;
  const id = data.trackingId;
  switch (data.kind) {
    case 'alert':
      return acceptServerAlert(services, id);
    case 'local_alert':
      applyScheduledAlert(id);
      return findRunningRecord(id)?.alertSource === 'phone';
    case 'removed':
      void endTracking(services, id, 'removed');
      return findRecord(id) !== undefined;
    case 'ongoing':
      return findRunningRecord(id) !== undefined;
    case 'final':
      return findRecord(id) !== undefined;
    case 'end':
      return false;
  }
}

/**
 * Handles a push in Android's background task. Any push proves that the server owns the tracking,
 * even if the reply to its registration was lost.
 */
export async function handleBackgroundPush(
  services: AppServices,
  { kind, trackingId: id }: TrackingNotificationData,
): Promise<{ isRunning: boolean }> {
  // Without a session in memory, the task has started the process and nothing is loaded yet.
  if (!useSessionStore.getState().session) await hydrateStores();
  applyScheduledAlertIfDue(id);
  const record = findRunningRecord(id);
  if (!record) return { isRunning: false };
  // After a local alert the registration stays due, since it tells the server not to alert.
  if (record.alertSource !== 'phone') await handOverToServer(services, id);
  const hasEnded = kind === 'end' || kind === 'final';
  if (hasEnded) markEnded(record, null);
  return { isRunning: !hasEnded };
}
