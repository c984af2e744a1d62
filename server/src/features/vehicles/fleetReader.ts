import {
  MS_PER_SECOND,
  type SegmentTimes,
  type Timetable,
  type VehiclePosition,
} from '@tukki/transit';

import { selectPositions } from './queries';
import { selectSegmentTimes } from './segmentTimes';
import { createTimedCache, type TimedCache } from '../../common/timedCache';
import type { AppContext } from '../../context';

const SEGMENT_TIMES_MAX_AGE_MS = 5 * MS_PER_SECOND;

/** The input of transit's `createLiveState`. */
export interface Fleet {
  timetable: Timetable;
  vehicles: VehiclePosition[];
  segmentTimes: SegmentTimes;
}

/** Returns a function that reads the current positions, and segment times a few seconds old. */
export function createFleetReader({
  database,
  feedStore,
  clock,
}: AppContext): () => Promise<Fleet> {
  // Segment times are indexed by stop, so they hold for one timetable only.
  let cached: { timetable: Timetable; segmentTimes: TimedCache<SegmentTimes> } | undefined;

  function getSegmentTimes(timetable: Timetable): Promise<SegmentTimes> {
    if (cached?.timetable !== timetable) {
      const options = { clock, maxAgeMs: SEGMENT_TIMES_MAX_AGE_MS, maxEntryCount: 1 };
      cached = { timetable, segmentTimes: createTimedCache(options) };
    }
    return cached.segmentTimes.get('', () => selectSegmentTimes(database, timetable));
  }

  return async () => {
    const timetable = await feedStore.getTimetable();
    const segmentTimes = await getSegmentTimes(timetable);
    return { timetable, segmentTimes, vehicles: await selectPositions(database) };
  };
}
