import { formatDateTime, getCallStopId, type Departure, type Tracking } from '@tukki/transit';

import type { RootStackParamList } from '@/models/navigation';

export type TrackSetupParams = RootStackParamList['TrackSetup'];

/** Returns the parameters that offer the trip of `departure`, or its bus when it has no trip. */
export function getDepartureParams(departure: Departure): TrackSetupParams {
  const { line, direction, stopIndex, plannedTimeMs, vehicle } = departure;
  const shuttle =
    plannedTimeMs === null
      ? { vehicleId: vehicle?.vehicleId }
      : { plannedDepartureAt: formatDateTime(plannedTimeMs) };
  const stopId = getCallStopId(departure);
  return { lineId: line.id, directionId: direction.id, stopId, stopIndex, ...shuttle };
}

/** Returns the parameters that offer the next shuttle at the stop of `tracking`. */
export function getNextShuttleParams(tracking: Tracking): TrackSetupParams {
  const { lineId, directionId, stopId, stopIndex } = tracking;
  return { lineId, directionId, stopId, stopIndex };
}
