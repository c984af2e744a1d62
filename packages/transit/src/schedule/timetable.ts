import { getOrCreate, groupBy, indexById } from '../common/arrays';
import { createRouteGeometry, type RouteGeometry } from '../geometry/route';
import type {
  Direction,
  Line,
  ScheduleStop,
  ServiceDay,
  Stop,
  TimetableData,
  Venue,
} from '../records';
import { expandTrips, type TripList } from './trips';

/** One occurrence of a stop in a direction. */
export interface StopCall {
  line: Line;
  direction: Direction;
  stopIndex: number;
}

/** An immutable index over `TimetableData`. Trips and routes are computed on first use. */
export interface Timetable<TStop extends ScheduleStop = Stop> extends TimetableData<TStop> {
  linesById: Map<string, Line>;
  directionsById: Map<string, Direction>;
  stopsById: Map<string, TStop>;
  venuesById: Map<string, Venue>;
  callsByStopId: Map<string, StopCall[]>;
  serviceDaysByDirectionId: Map<string, ServiceDay[]>;
  tripListCache: Map<string, TripList>;
  routeCache: Map<string, RouteGeometry>;
}

/** A timetable whose stops need no coordinates. */
export type Schedule = Timetable<ScheduleStop>;

export function getDirectionCalls(line: Line, direction: Direction): StopCall[] {
  return direction.stopIds.map((_, stopIndex) => ({ line, direction, stopIndex }));
}

export function createTimetable<TStop extends ScheduleStop = Stop>({
  lines,
  stops,
  venues,
  serviceDays,
}: TimetableData<TStop>): Timetable<TStop> {
  const calls = lines.flatMap((line) =>
    line.directions.flatMap((direction) => getDirectionCalls(line, direction)),
  );
  return {
    lines,
    stops,
    venues,
    serviceDays,
    linesById: indexById(lines),
    directionsById: indexById(lines.flatMap((line) => line.directions)),
    stopsById: indexById(stops),
    venuesById: indexById(venues),
    callsByStopId: groupBy(calls, getCallStopId),
    serviceDaysByDirectionId: groupBy(serviceDays, ({ directionId }) => directionId),
    tripListCache: new Map(),
    routeCache: new Map(),
  };
}

export function getCallStopId({ direction, stopIndex }: StopCall): string {
  const stopId = direction.stopIds[stopIndex];
  if (stopId === undefined) {
    throw new RangeError(`stopIndex ${stopIndex} is outside direction "${direction.id}"`);
  }
  return stopId;
}

/** Returns a stop that the timetable itself refers to; throws on an unknown `stopId`. */
export function getStop<TStop extends ScheduleStop>(
  timetable: Timetable<TStop>,
  stopId: string,
): TStop {
  const stop = timetable.stopsById.get(stopId);
  if (!stop) throw new RangeError(`stopId "${stopId}" is not in the timetable`);
  return stop;
}

/** Returns null when the direction or the index is not in the timetable. */
export function findStopCall(
  schedule: Schedule,
  directionId: string,
  stopIndex: number,
): StopCall | null {
  const direction = schedule.directionsById.get(directionId);
  const line = direction && schedule.linesById.get(direction.lineId);
  return line && direction.stopIds[stopIndex] !== undefined ? { line, direction, stopIndex } : null;
}

export function canBoard({ direction, stopIndex }: StopCall): boolean {
  return (
    stopIndex < direction.stopIds.length - 1 && !direction.noPickupStopIndexes?.includes(stopIndex)
  );
}

export function canAlight({ direction, stopIndex }: StopCall): boolean {
  return stopIndex > 0 && !direction.noDropOffStopIndexes?.includes(stopIndex);
}

export function getBoardingCalls(schedule: Schedule, stopId: string): StopCall[] {
  return schedule.callsByStopId.get(stopId)?.filter(canBoard) ?? [];
}

export function getTripList(schedule: Schedule, directionId: string): TripList {
  return getOrCreate(schedule.tripListCache, directionId, () =>
    expandTrips(schedule.serviceDaysByDirectionId.get(directionId) ?? []),
  );
}

export function getRouteGeometry(timetable: Timetable, direction: Direction): RouteGeometry {
  return getOrCreate(timetable.routeCache, direction.id, () =>
    createRouteGeometry(
      direction.stopIds.map((stopId) => getStop(timetable, stopId)),
      direction.shape,
    ),
  );
}
