import type { TrackingEndReason } from '@tukki/transit';

import type { AppServices } from '@/services/types';

import { endActivity, getFinalContent } from './activity';
import { evaluateRecord, getEvaluationContext } from './evaluation';
import { cancelLocalAlert } from './localAlert';
import { findRunningRecord, markEnded } from './trackingStore';

/**
 * Ends a tracking on the phone by the rules, as opposed to the rider's Stop. Without `endReason`
 * the phone's own evaluation supplies it, if it can.
 */
export async function endTracking(
  services: AppServices,
  id: string,
  endReason?: TrackingEndReason,
): Promise<void> {
  const record = findRunningRecord(id);
  if (!record) return;
  const context = getEvaluationContext();
  markEnded(record, endReason ?? (context && evaluateRecord(record, context).endReason));
  await Promise.all([
    cancelLocalAlert(services, id),
    endActivity(services, id, context ? getFinalContent(record, context) : undefined),
  ]);
}
