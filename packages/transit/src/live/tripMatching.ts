import { findMinimum, getElement } from '../common/arrays';
import { MS_PER_MINUTE } from '../common/time';
import { locateInterval, type RouteGeometry } from '../geometry/route';
import type { VehiclePosition } from '../records';
import { isInLayoverArea } from './routeProgress';
import { getPlannedTimeMs, getTripsBetween, type Trip, type TripList } from '../schedule/trips';

const MAX_LATENESS_MS = 60 * MS_PER_MINUTE;
const MAX_EARLINESS_MS = 10 * MS_PER_MINUTE;
/** Buses rarely leave early: one minute early is as unlikely as this many minutes late. */
const EARLINESS_WEIGHT = 4;

const MAX_WAITING_LATENESS_MS = 5 * MS_PER_MINUTE;
const MAX_WAITING_EARLINESS_MS = 30 * MS_PER_MINUTE;

interface MatchQuery {
  directionId: string;
  tripList: TripList;
  route: RouteGeometry;
  timeMs: number;
  distanceMeters: number;
  nextStopIndex: number;
  /** Every known vehicle, with no trip on the one being matched. */
  vehicles: readonly VehiclePosition[];
}

/** Returns how long after the plan of `trip` a bus is at `distanceMeters`; negative when early. */
export function getDelayMs(
  trip: Trip,
  route: RouteGeometry,
  { distanceMeters, timeMs }: { distanceMeters: number; timeMs: number },
): number {
  const { index, fraction } = locateInterval(route.stopDistancesMeters, distanceMeters);
  const startMs = getPlannedTimeMs(trip, index);
  return timeMs - (startMs + fraction * (getPlannedTimeMs(trip, index + 1) - startMs));
}

/** Returns the starts of the trips that a vehicle has completed, or holds under `isHolding`. */
function getClaimedStartsMs(
  { vehicles, directionId }: MatchQuery,
  isHolding: (vehicle: VehiclePosition) => boolean,
): Set<number> {
  const startsMs = new Set<number>();
  for (const vehicle of vehicles) {
    if (vehicle.directionId === directionId && vehicle.tripStartAt && isHolding(vehicle)) {
      startsMs.add(Date.parse(vehicle.tripStartAt));
    }
    if (vehicle.completedTrip?.directionId === directionId) {
      startsMs.add(Date.parse(vehicle.completedTrip.tripStartAt));
    }
  }
  return startsMs;
}

/** Matches a bus that has left its first stop. It may take a trip from a bus that still waits. */
function matchDepartedBus(query: MatchQuery): Trip | undefined {
  const { tripList, route, timeMs } = query;
  const claimedStartsMs = getClaimedStartsMs(query, ({ nextStopIndex }) => nextStopIndex > 0);
  const candidates = getTripsBetween(
    tripList,
    timeMs - tripList.maxDurationMs - MAX_LATENESS_MS,
    timeMs + MAX_EARLINESS_MS,
  ).filter(({ startMs }) => !claimedStartsMs.has(startMs));

  return findMinimum(candidates, (trip) => {
    const delayMs = getDelayMs(trip, route, query);
    if (delayMs > MAX_LATENESS_MS || delayMs < -MAX_EARLINESS_MS) return Infinity;
    return delayMs >= 0 ? delayMs : -delayMs * EARLINESS_WEIGHT;
  });
}

/**
 * Matches a bus that waits at its first stop, provisionally. It keeps `currentTrip`, however late,
 * until the following trip is due; otherwise it takes the next unclaimed trip.
 */
function matchWaitingBus(query: MatchQuery, currentTrip?: Trip): Trip | undefined {
  const { tripList, timeMs } = query;
  const claimedStartsMs = getClaimedStartsMs(query, () => true);
  const isUnclaimed = ({ startMs }: Trip): boolean => !claimedStartsMs.has(startMs);

  if (currentTrip && isUnclaimed(currentTrip) && timeMs - currentTrip.startMs <= MAX_LATENESS_MS) {
    const dueTrips = getTripsBetween(tripList, currentTrip.startMs, timeMs).filter(isUnclaimed);
    return dueTrips.length > 0 ? getElement(dueTrips, -1) : currentTrip;
  }
  return getTripsBetween(
    tripList,
    timeMs - MAX_WAITING_LATENESS_MS,
    timeMs + MAX_WAITING_EARLINESS_MS,
  ).find(isUnclaimed);
}

/** Matches a bus that held `currentTrip`. In the layover area it waits until its trip is due. */
export function matchTrip(
  query: MatchQuery,
  currentTrip: Trip | undefined,
): { trip: Trip | undefined; isWaiting: boolean } {
  const { route, timeMs, distanceMeters, nextStopIndex } = query;
  if (nextStopIndex === 0) return { trip: matchWaitingBus(query, currentTrip), isWaiting: true };

  const departedTrip = matchDepartedBus(query);
  const heldTrip = currentTrip ?? departedTrip;
  const isDue = heldTrip !== undefined && heldTrip.startMs <= timeMs;
  return isDue || !isInLayoverArea(route, distanceMeters)
    ? { trip: departedTrip, isWaiting: false }
    : { trip: matchWaitingBus(query, heldTrip), isWaiting: true };
}
