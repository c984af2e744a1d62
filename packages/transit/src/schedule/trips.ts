import { findPartitionIndex, getElement } from '../common/arrays';
import { convertMinutesToMs, getEventTimeMs, MS_PER_HOUR } from '../common/time';
import type { ServiceDay } from '../records';

/** A service that has another departure within this time continues through midnight. */
export const MAX_SERVICE_GAP_MS = MS_PER_HOUR;

export interface Trip {
  /** The date on which the trip's service started, which may precede the date of `startMs`. */
  serviceDate: string;
  /** Planned departure from the first stop. */
  startMs: number;
  stopOffsetsMs: readonly number[];
  /** True for the direction's last trip of `serviceDate`, unless its service continues. */
  isLast: boolean;
}

/** Every trip of one direction. */
export interface TripList {
  /** Ordered by `startMs`. A trip may overtake another, so later stops need not be in order. */
  trips: Trip[];
  maxDurationMs: number;
}

/** One date's 24:00 and the next date's 00:00 are the same trip. */
function isRepeatedTrip(trip: Trip, previousTrip: Trip | undefined): boolean {
  return trip.startMs === previousTrip?.startMs && trip.serviceDate !== previousTrip.serviceDate;
}

function markLastTrips(trips: readonly Trip[]): void {
  const lastIndexByDate = new Map<string, number>();
  trips.forEach(({ serviceDate }, index) => lastIndexByDate.set(serviceDate, index));
  for (const index of lastIndexByDate.values()) {
    const trip = getElement(trips, index);
    trip.isLast = (trips[index + 1]?.startMs ?? Infinity) - trip.startMs > MAX_SERVICE_GAP_MS;
  }
}

export function expandTrips(serviceDays: readonly ServiceDay[]): TripList {
  const allTrips: Trip[] = [];
  let maxDurationMs = 0;
  for (const serviceDay of serviceDays) {
    const { date: serviceDate } = serviceDay;
    const stopOffsetsMs = serviceDay.stopOffsetsMin.map(convertMinutesToMs);
    const firstMs = getEventTimeMs(serviceDate, serviceDay.firstDeparture);
    const lastMs = getEventTimeMs(serviceDate, serviceDay.lastDeparture);
    // A single trip may have a zero headway.
    const headwayMs = convertMinutesToMs(serviceDay.headwayMin) || Infinity;
    for (let startMs = firstMs; startMs <= lastMs; startMs += headwayMs) {
      allTrips.push({ serviceDate, startMs, stopOffsetsMs, isLast: false });
    }
    maxDurationMs = Math.max(maxDurationMs, getElement(stopOffsetsMs, -1));
  }
  allTrips.sort((first, second) => first.startMs - second.startMs);
  const trips = allTrips.filter((trip, index) => !isRepeatedTrip(trip, allTrips[index - 1]));
  markLastTrips(trips);
  return { trips, maxDurationMs };
}

export function getPlannedTimeMs(trip: Trip, stopIndex: number): number {
  return trip.startMs + getElement(trip.stopOffsetsMs, stopIndex);
}

/** Returns the index of the first trip that starts at or after `timeMs`. */
export function findTripIndex({ trips }: TripList, timeMs: number): number {
  return findPartitionIndex(trips, ({ startMs }) => startMs >= timeMs);
}

/** Returns the trips that start from `fromMs` to `toMs`, both inclusive. */
export function getTripsBetween(tripList: TripList, fromMs: number, toMs: number): Trip[] {
  return tripList.trips.slice(findTripIndex(tripList, fromMs), findTripIndex(tripList, toMs + 1));
}

/** Returns the trip that is planned at `stopIndex` at exactly `plannedTimeMs`. */
export function findTrip(
  tripList: TripList,
  stopIndex: number,
  plannedTimeMs: number,
): Trip | undefined {
  return getTripsBetween(tripList, plannedTimeMs - tripList.maxDurationMs, plannedTimeMs).find(
    (trip) => getPlannedTimeMs(trip, stopIndex) === plannedTimeMs,
  );
}

export function findTripByStart(tripList: TripList, startMs: number): Trip | undefined {
  const trip = tripList.trips[findTripIndex(tripList, startMs)];
  return trip?.startMs === startMs ? trip : undefined;
}
