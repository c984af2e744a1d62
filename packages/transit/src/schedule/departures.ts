import { getElement } from '../common/arrays';
import { getDateStartMs, MS_PER_MINUTE } from '../common/time';
import type { LiveState, VehicleEstimate } from '../live/liveState';
import type { VehiclePosition } from '../records';
import { getDayTrips } from './serviceSummary';
import {
  getBoardingCalls,
  getCallStopId,
  getTripList,
  type Schedule,
  type StopCall,
} from './timetable';
import { findTripIndex, getPlannedTimeMs, MAX_SERVICE_GAP_MS, type Trip } from './trips';

/** A scheduled departure stays listed, as "Now", until its minute has passed. */
const SCHEDULED_GRACE_MS = MS_PER_MINUTE - 1;

/** One trip's passage at one stop. */
export interface Departure extends StopCall {
  /** The time to show: the live estimate, a silent late bus's last estimate, or the plan. */
  timeMs: number;
  source: 'live' | 'scheduled';
  /** Null, like `plannedTimeMs`, for a live bus that matches no planned trip. */
  trip: Trip | null;
  plannedTimeMs: number | null;
  /** The bus that runs the trip, even when its position is no longer live. */
  vehicle: VehiclePosition | null;
  /** True when `timeMs` is a minute or more after `plannedTimeMs`. */
  isLate: boolean;
  /** True when no later trip of the line and service date goes from this stop to the same terminus. */
  isLast: boolean;
  /** Ride time from the first stop to each stop; see `getArrivalMs`. */
  rideOffsetsMs: readonly number[];
}

export interface DepartureQuery {
  nowMs: number;
  /** Excludes earlier departures. By default a scheduled one is listed until its minute ends. */
  fromMs?: number;
  /** Excludes later departures. */
  toMs?: number;
  limit?: number;
  /** Without it every departure is scheduled. */
  live?: LiveState;
}

export interface CallDepartures extends StopCall {
  departures: Departure[];
}

/** A direction's last trip may be followed by one of another stop pattern of its line. */
function isLastTrip(schedule: Schedule, call: StopCall, trip: Trip): boolean {
  if (!trip.isLast) return false;
  const terminusId = getElement(call.direction.stopIds, -1);
  const plannedTimeMs = getPlannedTimeMs(trip, call.stopIndex);
  return !getBoardingCalls(schedule, getCallStopId(call)).some(
    ({ line, direction, stopIndex }) =>
      line === call.line &&
      direction !== call.direction &&
      direction.stopIds.includes(terminusId, stopIndex + 1) &&
      getDayTrips(schedule, direction.id, trip.serviceDate).some(
        (other) => getPlannedTimeMs(other, stopIndex) > plannedTimeMs,
      ),
  );
}

export function createScheduledDeparture(
  schedule: Schedule,
  call: StopCall,
  trip: Trip,
): Departure {
  const plannedTimeMs = getPlannedTimeMs(trip, call.stopIndex);
  return {
    line: call.line,
    direction: call.direction,
    stopIndex: call.stopIndex,
    timeMs: plannedTimeMs,
    source: 'scheduled',
    trip,
    plannedTimeMs,
    vehicle: null,
    isLate: false,
    isLast: isLastTrip(schedule, call, trip),
    rideOffsetsMs: trip.stopOffsetsMs,
  };
}

/** Returns null when the bus has passed the stop, or is not live and has no planned trip. */
export function createVehicleDeparture(
  schedule: Schedule,
  call: StopCall,
  estimate: VehicleEstimate,
  nowMs: number,
): Departure | null {
  const { vehicle, trip, isLive } = estimate;
  const arrivalMs = estimate.arrivalsMs[call.stopIndex];
  if (arrivalMs == null) return null;

  const plannedTimeMs = trip && getPlannedTimeMs(trip, call.stopIndex);
  // A live bus has not been seen past the stop, so an elapsed estimate means "Now".
  const timeMs = isLive ? Math.max(arrivalMs, nowMs) : arrivalMs;
  const isLate = plannedTimeMs !== null && timeMs - plannedTimeMs >= MS_PER_MINUTE;
  if (!isLive && !(isLate && estimate.isBehindSchedule)) {
    return trip && { ...createScheduledDeparture(schedule, call, trip), vehicle };
  }
  return {
    line: call.line,
    direction: call.direction,
    stopIndex: call.stopIndex,
    timeMs,
    source: isLive ? 'live' : 'scheduled',
    trip,
    plannedTimeMs,
    vehicle,
    isLate,
    isLast: trip !== null && isLastTrip(schedule, call, trip),
    rideOffsetsMs: estimate.rideOffsetsMs,
  };
}

/** Returns the arrival at `stopIndex`: the boarding time plus the planned or measured ride time. */
export function getArrivalMs(departure: Departure, stopIndex: number): number {
  const { timeMs, rideOffsetsMs } = departure;
  return (
    timeMs + getElement(rideOffsetsMs, stopIndex) - getElement(rideOffsetsMs, departure.stopIndex)
  );
}

/**
 * Returns whether `departure` belongs to the service running at `timeMs` and not to a later day's.
 * A service that continues through midnight, with a departure within the hour, has not ended.
 */
export function isInServiceDay(departure: Departure, timeMs: number): boolean {
  const { trip } = departure;
  return (
    !trip ||
    departure.timeMs - timeMs <= MAX_SERVICE_GAP_MS ||
    getDateStartMs(trip.serviceDate) <= timeMs
  );
}

/** Returns the passage of `trip` at `call`, or null when it has left. */
export function getTripDeparture(
  schedule: Schedule,
  call: StopCall,
  trip: Trip,
  { nowMs, live }: Pick<DepartureQuery, 'nowMs' | 'live'>,
): Departure | null {
  const state = live?.getDirectionState(call.direction);
  const estimate = state?.estimates.find((candidate) => candidate.trip === trip);
  if (!estimate && state?.replacedTrips.has(trip)) return null;
  const departure = estimate
    ? createVehicleDeparture(schedule, call, estimate, nowMs)
    : createScheduledDeparture(schedule, call, trip);
  return departure && departure.timeMs >= nowMs - SCHEDULED_GRACE_MS ? departure : null;
}

/**
 * Returns the passages at `call` in order of time, each bus replacing its planned trip.
 * It does not check `canBoard`, so it also gives the arrivals at a last stop.
 */
export function getDepartures(
  schedule: Schedule,
  call: StopCall,
  query: DepartureQuery,
): Departure[] {
  const { nowMs, fromMs = nowMs - SCHEDULED_GRACE_MS, toMs = Infinity, limit = Infinity } = query;
  const state = query.live?.getDirectionState(call.direction);
  const departures: Departure[] = [];

  const tripList = getTripList(schedule, call.direction.id);
  const { trips } = tripList;
  let cutoffMs = toMs;
  let latestMs = -Infinity;
  const firstIndex = findTripIndex(tripList, fromMs - tripList.maxDurationMs);
  for (let index = firstIndex; index < trips.length; index++) {
    const trip = getElement(trips, index);
    if (trip.startMs > cutoffMs) break;
    const timeMs = getPlannedTimeMs(trip, call.stopIndex);
    if (timeMs < fromMs || timeMs > cutoffMs || state?.replacedTrips.has(trip)) continue;
    departures.push(createScheduledDeparture(schedule, call, trip));
    latestMs = Math.max(latestMs, timeMs);
    // Past `limit`, only a trip that overtakes a collected one can still be in the result.
    if (departures.length === limit) cutoffMs = latestMs;
  }

  for (const estimate of state?.estimates ?? []) {
    const departure = createVehicleDeparture(schedule, call, estimate, nowMs);
    if (departure && departure.timeMs >= fromMs && departure.timeMs <= toMs) {
      departures.push(departure);
    }
  }
  return departures.sort(compareDepartures).slice(0, limit);
}

export function compareDepartures(first: Departure, second: Departure): number {
  return first.timeMs - second.timeMs;
}

/** Returns the departures of each direction that picks up at `stopId`, in timetable order. */
export function getStopDepartures(
  schedule: Schedule,
  stopId: string,
  query: DepartureQuery,
): CallDepartures[] {
  return getBoardingCalls(schedule, stopId).map((call) => ({
    ...call,
    departures: getDepartures(schedule, call, query),
  }));
}
