import {
  canAlight,
  canBoard,
  createDirectJourney,
  createScheduledDeparture,
  getCallStopId,
  getDirectionCalls,
  getOrCreate,
  getTripList,
  groupBy,
  type Direction,
  type Journey,
  type Line,
  type StopCall,
} from '@tukki/transit';

import { getStopName, type AnswerContext } from './context';
import type { Query } from '../parsing/query';

/** A stretch of one direction, without times. It ends at the destination or the last stop. */
export interface Ride {
  call: StopCall;
  alightStopIndex: number;
}

/** Leaves out the directions without a trip, unless the extract holds no service days at all. */
export function getServedDirections({ schedule }: AnswerContext, line: Line): Direction[] {
  const isServed = ({ id }: Direction): boolean => schedule.serviceDaysByDirectionId.has(id);
  return schedule.serviceDays.length === 0 ? line.directions : line.directions.filter(isServed);
}

/** Returns the rides from every stop of `line`, or of all lines, to one of `toStopIds` if given. */
export function findAllRides(
  context: AnswerContext,
  line: Line | null,
  toStopIds: ReadonlySet<string> | null,
): Ride[] {
  return (line ? [line] : context.schedule.lines).flatMap((rideLine) =>
    getServedDirections(context, rideLine).flatMap((direction) => {
      const rides: Ride[] = [];
      let alightStopIndex = toStopIds ? null : direction.stopIds.length - 1;
      for (const call of getDirectionCalls(rideLine, direction).reverse()) {
        const isDestination = toStopIds?.has(getCallStopId(call));
        if (isDestination && canAlight(call)) alightStopIndex = call.stopIndex;
        if (!isDestination && alightStopIndex !== null && canBoard(call))
          rides.push({ call, alightStopIndex });
      }
      return rides.reverse();
    }),
  );
}

export function getTripCount({ schedule }: AnswerContext, { direction }: StopCall): number {
  return getTripList(schedule, direction.id).trips.length;
}

function getBoardingName(context: AnswerContext, { call }: Ride): string {
  return getStopName(context, call.direction, call.stopIndex);
}

/**
 * Keeps the rides that board at the first stop of a line's main pattern. A pattern that skips
 * that stop adds its own first stop.
 */
function keepFirstStops(
  context: AnswerContext,
  rides: Ride[],
  getLabel: (ride: Ride) => string,
): Ride[] {
  const namesByLabel = new Map<string, Set<string>>();
  const getNames = (ride: Ride): Set<string> =>
    getOrCreate(namesByLabel, getLabel(ride), () => new Set());
  const boardsAtFirstStop = (ride: Ride): boolean =>
    getNames(ride).has(getBoardingName(context, ride));

  const ridesByTripCount = rides.toSorted(
    (first, second) => getTripCount(context, second.call) - getTripCount(context, first.call),
  );
  for (const directionRides of groupBy(ridesByTripCount, ({ call }) => call.direction).values()) {
    const [firstRide] = directionRides;
    if (firstRide && !directionRides.some(boardsAtFirstStop))
      getNames(firstRide).add(getBoardingName(context, firstRide));
  }
  return rides.filter(boardsAtFirstStop);
}

/** Of two origin stops before the same arrival, such as a stop that is passed twice, keeps the later. */
function keepShortestRides(rides: Ride[]): Ride[] {
  return [
    ...new Map(
      rides.map((ride) => [`${ride.alightStopIndex} ${ride.call.direction.id}`, ride]),
    ).values(),
  ];
}

/**
 * Returns the rides of a query that have trips, grouped as a rider sees them: one group for each
 * line, boarding stop and, without a destination, headsign.
 */
export function findRideGroups(
  context: AnswerContext,
  { line, origin, destination }: Query,
): Ride[][] {
  const getLabel = ({ call }: Ride): string =>
    JSON.stringify([call.line.id, destination ? '' : call.direction.headsign]);
  const runningRides = findAllRides(
    context,
    line,
    destination && new Set(destination.stopIds),
  ).filter(({ call }) => origin?.stopIds.includes(getCallStopId(call)) ?? true);
  const originRides = origin ? runningRides : keepFirstStops(context, runningRides, getLabel);
  const rides = destination ? keepShortestRides(originRides) : originRides;
  return [...groupBy(rides, (ride) => getLabel(ride) + getBoardingName(context, ride)).values()];
}

/** Returns every trip of `rides` as a direct journey. */
export function getDirectJourneys({ schedule }: AnswerContext, rides: readonly Ride[]): Journey[] {
  return rides.flatMap(({ call, alightStopIndex }) =>
    getTripList(schedule, call.direction.id).trips.map((trip) =>
      createDirectJourney(createScheduledDeparture(schedule, call, trip), alightStopIndex),
    ),
  );
}
