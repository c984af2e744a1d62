import {
  createLiveState,
  findTripByStart,
  getPlannedTimeMs,
  getTripList,
  isPositionFresh,
  LIVE_ACTIVITY_MAX_AGE_MS,
  MS_PER_MINUTE,
  type LiveState,
  type Timetable,
  type TripReference,
  type VehiclePosition,
} from '@tukki/transit';

import type { Fleet } from './fleetReader';

/** A departure stays listed until its minute has passed. */
const GRACE_MS = MS_PER_MINUTE;

function getPlannedEndMs(
  timetable: Timetable,
  { directionId, tripStartAt }: TripReference,
): number {
  const trip = findTripByStart(getTripList(timetable, directionId), Date.parse(tripStartAt));
  return trip ? getPlannedTimeMs(trip, trip.stopOffsetsMs.length - 1) : -Infinity;
}

/** Returns the later of the planned and the estimated end of the trip that `vehicle` runs. */
function getTripEndMs(timetable: Timetable, live: LiveState, vehicle: VehiclePosition): number {
  const { directionId, tripStartAt } = vehicle;
  const direction = timetable.directionsById.get(directionId);
  if (!direction || !tripStartAt) return -Infinity;
  const estimate = live
    .getDirectionState(direction)
    .estimates.find((candidate) => candidate.vehicle === vehicle);
  return Math.max(
    getPlannedEndMs(timetable, { directionId, tripStartAt }),
    estimate?.arrivalsMs.at(-1) ?? -Infinity,
  );
}

/** Returns what a phone needs: the reporting buses, and silent ones that still change a list. */
export function getRelevantVehicles(fleet: Fleet, nowMs: number): VehiclePosition[] {
  const { timetable } = fleet;
  const live = createLiveState(timetable, { ...fleet, nowMs });

  return fleet.vehicles.flatMap((vehicle) => {
    if (!timetable.linesById.get(vehicle.lineId)?.isGeolocated) return [];
    const { completedTrip, ...withoutCompletedTrip } = vehicle;
    if (completedTrip && getPlannedEndMs(timetable, completedTrip) + GRACE_MS > nowMs) {
      return vehicle;
    }
    const isRelevant =
      isPositionFresh(vehicle, nowMs, LIVE_ACTIVITY_MAX_AGE_MS) ||
      getTripEndMs(timetable, live, vehicle) + GRACE_MS > nowMs;
    return isRelevant ? withoutCompletedTrip : [];
  });
}
