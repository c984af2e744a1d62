import {
  compareDepartures,
  type Coordinates,
  type Departure,
  findNearestStop,
  getBoardingCalls,
  getLeaveInMinutes,
  getStop,
  type Line,
  type Stop,
  type Timetable,
  type Walk,
} from '@tukki/transit';
import { useMemo } from 'react';

import { getDepartureGroups } from '@/hooks/departureGroups';
import { getRemainingWalkMinutes } from '@/hooks/remainingWalk';
import { useLiveState } from '@/hooks/useLiveState';

import { createMapBus, type MapBus } from './mapBuses';

const FEATURED_DEPARTURE_COUNT = 2;

/** The part of the network that the line filter leaves. */
export interface MapNetwork {
  timetable: Timetable;
  lines: Line[];
  stops: Stop[];
  buses: MapBus[];
  /** To the nearest of `stops`; null without a position. */
  walk: Walk | null;
  /** The next departure to each destination from the nearest stop, soonest first. */
  departures: Departure[];
  /** The first few of `departures`, preferring those that the rider can reach on foot. */
  featuredDepartures: Departure[];
  nowMs: number;
}

function getLineStops(timetable: Timetable, line: Line): Stop[] {
  const stopIds = new Set(line.directions.flatMap((direction) => direction.stopIds));
  return [...stopIds].map((stopId) => getStop(timetable, stopId));
}

function getFeaturedDepartures(
  departures: Departure[],
  walk: Walk | null,
  nowMs: number,
): Departure[] {
  const walkingMinutes = getRemainingWalkMinutes(walk);
  const isReachable = ({ timeMs }: Departure): boolean =>
    walkingMinutes === null || getLeaveInMinutes(timeMs, walkingMinutes, nowMs) >= 0;
  const reachableFirst = [...departures].sort(
    (first, second) => Number(isReachable(second)) - Number(isReachable(first)),
  );
  return reachableFirst.slice(0, FEATURED_DEPARTURE_COUNT).sort(compareDepartures);
}

export function useMapNetwork(
  timetable: Timetable,
  line: Line | null,
  position: Coordinates | null,
): MapNetwork {
  const { vehicles, live, nowMs } = useLiveState();
  const stops = useMemo(
    () => (line ? getLineStops(timetable, line) : timetable.stops),
    [timetable, line],
  );
  const walk = useMemo(() => position && findNearestStop(stops, position), [stops, position]);

  const isShown = (item: { line: Line }): boolean => !line || item.line === line;
  const calls = walk ? getBoardingCalls(timetable, walk.stop.id).filter(isShown) : [];
  const departures = getDepartureGroups(timetable, calls, { nowMs, live, limit: 1 })
    .flatMap((group) => group.departures)
    .sort(compareDepartures);
  return {
    timetable,
    lines: line ? [line] : timetable.lines,
    stops,
    buses: vehicles
      .flatMap((vehicle) => createMapBus(timetable, vehicle, nowMs) ?? [])
      .filter(isShown),
    walk,
    departures,
    featuredDepartures: getFeaturedDepartures(departures, walk, nowMs),
    nowMs,
  };
}
