import { getTripList, type Direction, type PositionReport, type Timetable } from '@tukki/transit';

import { getGeolocatedDirections, REPORT_INTERVAL_MS, simulateDirection } from './simulateFleet';
import type { AppContext } from '../../src/context';
import { applyReports } from '../../src/features/vehicles/applyReports';
import { saveObservations, selectSegmentTimes } from '../../src/features/vehicles/segmentTimes';

const SIMULATED_TRIP_COUNT = 4;

function simulateFirstTrips(timetable: Timetable, direction: Direction): PositionReport[] {
  const { trips, maxDurationMs } = getTripList(timetable, direction.id);
  const startsMs = trips.slice(0, SIMULATED_TRIP_COUNT).map(({ startMs }) => startMs);
  const endMs = Math.max(...startsMs) + maxDurationMs;
  const reports: PositionReport[] = [];
  for (let timeMs = Math.min(...startsMs); timeMs <= endMs; timeMs += REPORT_INTERVAL_MS) {
    reports.push(...simulateDirection(timetable, direction, timeMs));
  }
  return reports;
}

/** Measures a few simulated trips of each unmeasured direction, as real trips are measured. */
export async function seedSegmentHistory({ database, feedStore }: AppContext): Promise<void> {
  const timetable = await feedStore.getTimetable();
  const segmentTimes = await selectSegmentTimes(database, timetable);
  for (const direction of getGeolocatedDirections(timetable)) {
    if (segmentTimes[direction.id]) continue;
    const { observations } = applyReports(timetable, [], simulateFirstTrips(timetable, direction));
    await saveObservations(database, timetable, observations);
  }
}
