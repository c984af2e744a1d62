import type { Footpath, Footpaths } from './footpaths';
import { getElement, getOrCreate } from '../common/arrays';
import {
  canAlight,
  canBoard,
  getBoardingCalls,
  type Schedule,
  type StopCall,
} from '../schedule/timetable';

/** A ride from `call` to a destination stop, without times. */
export interface FinalRide {
  call: StopCall;
  alightStopIndex: number;
}

export interface Change {
  alightStopIndex: number;
  /** Null for a change at one stop. */
  footpath: Footpath | null;
  finalRide: FinalRide;
}

/** The ways to reach the destination after boarding at `call`, without times. */
export interface Itinerary {
  call: StopCall;
  /** Null when the direction does not reach the destination. */
  directAlightStopIndex: number | null;
  changes: Change[];
}

export interface ItineraryQuery {
  fromStopIds: readonly string[];
  toStopIds: readonly string[];
  /** Without them a change happens at one stop only. */
  footpaths?: Footpaths;
}

/** Returns, by boarding stop id, the rides that end at their first destination stop. */
function indexFinalRides(schedule: Schedule, query: ItineraryQuery): Map<string, FinalRide[]> {
  const { fromStopIds, toStopIds } = query;
  const ridesByStopId = new Map<string, FinalRide[]>();
  const destinationCalls = toStopIds.flatMap((stopId) => schedule.callsByStopId.get(stopId) ?? []);
  for (const { line, direction, stopIndex: alightStopIndex } of destinationCalls.filter(
    canAlight,
  )) {
    for (let stopIndex = alightStopIndex - 1; stopIndex >= 0; stopIndex--) {
      const call = { line, direction, stopIndex };
      const stopId = getElement(direction.stopIds, stopIndex);
      const isDestination = toStopIds.includes(stopId);
      if (isDestination && canAlight(call)) break;
      if (isDestination || fromStopIds.includes(stopId) || !canBoard(call)) continue;
      getOrCreate(ridesByStopId, stopId, (): FinalRide[] => []).push({ call, alightStopIndex });
    }
  }
  return ridesByStopId;
}

function createItinerary(
  call: StopCall,
  finalRidesByStopId: Map<string, FinalRide[]>,
  { fromStopIds, toStopIds, footpaths }: ItineraryQuery,
): Itinerary {
  const { line, direction } = call;
  const changes: Change[] = [];
  const addChanges = (alightStopIndex: number, stopId: string, footpath: Footpath | null): void => {
    for (const finalRide of finalRidesByStopId.get(stopId) ?? []) {
      changes.push({ alightStopIndex, footpath, finalRide });
    }
  };

  for (let stopIndex = call.stopIndex + 1; stopIndex < direction.stopIds.length; stopIndex++) {
    const laterCall = { line, direction, stopIndex };
    const stopId = getElement(direction.stopIds, stopIndex);
    const isOrigin = fromStopIds.includes(stopId);
    // The rest of the direction belongs to the itinerary that boards there.
    if (isOrigin && canBoard(laterCall)) break;
    if (isOrigin || !canAlight(laterCall)) continue;
    if (toStopIds.includes(stopId)) return { call, directAlightStopIndex: stopIndex, changes };
    addChanges(stopIndex, stopId, null);
    for (const footpath of footpaths?.(stopId) ?? []) {
      addChanges(stopIndex, footpath.toStopId, footpath);
    }
  }
  return { call, directAlightStopIndex: null, changes };
}

/** Returns one itinerary per boarding call from which the destination can be reached. */
export function findItineraries(schedule: Schedule, query: ItineraryQuery): Itinerary[] {
  if (query.fromStopIds.some((stopId) => query.toStopIds.includes(stopId))) return [];
  const finalRidesByStopId = indexFinalRides(schedule, query);
  return query.fromStopIds
    .flatMap((stopId) => getBoardingCalls(schedule, stopId))
    .map((call) => createItinerary(call, finalRidesByStopId, query))
    .filter(
      (itinerary) => itinerary.directAlightStopIndex !== null || itinerary.changes.length > 0,
    );
}
