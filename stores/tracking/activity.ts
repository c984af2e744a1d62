import type { FinalContent } from '@tukki/transit';

import type { AppServices } from '@/services/types';

import { getRecordContent, type EvaluationContext } from './evaluation';
import { enqueueDeviceTask } from './serialQueue';
import { findRecord, updateRecord, type TrackingRecord } from './trackingStore';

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
  finalContent: FinalContent | null,
): Promise<void> {
  return enqueueDeviceTask(async () => {
    const activityId = findRecord(id)?.activityId;
    if (activityId) await liveActivity.end(activityId, finalContent);
  });
}
