import { canAlight, getCallStopId, getDirectionCalls } from '@tukki/transit';

import type { AnswerContext } from './context';
import type { Candidates, Slot } from './resolveQuery';
import { findAllRides, getServedDirections } from './rides';
import type { Location } from '../names/nameIndex';
import type { Query } from '../parsing/query';

function getCallCount({ schedule }: AnswerContext, { stopIds }: Location): number {
  return stopIds.reduce(
    (count, stopId) => count + (schedule.callsByStopId.get(stopId)?.length ?? 0),
    0,
  );
}

/** Returns the locations of `kind` that hold one of `stopIds`, the busiest first. */
function findLocations(
  context: AnswerContext,
  kind: Location['kind'],
  stopIds: string[],
): Location[] {
  const stopIdSet = new Set(stopIds);
  return context.index.locations
    .filter(
      (location) => location.kind === kind && location.stopIds.some((id) => stopIdSet.has(id)),
    )
    .sort((first, second) => getCallCount(context, second) - getCallCount(context, first));
}

/** Returns the stops with a direct shuttle for the query, then those that need one change. */
function suggestOrigins(context: AnswerContext, { line, destination }: Query): Location[] {
  const findBoardingStopIds = (toStopIds: string[] | undefined): string[] =>
    findAllRides(context, line, toStopIds ? new Set(toStopIds) : null).map(({ call }) =>
      getCallStopId(call),
    );
  const directStopIds = findBoardingStopIds(destination?.stopIds);
  const changeStopIds =
    destination && !line ? findBoardingStopIds([...directStopIds, ...destination.stopIds]) : [];
  return [
    ...new Set([
      ...findLocations(context, 'stop', directStopIds),
      ...findLocations(context, 'stop', changeStopIds),
    ]),
  ];
}

/** Returns the venues, then the other stops, that a direct shuttle for the query reaches. */
function suggestDestinations(context: AnswerContext, { line, origin }: Query): Location[] {
  const isOrigin = (stopId: string): boolean => origin?.stopIds.includes(stopId) ?? false;
  const stopIds = (line ? [line] : context.schedule.lines).flatMap((rideLine) =>
    getServedDirections(context, rideLine).flatMap((direction) => {
      const boardingIndex = origin ? direction.stopIds.findIndex(isOrigin) : 0;
      if (boardingIndex === -1) return [];
      const calls = getDirectionCalls(rideLine, direction).slice(boardingIndex + 1);
      return calls.filter(canAlight).map(getCallStopId);
    }),
  );
  const venues = findLocations(context, 'venue', stopIds).filter(
    (venue) => !venue.stopIds.some(isOrigin),
  );
  const venueStopIds = new Set(venues.flatMap((venue) => venue.stopIds));
  return [
    ...venues,
    ...findLocations(
      context,
      'stop',
      stopIds.filter((id) => !venueStopIds.has(id) && !isOrigin(id)),
    ),
  ];
}

/** Returns the values of a slot that `query` lacks for which there is a route with trips. */
export function suggestOptions(context: AnswerContext, query: Query, slot: Slot): Candidates[Slot] {
  if (slot === 'line')
    return context.schedule.lines.filter((line) => getServedDirections(context, line).length > 0);
  return slot === 'origin' ? suggestOrigins(context, query) : suggestDestinations(context, query);
}
