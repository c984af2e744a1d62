import {
  createLiveState,
  evaluateTracking,
  type Schedule,
  type Tracking,
  type TrackingEvaluation,
} from '@tukki/transit';

import type { Clock } from '../../common/clock';
import type { Fleet } from '../vehicles/fleetReader';

/** The timetable and the fleet at one instant. */
export interface Snapshot {
  schedule: Schedule;
  nowMs: number;
  evaluate: (tracking: Tracking) => TrackingEvaluation;
}

export interface SnapshotSource {
  clock: Clock;
  readFleet: () => Promise<Fleet>;
}

/** `maxAgeMs` replaces the age from which a position is no longer live. */
export async function readSnapshot(source: SnapshotSource, maxAgeMs?: number): Promise<Snapshot> {
  const fleet = await source.readFleet();
  const schedule = fleet.timetable;
  const nowMs = source.clock.getNowMs();
  const live = createLiveState(schedule, { ...fleet, nowMs, maxAgeMs });
  return {
    schedule,
    nowMs,
    evaluate: (tracking) => evaluateTracking(schedule, tracking, { nowMs, live }),
  };
}
