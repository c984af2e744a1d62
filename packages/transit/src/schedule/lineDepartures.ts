import { findNearestStop, type Walk } from '../geometry/walking';
import type { Coordinates, Line, Stop } from '../records';
import {
  compareDepartures,
  getDepartures,
  type Departure,
  type DepartureQuery,
} from './departures';
import {
  canBoard,
  getCallStopId,
  getDirectionCalls,
  getStop,
  type StopCall,
  type Timetable,
} from './timetable';

export interface BoardingStop {
  stop: Stop;
  /** Null without a position. */
  walk: Walk | null;
  /** The elements of the given calls that pick up at `stop`. */
  calls: StopCall[];
}

export interface LineDepartures extends BoardingStop {
  /** In order of time, across the directions that leave from `stop`. */
  departures: Departure[];
}

/**
 * Returns the nearest stop at which one of `calls` picks up, or the first such stop without a
 * position. Returns null when none picks up.
 */
export function findBoardingStop(
  timetable: Timetable,
  calls: readonly StopCall[],
  position: Coordinates | null,
): BoardingStop | null {
  const boardingCalls = calls.filter(canBoard);
  const stops = boardingCalls.map((call) => getStop(timetable, getCallStopId(call)));
  const walk = position && findNearestStop(stops, position);
  const stop = walk?.stop ?? stops[0];
  if (!stop) return null;
  return { stop, walk, calls: boardingCalls.filter((call) => getCallStopId(call) === stop.id) };
}

/**
 * Returns the next departures of `line` from its nearest stop. Directions without a remaining trip
 * are ignored, unless the whole line has none.
 */
export function getLineDepartures(
  timetable: Timetable,
  line: Line,
  query: DepartureQuery & { position: Coordinates | null },
): LineDepartures | null {
  const calls = line.directions.flatMap((direction) => getDirectionCalls(line, direction));
  const servedCalls = calls.filter(
    (call) => getDepartures(timetable, call, { ...query, limit: 1 }).length > 0,
  );
  const boardingStop =
    findBoardingStop(timetable, servedCalls, query.position) ??
    findBoardingStop(timetable, calls, query.position);
  if (!boardingStop) return null;
  const departures = boardingStop.calls
    .flatMap((call) => getDepartures(timetable, call, query))
    .sort(compareDepartures)
    .slice(0, query.limit);
  return { ...boardingStop, departures };
}
