import { MS_PER_MINUTE } from '@tukki/transit';

import type { FinalContent } from '@/services/liveActivity';
import type { AppServices } from '@/services/types';

import { evaluateRecord, getRecordContent, type EvaluationContext } from './evaluation';
import { enqueueDeviceTask } from './serialQueue';
import { findRecord, updateRecord, type TrackingRecord } from './trackingStore';

const FINAL_CONTENT_GRACE_MS = 5 * MS_PER_MINUTE;

export function startActivity(
  { liveActivity }: AppServices,
  record: TrackingRecord,
  context: EvaluationContext,
): Promise<void> {
  const content = getRecordContent(record, context);
  return enqueueDeviceTask(async () => {
    if (content)
      updateRecord(record.tracking.id, { activityId: await liveActivity.start(content) });
  });
}

export function updateActivity(
  { liveActivity }: AppServices,
  record: TrackingRecord,
  context: EvaluationContext,
): Promise<void> {
  const content = getRecordContent(record, context);
  return enqueueDeviceTask(async () => {
    const activityId = findRecord(record.tracking.id)?.activityId;
    if (activityId && content) await liveActivity.update(activityId, content);
  });
}

export function endActivity(
  { liveActivity }: AppServices,
  id: string,
  finalContent?: FinalContent,
): Promise<void> {
  return enqueueDeviceTask(async () => {
    const activityId = findRecord(id)?.activityId;
    if (activityId) await liveActivity.end(activityId, finalContent);
  });
}

/** Returns what stays on screen when the 10 min rule ends a tracking before its bus has come. */
export function getFinalContent(
  record: TrackingRecord,
  context: EvaluationContext,
): FinalContent | undefined {
  const { departure, endReason } = evaluateRecord(record, context);
  const content = getRecordContent(record, context);
  if (endReason !== 'timeout' || !departure || !content) return undefined;
  return { content, dismissAtMs: departure.timeMs + FINAL_CONTENT_GRACE_MS };
}
