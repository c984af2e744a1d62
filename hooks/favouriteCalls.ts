import {
  findBoardingStop,
  getDirectionCalls,
  getDistanceMeters,
  getLineDepartures,
  type Coordinates,
  type DepartureQuery,
  type Line,
  type StopCall,
  type Timetable,
} from '@tukki/transit';

import { MAX_PLATFORM_DISTANCE_METERS } from '@/constants/stops';

/** Returns the calls at the line's nearest stop, and those of its other directions next to it. */
export function getFavouriteCalls(
  timetable: Timetable,
  line: Line,
  query: DepartureQuery & { position: Coordinates | null },
): StopCall[] {
  const nearest = getLineDepartures(timetable, line, query);
  if (!nearest) return [];
  return line.directions.flatMap((direction) => {
    const boarding = findBoardingStop(timetable, getDirectionCalls(line, direction), nearest.stop);
    const isAdjacent =
      boarding && getDistanceMeters(boarding.stop, nearest.stop) <= MAX_PLATFORM_DISTANCE_METERS;
    return isAdjacent ? boarding.calls : [];
  });
}
