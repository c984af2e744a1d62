import type { Footpath } from './footpaths';
import { getRequiredChangeMinutes, type Journey, type JourneyLeg } from './journey';
import { getElement } from '../common/arrays';
import { MS_PER_MINUTE } from '../common/time';
import {
  createVehicleDeparture,
  getArrivalMs,
  getTripDeparture,
  type Departure,
  type DepartureQuery,
} from '../schedule/departures';
import { findStopCall, getTripList, type Schedule, type StopCall } from '../schedule/timetable';
import { findTripByStart, getPlannedTimeMs } from '../schedule/trips';

type Context = Pick<DepartureQuery, 'nowMs' | 'live'>;

export interface LegReference {
  directionId: string;
  boardStopIndex: number;
  /** From the boarding stop to the stop to get off at. */
  stopIds: string[];
  /** Null for a live bus that matches no planned trip; `vehicleId` then identifies it. */
  tripStartMs: number | null;
  vehicleId: string | null;
}

/** Identifies a journey without its times, so that they can be computed again later. */
export interface JourneyReference {
  legs: LegReference[];
  footpath: Footpath | null;
}

export interface LegStop {
  stopId: string;
  /** The planned time once the stop is passed; null when the bus has no planned trip. */
  timeMs: number | null;
  plannedTimeMs: number | null;
  isPassed: boolean;
}

export interface LegDetail {
  /** The boarding call. */
  call: StopCall;
  stops: LegStop[];
  /** The passage at the first of `stops` not yet passed; null once the leg is over. */
  nextPassage: Departure | null;
  /** Null once the bus has left the boarding stop. */
  departure: Departure | null;
}

export interface JourneyDetail {
  legs: LegDetail[];
  footpath: Footpath | null;
  /** From the first leg's arrival to the second's departure; null unless both are ahead. */
  changeMinutes: number | null;
  /** True when the second bus has left, or leaves before the change can be made. */
  isChangeAtRisk: boolean;
}

function createLegReference({ departure, alightStopIndex }: JourneyLeg): LegReference {
  const { direction, stopIndex, trip, vehicle } = departure;
  return {
    directionId: direction.id,
    boardStopIndex: stopIndex,
    stopIds: direction.stopIds.slice(stopIndex, alightStopIndex + 1),
    tripStartMs: trip?.startMs ?? null,
    vehicleId: trip ? null : (vehicle?.vehicleId ?? null),
  };
}

export function createJourneyReference({ legs, footpath }: Journey): JourneyReference {
  return { legs: legs.map(createLegReference), footpath };
}

function resolveLeg(schedule: Schedule, leg: LegReference, context: Context): LegDetail | null {
  const { directionId, boardStopIndex, stopIds, tripStartMs, vehicleId } = leg;
  const call = findStopCall(schedule, directionId, boardStopIndex);
  if (!call || stopIds.some((id, index) => call.direction.stopIds[boardStopIndex + index] !== id)) {
    return null;
  }
  const trip =
    tripStartMs === null ? null : findTripByStart(getTripList(schedule, directionId), tripStartMs);
  const estimate = context.live
    ?.getDirectionState(call.direction)
    .estimates.find(({ vehicle }) => vehicle.vehicleId === vehicleId);
  if (!trip && !estimate) return null;

  const nextPassage =
    stopIds
      .map((_, index) => {
        const stopCall = { ...call, stopIndex: boardStopIndex + index };
        if (trip) return getTripDeparture(schedule, stopCall, trip, context);
        return estimate && createVehicleDeparture(schedule, stopCall, estimate, context.nowMs);
      })
      .find(Boolean) ?? null;

  const stops = stopIds.map((stopId, index) => {
    const stopIndex = boardStopIndex + index;
    const plannedTimeMs = trip ? getPlannedTimeMs(trip, stopIndex) : null;
    const isPassed = !nextPassage || stopIndex < nextPassage.stopIndex;
    const timeMs = isPassed ? plannedTimeMs : getArrivalMs(nextPassage, stopIndex);
    return { stopId, timeMs, plannedTimeMs, isPassed };
  });
  const departure = nextPassage?.stopIndex === boardStopIndex ? nextPassage : null;
  return { call, stops, nextPassage, departure };
}

/** Returns the journey's current times, or null when the timetable or the fleet no longer runs it. */
export function resolveJourney(
  schedule: Schedule,
  { legs: references, footpath }: JourneyReference,
  context: Context,
): JourneyDetail | null {
  const legs = references.flatMap((reference) => resolveLeg(schedule, reference, context) ?? []);
  if (legs.length < references.length) return null;

  const firstLeg = getElement(legs, 0);
  const secondLeg = legs[1];
  const arrivalMs = getElement(firstLeg.stops, -1).timeMs;
  if (!secondLeg || !firstLeg.nextPassage || arrivalMs === null) {
    return { legs, footpath, changeMinutes: null, isChangeAtRisk: false };
  }
  const changeMinutes =
    secondLeg.departure && Math.floor((secondLeg.departure.timeMs - arrivalMs) / MS_PER_MINUTE);
  const isChangeAtRisk =
    changeMinutes === null || changeMinutes < getRequiredChangeMinutes(footpath);
  return { legs, footpath, changeMinutes, isChangeAtRisk };
}
