import {
  createLiveState,
  evaluateTracking,
  getLiveActivityContent,
  LIVE_ACTIVITY_MAX_AGE_MS,
  type ContentContext,
  type LiveActivityContent,
  type Timetable,
  type TrackingEvaluation,
} from '@tukki/transit';

import { getServerNowMs } from '@/services/api/serverClock';

import { getTimetable } from '../feedQuery';
import { useFleetStore, type Fleet } from '../fleetStore';
import { useSettingsStore } from '../settingsStore';
import type { TrackingRecord } from './trackingStore';

export interface EvaluationContext extends ContentContext {
  schedule: Timetable;
  fleet: Fleet;
}

/** Returns null until the feed has loaded. */
export function getEvaluationContext(): EvaluationContext | null {
  const schedule = getTimetable();
  const { locale } = useSettingsStore.getState();
  return schedule && { schedule, locale, fleet: useFleetStore.getState(), nowMs: getServerNowMs() };
}

/** Returns true when the server could not take the tracking over. */
export function isRunningLocally({ registration }: TrackingRecord): boolean {
  return registration === 'unreachable' || registration === 'refused';
}

/**
 * A tracking that runs locally alerts by the timetable, so it shows no live time either. Positions
 * still tell it that its bus is late or has passed.
 */
export function evaluateRecord(
  record: TrackingRecord,
  { schedule, fleet, nowMs }: Omit<EvaluationContext, 'locale'>,
  livePositionMaxAgeMs?: number,
): TrackingEvaluation {
  const maxAgeMs = isRunningLocally(record) ? -Infinity : livePositionMaxAgeMs;
  const live = createLiveState(schedule, { ...fleet, nowMs, maxAgeMs });
  return evaluateTracking(schedule, record.tracking, { nowMs, live });
}

export function getRecordContent(
  record: TrackingRecord,
  context: EvaluationContext,
): LiveActivityContent | null {
  return getLiveActivityContent(evaluateRecord(record, context, LIVE_ACTIVITY_MAX_AGE_MS), context);
}
