import { findPartitionIndex, getElement } from '../common/arrays';
import { convertMinutesToMs, getEventTimeMs } from '../common/time';
import type { ServiceDay } from '../records';

export interface Trip {
  /** The date on which the trip's service started, which may precede the date of `startMs`. */
  serviceDate: string;
  /** Planned departure from the first stop. */
  startMs: number;
  stopOffsetsMs: readonly number[];
  /** True for the direction's last trip of `serviceDate`. */
  isLast: boolean;
}

/** Every trip of one direction. */
export interface TripList {
  /** Ordered by `startMs`. A trip may overtake another, so later stops need not be in order. */
  trips: Trip[];
  maxDurationMs: number;
}

export function expandTrips(serviceDays: readonly ServiceDay[]): TripList {
  const trips: Trip[] = [];
  let maxDurationMs = 0;
  for (const serviceDay of serviceDays) {
    const { date: serviceDate } = serviceDay;
    const stopOffsetsMs = serviceDay.stopOffsetsMin.map(convertMinutesToMs);
    const firstMs = getEventTimeMs(serviceDate, serviceDay.firstDeparture);
    const lastMs = getEventTimeMs(serviceDate, serviceDay.lastDeparture);
    // A single trip may have a zero headway.
    const headwayMs = convertMinutesToMs(serviceDay.headwayMin) || Infinity;
    for (let startMs = firstMs; startMs <= lastMs; startMs += headwayMs) {
      trips.push({ serviceDate, startMs, stopOffsetsMs, isLast: false });
    }
    maxDurationMs = Math.max(maxDurationMs, getElement(stopOffsetsMs, -1));
  }
  trips.sort((first, second) => first.startMs - second.startMs);

  const lastTripByDate = new Map<string, Trip>();
  for (const trip of trips) lastTripByDate.set(trip.serviceDate, trip);
  for (const trip of lastTripByDate.values()) trip.isLast = true;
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
