import { getOrCreate } from '../common/arrays';
import { METERS_PER_LATITUDE_DEGREE } from '../geometry/distance';
import { getWalk, getWalkingMinutes } from '../geometry/walking';
import { getStop, type Timetable } from '../schedule/timetable';

const MAX_CHANGE_WALK_METERS = 400;

export interface Footpath {
  toStopId: string;
  distanceMeters: number;
  walkingMinutes: number;
}

/** Returns the other stops that a rider can walk to during a change. */
export type Footpaths = (stopId: string) => readonly Footpath[];

/** The result caches each stop's footpaths, so keep it as long as `timetable`. */
export function createFootpaths(timetable: Timetable): Footpaths {
  const maxLatitudeDelta = MAX_CHANGE_WALK_METERS / METERS_PER_LATITUDE_DEGREE;
  const findFootpaths = (stopId: string): Footpath[] => {
    const origin = getStop(timetable, stopId);
    return timetable.stops
      .filter((stop) => stop !== origin && Math.abs(stop.lat - origin.lat) <= maxLatitudeDelta)
      .map((stop) => getWalk(origin, stop))
      .filter(({ distanceMeters }) => distanceMeters <= MAX_CHANGE_WALK_METERS)
      .map(({ stop, distanceMeters }) => ({
        toStopId: stop.id,
        distanceMeters,
        walkingMinutes: getWalkingMinutes(distanceMeters),
      }));
  };
  const footpathsByStopId = new Map<string, Footpath[]>();
  return (stopId) => getOrCreate(footpathsByStopId, stopId, () => findFootpaths(stopId));
}
