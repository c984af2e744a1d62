import type { Footpath } from './footpaths';
import type { Change } from './itineraries';
import { findMinimum } from '../common/arrays';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../common/time';
import {
  getArrivalMs,
  getDepartures,
  type Departure,
  type DepartureQuery,
} from '../schedule/departures';
import type { Schedule } from '../schedule/timetable';

export const MIN_CHANGE_MINUTES = 3;
const MAX_CHANGE_WAIT_MS = 2 * MS_PER_HOUR;

export interface JourneyLeg {
  departure: Departure;
  alightStopIndex: number;
  arrivalMs: number;
}

export interface Journey {
  legs: [JourneyLeg] | [JourneyLeg, JourneyLeg];
  /** The walk between the two legs; null for a direct trip or a change at one stop. */
  footpath: Footpath | null;
  departureMs: number;
  arrivalMs: number;
}

/** Returns the minutes that a change needs; `footpath` is null for a change at one stop. */
export function getRequiredChangeMinutes(footpath: Footpath | null): number {
  return Math.max(MIN_CHANGE_MINUTES, footpath?.walkingMinutes ?? 0);
}

function createLeg(departure: Departure, alightStopIndex: number): JourneyLeg {
  return { departure, alightStopIndex, arrivalMs: getArrivalMs(departure, alightStopIndex) };
}

export function createDirectJourney(departure: Departure, alightStopIndex: number): Journey {
  const leg = createLeg(departure, alightStopIndex);
  return { legs: [leg], footpath: null, departureMs: departure.timeMs, arrivalMs: leg.arrivalMs };
}

/**
 * Returns the journey that boards `departure`, makes one of `changes` and arrives first, no later
 * than `maxArrivalMs`. Of equal arrivals it takes the shortest walk.
 */
export function findBestChangeJourney(
  schedule: Schedule,
  departure: Departure,
  changes: readonly Change[],
  query: Pick<DepartureQuery, 'nowMs' | 'live'> & { maxArrivalMs: number },
): Journey | null {
  const { nowMs, live } = query;
  let { maxArrivalMs } = query;
  let best: Journey | null = null;
  let bestWalkMeters = Infinity;

  for (const { alightStopIndex, footpath, finalRide } of changes) {
    const changeMinutes = getRequiredChangeMinutes(footpath);
    const fromMs = getArrivalMs(departure, alightStopIndex) + changeMinutes * MS_PER_MINUTE;
    if (fromMs > maxArrivalMs) continue;
    const toMs = Math.min(maxArrivalMs, fromMs + MAX_CHANGE_WAIT_MS);
    // A later connection may overtake an earlier one, so the first is not always the best.
    const connection = findMinimum(
      getDepartures(schedule, finalRide.call, { nowMs, live, fromMs, toMs }),
      (candidate) => getArrivalMs(candidate, finalRide.alightStopIndex),
    );
    if (!connection) continue;

    const finalLeg = createLeg(connection, finalRide.alightStopIndex);
    const { arrivalMs } = finalLeg;
    const walkMeters = footpath?.distanceMeters ?? 0;
    if (arrivalMs > maxArrivalMs || (arrivalMs === maxArrivalMs && walkMeters >= bestWalkMeters)) {
      continue;
    }
    best = {
      legs: [createLeg(departure, alightStopIndex), finalLeg],
      footpath,
      departureMs: departure.timeMs,
      arrivalMs,
    };
    maxArrivalMs = arrivalMs;
    bestWalkMeters = walkMeters;
  }
  return best;
}
