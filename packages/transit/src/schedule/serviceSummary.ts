import { getTripList, type Schedule } from './timetable';
import { findTripIndex, type Trip } from './trips';
import { getElement } from '../common/arrays';
import { getEventDate, MS_PER_MINUTE } from '../common/time';

export interface MinuteRange {
  min: number;
  max: number;
}

export interface ServiceSummary {
  tripCount: number;
  firstDepartureMs: number;
  /** The last trip's real departure, which may precede `ServiceDay.lastDeparture`. */
  lastDepartureMs: number;
  /** Null when there is a single departure time. */
  headwayMin: MinuteRange | null;
  durationMin: MinuteRange;
}

function getMinuteRange(durationsMs: number[]): MinuteRange {
  return {
    min: Math.round(Math.min(...durationsMs) / MS_PER_MINUTE),
    max: Math.round(Math.max(...durationsMs) / MS_PER_MINUTE),
  };
}

/** Returns the direction's trips of service date `date`, in order of departure. */
export function getDayTrips(schedule: Schedule, directionId: string, date: string): Trip[] {
  return getTripList(schedule, directionId).trips.filter((trip) => trip.serviceDate === date);
}

/** Summarises `trips`, which are in order of departure; null when there are none. */
export function summarizeTrips(trips: readonly Trip[]): ServiceSummary | null {
  if (trips.length === 0) return null;
  const headwaysMs = trips
    .slice(1)
    .map((trip, index) => trip.startMs - getElement(trips, index).startMs)
    .filter((headwayMs) => headwayMs > 0);
  return {
    tripCount: trips.length,
    firstDepartureMs: getElement(trips, 0).startMs,
    lastDepartureMs: getElement(trips, -1).startMs,
    headwayMin: headwaysMs.length > 0 ? getMinuteRange(headwaysMs) : null,
    durationMin: getMinuteRange(trips.map((trip) => getElement(trip.stopOffsetsMs, -1))),
  };
}

/** Returns today's date, or yesterday's while the direction's next trip still belongs to it. */
export function getCurrentServiceDate(
  schedule: Schedule,
  directionId: string,
  nowMs: number,
): string {
  const today = getEventDate(nowMs);
  const tripList = getTripList(schedule, directionId);
  const nextDate = tripList.trips[findTripIndex(tripList, nowMs)]?.serviceDate ?? today;
  return nextDate < today ? nextDate : today;
}
