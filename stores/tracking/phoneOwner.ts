import { getFinalContent, getRemovedText } from '@tukki/transit';

import type { AppServices } from '@/services/types';

import { updateActivity } from './activity';
import { endTracking } from './endTracking';
import { evaluateRecord, getEvaluationContext, type EvaluationContext } from './evaluation';
import { applyScheduledAlertIfDue, scheduleLocalAlert } from './localAlert';
import { enqueueDeviceTask } from './serialQueue';
import { addPendingStop, findRunningRecord, isServerOwned } from './trackingStore';

function notifyRemoval(
  { notifications }: AppServices,
  id: string,
  { locale }: EvaluationContext,
): Promise<void> {
  return enqueueDeviceTask(() =>
    notifications.schedule({
      ...getRemovedText(locale),
      id,
      data: { kind: 'removed', trackingId: id },
      delayMs: 0,
    }),
  );
}

/** Does the owner's work for a tracking that the server has not accepted: alert, update and end. */
export async function advancePhoneTracking(services: AppServices, id: string): Promise<void> {
  applyScheduledAlertIfDue(id);
  const record = findRunningRecord(id);
  const context = getEvaluationContext();
  if (!record || !context || isServerOwned(record)) return;

  const evaluation = evaluateRecord(record, context);
  const { departure, endReason } = evaluation;
  if (endReason) {
    // The server may hold it after all, if only its reply was lost.
    addPendingStop(id);
    await endTracking(services, id, endReason, getFinalContent(evaluation, context));
    if (endReason === 'removed') await notifyRemoval(services, id, context);
    return;
  }
  const isAlertAhead = departure !== null && record.tracking.state === 'active';
  await Promise.all([
    isAlertAhead && scheduleLocalAlert(services, record, departure, context),
    updateActivity(services, record, context),
  ]);
}
