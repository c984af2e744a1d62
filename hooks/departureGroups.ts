import {
  compareDepartures,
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
  departures: Departure[];
}

/** Stop patterns that share a line, a headsign and a last stop are one destination to a rider. */
function getDestinationKey({ line, direction }: StopCall): string {
  return JSON.stringify([line.id, direction.headsign, direction.stopIds.at(-1)]);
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
  return [...groupBy(calls, getDestinationKey)].map(([key, groupCalls]) => {
    const departures = groupCalls
      .flatMap((call) => getDepartures(timetable, call, query))
      .sort(compareDepartures)
      .slice(0, query.limit);
    const { line, direction, stopIndex } = departures[0] ?? getElement(groupCalls, 0);
    return { key, line, direction, stopIndex, departures };
  });
}
