import {
  createTimetable,
  findJourneys,
  getDayStartMs,
  MS_PER_DAY,
  MS_PER_HOUR,
  type Journey,
  type Schedule,
} from '@tukki/transit';

import { selectJourneys, type TimeWindow } from './timeWindows';
import type { Query } from '../parsing/query';

const SEARCH_LIMIT = 8;
/** `findJourneys` bounds arrivals, so a bound on departures is searched with these margins. */
const ARRIVAL_MARGINS_HOURS = [0, 1, 2, 3, 12];

function restrictSchedule(
  schedule: Schedule,
  { line }: Query,
  { serviceDate }: TimeWindow,
): Schedule {
  if (!line && !serviceDate) return schedule;
  return createTimetable({
    ...schedule,
    lines: line ? [line] : schedule.lines,
    serviceDays: schedule.serviceDays.filter(({ date }) => date === (serviceDate ?? date)),
  });
}

function getSearchTimesMs(window: TimeWindow): number[] {
  const { order, minDepartureMs, maxDepartureMs, maxArrivalMs } = window;
  const nextDayMs = getDayStartMs(minDepartureMs) + MS_PER_DAY;
  if (order === 'earliest') return [minDepartureMs, nextDayMs];
  if (maxArrivalMs < Infinity) return [maxArrivalMs];
  const boundMs = maxDepartureMs < Infinity ? maxDepartureMs : nextDayMs - 1;
  return ARRIVAL_MARGINS_HOURS.map((hours) => boundMs + hours * MS_PER_HOUR);
}

/** Returns the journeys with one change, at a shared stop, that no direct trip beats. */
export function findChangeJourneys(
  schedule: Schedule,
  query: Query,
  window: TimeWindow,
): Journey[] {
  const searchSchedule = restrictSchedule(schedule, query, window);
  const journeys = getSearchTimesMs(window).flatMap((timeMs) =>
    findJourneys(searchSchedule, {
      fromStopIds: query.origin?.stopIds ?? [],
      toStopIds: query.destination?.stopIds ?? [],
      mode: window.order === 'earliest' ? 'leave_at' : 'arrive_by',
      timeMs,
      nowMs: window.minDepartureMs,
      limit: SEARCH_LIMIT,
    }),
  );
  const journeysByDeparture = new Map(
    journeys
      .filter(({ legs }) => legs.length > 1)
      .sort((first, second) => second.arrivalMs - first.arrivalMs)
      .map((journey) => [journey.departureMs, journey]),
  );
  return selectJourneys([...journeysByDeparture.values()], window);
}
