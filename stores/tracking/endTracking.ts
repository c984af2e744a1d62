import type { FinalContent, TrackingEndReason } from '@tukki/transit';

import type { AppServices } from '@/services/types';

import { endActivity } from './activity';
import { cancelLocalAlert } from './localAlert';
import { findRunningRecord, markEnded } from './trackingStore';

/** Ends a tracking on the phone. Without `finalContent` its live activity is removed at once. */
export async function endTracking(
  services: AppServices,
  id: string,
  endReason: TrackingEndReason | null,
  finalContent: FinalContent | null = null,
): Promise<void> {
  const record = findRunningRecord(id);
  if (!record) return;
  markEnded(record, endReason);
  await Promise.all([cancelLocalAlert(services, id), endActivity(services, id, finalContent)]);
}
