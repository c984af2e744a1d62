import {
  compareDepartures,
  findMinimum,
  getDepartures,
  getElement,
  groupBy,
  type Departure,
  type DepartureQuery,
  type StopCall,
  type Timetable,
} from '@tukki/transit';

export interface DepartureGroup extends StopCall {
  key: string;
  /** The shortest of the group's headsigns, since a longer one qualifies a single stop pattern. */
  headsign: string;
  departures: Departure[];
}

function getOnwardRouteKey({ line, direction, stopIndex }: StopCall): string {
  return JSON.stringify([line.id, direction.stopIds.slice(stopIndex)]);
}

/**
 * Stop patterns of a line are one destination to a rider when they continue through the same stops,
 * or share a headsign and a last stop.
 */
function groupByDestination(calls: readonly StopCall[]): Map<string, StopCall[]> {
  const callsByOnwardRoute = groupBy(calls, getOnwardRouteKey);
  return groupBy(calls, (call) => {
    const { line, direction } = callsByOnwardRoute.get(getOnwardRouteKey(call))?.[0] ?? call;
    return JSON.stringify([line.id, direction.headsign, direction.stopIds.at(-1)]);
  });
}

/**
 * Merges the departures of `calls` by destination, keeping the order of `calls`. A group's call is
 * that of its next departure.
 */
export function getDepartureGroups(
  timetable: Timetable,
  calls: readonly StopCall[],
  query: DepartureQuery,
): DepartureGroup[] {
  return [...groupByDestination(calls)].map(([key, groupCalls]) => {
    const departures = groupCalls
      .flatMap((call) => getDepartures(timetable, call, query))
      .sort(compareDepartures)
      .slice(0, query.limit);
    const { line, direction, stopIndex } = departures[0] ?? getElement(groupCalls, 0);
    const headsigns = groupCalls.map((call) => call.direction.headsign);
    const headsign = findMinimum(headsigns, ({ length }) => length) ?? direction.headsign;
    return { key, headsign, line, direction, stopIndex, departures };
  });
}
