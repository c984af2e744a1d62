import {
  canBoard,
  canTrackDeparture,
  createVehicleDeparture,
  findBoardingStop,
  findNextTrackableDeparture,
  findTrip,
  formatDateTime,
  getBoardingCalls,
  getCallStopId,
  getDepartures,
  getDirectionCalls,
  getStop,
  getTripDeparture,
  getTripList,
  getWalk,
  MS_PER_MINUTE,
  type Coordinates,
  type Departure,
  type Direction,
  type StopCall,
  type Timetable,
  type TrackingContext,
} from '@tukki/transit';

import type { TrackingTarget } from '@/stores/tracking/actions';

import { getRemainingWalkMinutes } from '../remainingWalk';
import type { TrackSetupParams } from './trackSetupParams';

interface OptionContext extends TrackingContext {
  timetable: Timetable;
  params: TrackSetupParams;
  position: Coordinates | null;
}

export type StopOption = { call: StopCall } & (
  | { status: 'trackable' | 'too_early'; departure: Departure }
  /** `departure` is the first of a later service, when there is one. */
  | { status: 'end_of_service'; departure: Departure | null }
  | { status: 'departed'; departure: null }
);

export interface DirectionOption {
  direction: Direction;
  stopOptions: StopOption[];
  defaultOption: StopOption;
}

/** Returns true when the rider came with one bus or trip, as opposed to the next of a line. */
export function isShuttleChosen({ vehicleId, plannedDepartureAt }: TrackSetupParams): boolean {
  return vehicleId !== undefined || plannedDepartureAt !== undefined;
}

function isRequestedCall(call: StopCall, { directionId, stopIndex }: TrackSetupParams): boolean {
  return call.direction.id === directionId && call.stopIndex === stopIndex;
}

function findChosenDeparture(call: StopCall, context: OptionContext): Departure | null {
  const { timetable, params, live, nowMs } = context;
  if (params.plannedDepartureAt !== undefined) {
    const trip = findTrip(
      getTripList(timetable, call.direction.id),
      params.stopIndex ?? call.direction.stopIds.indexOf(params.stopId ?? ''),
      Date.parse(params.plannedDepartureAt),
    );
    return trip ? getTripDeparture(timetable, call, trip, context) : null;
  }
  const estimate = live
    ?.getDirectionState(call.direction)
    .estimates.find(({ vehicle }) => vehicle.vehicleId === params.vehicleId);
  const departure = estimate && createVehicleDeparture(timetable, call, estimate, nowMs);
  return departure?.trip
    ? getTripDeparture(timetable, call, departure.trip, context)
    : (departure ?? null);
}

function createStopOption(call: StopCall, context: OptionContext): StopOption {
  const { timetable, params, nowMs, live } = context;
  if (isShuttleChosen(params)) {
    const departure = findChosenDeparture(call, context);
    if (!departure) return { call, status: 'departed', departure };
    const status = canTrackDeparture(departure, nowMs) ? 'trackable' : 'too_early';
    return { call, status, departure };
  }
  const departure = findNextTrackableDeparture(timetable, call, context);
  if (departure) return { call, status: 'trackable', departure };
  const [laterDeparture] = getDepartures(timetable, call, { nowMs, live, fromMs: nowMs, limit: 1 });
  return { call, status: 'end_of_service', departure: laterDeparture ?? null };
}

/** Returns the stop that the rider came from, else the nearest one that the shuttle will serve. */
function findDefaultOption(options: StopOption[], context: OptionContext): StopOption | undefined {
  const { timetable, params, position } = context;
  const requestedOption =
    options.find(({ call }) => isRequestedCall(call, params)) ??
    options.find(({ call }) => getCallStopId(call) === params.stopId);
  if (requestedOption) return requestedOption;

  const trackableOptions = options.filter(({ status }) => status === 'trackable');
  const calls = (trackableOptions.length > 0 ? trackableOptions : options).map(({ call }) => call);
  const nearestCall = findBoardingStop(timetable, calls, position)?.calls[0];
  return options.find(({ call }) => call === nearestCall);
}

/** Returns the directions that the entry point leaves open, each with the stops where it picks up. */
export function getDirectionOptions(context: OptionContext): DirectionOption[] {
  const { timetable, params } = context;
  const { lineId, directionId, stopId } = params;
  const stopCalls = stopId === undefined ? null : getBoardingCalls(timetable, stopId);

  return timetable.lines
    .filter((line) => lineId === undefined || line.id === lineId)
    .flatMap((line) => line.directions.map((direction) => ({ line, direction })))
    .filter(({ direction }) => stopCalls?.some((call) => call.direction === direction) ?? true)
    .filter(({ direction }) => !isShuttleChosen(params) || direction.id === directionId)
    .flatMap(({ line, direction }) => {
      const stopOptions = getDirectionCalls(line, direction)
        .filter(canBoard)
        .map((call) => createStopOption(call, context));
      const defaultOption = findDefaultOption(stopOptions, context);
      return defaultOption ? { direction, stopOptions, defaultOption } : [];
    });
}

export function createTarget(departure: Departure, params: TrackSetupParams): TrackingTarget {
  const { line, direction, stopIndex, plannedTimeMs } = departure;
  const isTripChosen = isShuttleChosen(params) && plannedTimeMs !== null;
  return {
    type: params.vehicleId === undefined ? 'line' : 'bus',
    lineId: line.id,
    directionId: direction.id,
    vehicleId: params.vehicleId ?? null,
    stopId: getCallStopId(departure),
    stopIndex,
    plannedDepartureAt: isTripChosen ? formatDateTime(plannedTimeMs) : null,
  };
}

/** Returns a later departure when the rider cannot walk to the stop in time for that of `option`. */
export function findReachableAlternative(
  { call, status, departure }: StopOption,
  { timetable, position, nowMs, live }: OptionContext,
): Departure | null {
  if (status !== 'trackable' || !position) return null;
  const walk = getWalk(position, getStop(timetable, getCallStopId(call)));
  const walkingMinutes = getRemainingWalkMinutes(walk);
  if (walkingMinutes === null) return null;
  const fromMs = nowMs + walkingMinutes * MS_PER_MINUTE;
  if (departure.timeMs >= fromMs) return null;
  const [alternative] = getDepartures(timetable, call, { nowMs, live, fromMs, limit: 1 });
  return alternative && canTrackDeparture(alternative, nowMs) ? alternative : null;
}
