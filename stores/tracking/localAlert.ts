import { getAlertText, markAlerted, MS_PER_MINUTE, type Departure } from '@tukki/transit';

import { getServerNowMs } from '@/services/api/serverClock';
import type { AppServices } from '@/services/types';

import type { EvaluationContext } from './evaluation';
import { enqueueDeviceTask } from './serialQueue';
import { findRunningRecord, updateRecord, type TrackingRecord } from './trackingStore';

/** Records that the scheduled local notification has fired. */
export function applyScheduledAlert(id: string): void {
  const tracking = findRunningRecord(id)?.scheduledAlert;
  if (tracking) updateRecord(id, { tracking, scheduledAlert: null, alertSource: 'phone' });
}

/** A notification that fires while the app is closed raises no event, so its time decides. */
export function applyScheduledAlertIfDue(id: string): void {
  const alertedAt = findRunningRecord(id)?.scheduledAlert?.alertedAt;
  if (alertedAt && Date.parse(alertedAt) <= getServerNowMs()) applyScheduledAlert(id);
}

/** Schedules or moves the alert to `leadMin` before `departure`, or displays it if that has passed. */
export function scheduleLocalAlert(
  { notifications }: AppServices,
  record: TrackingRecord,
  departure: Departure,
  context: EvaluationContext,
): Promise<void> {
  const { id, leadMin } = record.tracking;
  // A bus that was late when last seen may have caught up since.
  const arrivalMs =
    departure.source === 'live' ? departure.timeMs : (departure.plannedTimeMs ?? departure.timeMs);
  const alertAtMs = Math.max(context.nowMs, arrivalMs - leadMin * MS_PER_MINUTE);
  const scheduledAlert = markAlerted(record.tracking, departure, alertAtMs);
  if (scheduledAlert.alertedAt === record.scheduledAlert?.alertedAt) return Promise.resolve();

  updateRecord(id, { scheduledAlert });
  applyScheduledAlertIfDue(id);
  return enqueueDeviceTask(() =>
    notifications
      .schedule({
        ...getAlertText(departure, { ...context, nowMs: alertAtMs }),
        id,
        data: { kind: 'local_alert', trackingId: id },
        delayMs: alertAtMs - getServerNowMs(),
      })
      // The next evaluation schedules it again, by when the rider may have allowed notifications.
      .catch(() => updateRecord(id, { scheduledAlert: null })),
  );
}

export function cancelLocalAlert({ notifications }: AppServices, id: string): Promise<void> {
  updateRecord(id, { scheduledAlert: null });
  return enqueueDeviceTask(() => notifications.cancel(id));
}
