import { getElement, getOrCreate, groupBy } from '../common/arrays';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../common/time';
import type { Direction, SegmentTimes, VehiclePosition } from '../records';
import { estimateArrivalsMs } from './eta';
import { getDelayMs } from './tripMatching';
import { getProgressTimeMs, isMatchCurrent } from './vehicleMatching';
import { getRouteGeometry, getTripList, type Timetable } from '../schedule/timetable';
import { findTripByStart, findTripIndex, type Trip } from '../schedule/trips';

/** A position is live while it is younger than this. */
export const LIVE_POSITION_MAX_AGE_MS = 90 * MS_PER_SECOND;

export interface VehicleEstimate {
  vehicle: VehiclePosition;
  trip: Trip | null;
  /** True when the position is fresh and on the route. */
  isLive: boolean;
  /** True when the last on-route position was a minute or more behind the plan. */
  isBehindSchedule: boolean;
  /** Estimated arrival at each stop; null for the stops already passed. */
  arrivalsMs: (number | null)[];
  /** Ride time from the first stop: measured where a segment has been, else planned. */
  rideOffsetsMs: number[];
}

export interface DirectionState {
  estimates: VehicleEstimate[];
  /** The planned trips that a bus runs or has completed. */
  replacedTrips: Set<Trip>;
}

/** The fleet at one instant. Each direction is computed on first use. */
export interface LiveState {
  getDirectionState: (direction: Direction) => DirectionState;
}

export interface LiveInput {
  vehicles: readonly VehiclePosition[];
  segmentTimes?: SegmentTimes;
  nowMs: number;
  maxAgeMs?: number;
}

export function isPositionFresh(
  vehicle: VehiclePosition,
  nowMs: number,
  maxAgeMs: number = LIVE_POSITION_MAX_AGE_MS,
): boolean {
  return nowMs - Date.parse(vehicle.timestamp) < maxAgeMs;
}

/** Returns the age of the position in whole seconds; 0 for a timestamp ahead of `nowMs`. */
export function getPositionAgeSeconds(vehicle: VehiclePosition, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(vehicle.timestamp)) / MS_PER_SECOND));
}

function getRideOffsetsMs(trip: Trip, segmentSeconds: SegmentTimes[string] | undefined): number[] {
  let totalMs = 0;
  return trip.stopOffsetsMs.map((offsetMs, stopIndex) => {
    if (stopIndex === 0) return 0;
    const seconds = segmentSeconds?.[stopIndex - 1];
    const plannedMs = offsetMs - getElement(trip.stopOffsetsMs, stopIndex - 1);
    totalMs += seconds == null ? plannedMs : seconds * MS_PER_SECOND;
    return totalMs;
  });
}

/** Returns null for a bus that carries no rider: one without a trip that waits at its first stop. */
function estimateVehicle(
  timetable: Timetable,
  direction: Direction,
  vehicle: VehiclePosition,
  input: LiveInput,
): VehicleEstimate | null {
  const tripList = getTripList(timetable, direction.id);
  const { tripStartAt, nextStopIndex } = vehicle;
  const trip = (tripStartAt && findTripByStart(tripList, Date.parse(tripStartAt))) || null;
  const isWaiting = nextStopIndex === 0;
  const timeMs = getProgressTimeMs(vehicle);
  const rideTrip = trip ?? tripList.trips[findTripIndex(tripList, timeMs)] ?? tripList.trips.at(-1);
  if (!rideTrip || (isWaiting && !trip)) return null;

  const route = getRouteGeometry(timetable, direction);
  const segmentSeconds = input.segmentTimes?.[direction.id];
  const distanceMeters = isWaiting ? 0 : vehicle.distanceMeters;
  const startMs = isWaiting ? Math.max(timeMs, rideTrip.startMs) : timeMs;
  return {
    vehicle,
    trip,
    isLive: !vehicle.offRouteSince && isPositionFresh(vehicle, input.nowMs, input.maxAgeMs),
    isBehindSchedule:
      trip !== null && getDelayMs(trip, route, { distanceMeters, timeMs }) >= MS_PER_MINUTE,
    arrivalsMs: estimateArrivalsMs(route, {
      startMs,
      distanceMeters,
      nextStopIndex,
      segmentSeconds,
    }),
    rideOffsetsMs: getRideOffsetsMs(rideTrip, segmentSeconds),
  };
}

export function createLiveState(timetable: Timetable, input: LiveInput): LiveState {
  const vehicles = input.vehicles.filter(
    (vehicle) =>
      timetable.linesById.get(vehicle.lineId)?.isGeolocated && isMatchCurrent(timetable, vehicle),
  );
  const vehiclesByDirectionId = groupBy(vehicles, ({ directionId }) => directionId);
  const completedTripsByDirectionId = groupBy(
    vehicles.flatMap(({ completedTrip }) => completedTrip ?? []),
    ({ directionId }) => directionId,
  );

  const createDirectionState = (direction: Direction): DirectionState => {
    const tripList = getTripList(timetable, direction.id);
    const replacedTrips = new Set(
      completedTripsByDirectionId
        .get(direction.id)
        ?.flatMap(({ tripStartAt }) => findTripByStart(tripList, Date.parse(tripStartAt)) ?? []),
    );
    // When two buses hold one trip, the one farthest along runs it.
    const farthestFirst = [...(vehiclesByDirectionId.get(direction.id) ?? [])].sort(
      (first, second) => second.distanceMeters - first.distanceMeters,
    );
    const estimates: VehicleEstimate[] = [];
    for (const vehicle of farthestFirst) {
      const estimate = estimateVehicle(timetable, direction, vehicle, input);
      if (!estimate || (estimate.trip && replacedTrips.has(estimate.trip))) continue;
      estimates.push(estimate);
      if (estimate.trip) replacedTrips.add(estimate.trip);
    }
    return { estimates, replacedTrips };
  };

  const statesByDirectionId = new Map<string, DirectionState>();
  return {
    getDirectionState: (direction) =>
      getOrCreate(statesByDirectionId, direction.id, () => createDirectionState(direction)),
  };
}
