import { findItineraries, type Itinerary, type ItineraryQuery } from './itineraries';
import { createDirectJourney, findBestChangeJourney, type Journey } from './journey';
import { getDayStartMs, MS_PER_DAY, MS_PER_HOUR } from '../common/time';
import type { LiveState } from '../live/liveState';
import { getDepartures, isInServiceDay, type Departure } from '../schedule/departures';
import type { Schedule } from '../schedule/timetable';

/** Departures are read in windows of this length, until the best journeys are known. */
const SEARCH_WINDOW_MS = MS_PER_HOUR;
/** A service day's last trips leave up to this long after the start of its date. */
const MAX_SERVICE_DAY_MS = MS_PER_DAY + 12 * MS_PER_HOUR;
/** An early arrival time is also reached by leaving up to this long before, the day before. */
const ARRIVE_BY_LOOKBACK_MS = 3 * MS_PER_HOUR;

export interface JourneyQuery extends ItineraryQuery {
  mode: 'leave_at' | 'arrive_by';
  timeMs: number;
  /** No journey leaves before it. */
  nowMs: number;
  live?: LiveState;
  limit: number;
}

interface Boarding {
  itinerary: Itinerary;
  departure: Departure;
}

function getBoardings(
  schedule: Schedule,
  itineraries: readonly Itinerary[],
  { nowMs, live }: JourneyQuery,
  { fromMs, toMs }: { fromMs: number; toMs: number },
): Boarding[] {
  const boardings: Boarding[] = [];
  for (const itinerary of itineraries) {
    for (const departure of getDepartures(schedule, itinerary.call, {
      nowMs,
      live,
      fromMs,
      toMs,
    })) {
      boardings.push({ itinerary, departure });
    }
  }
  return boardings.sort((first, second) => second.departure.timeMs - first.departure.timeMs);
}

/** A direct trip is always offered; a change only when nothing leaves as late and arrives as soon. */
function isMadeRedundantBy(journey: Journey, other: Journey): boolean {
  return (
    journey.legs.length > 1 &&
    other.departureMs >= journey.departureMs &&
    other.arrivalMs <= journey.arrivalMs
  );
}

/** Returns `journeys` with those of `boardings` that arrive by `maxArrivalMs`, none redundant. */
function addJourneys(
  schedule: Schedule,
  journeys: readonly Journey[],
  boardings: readonly Boarding[],
  { nowMs, live, maxArrivalMs }: JourneyQuery & { maxArrivalMs: number },
): Journey[] {
  let result = [...journeys];
  const addJourney = (journey: Journey | null): void => {
    if (!journey || journey.arrivalMs > maxArrivalMs) return;
    result = result.filter((other) => !isMadeRedundantBy(other, journey));
    result.push(journey);
  };

  // Boardings come latest first, so each bounds the search for the changes of the earlier ones.
  for (const { itinerary, departure } of boardings) {
    if (itinerary.directAlightStopIndex !== null) {
      addJourney(createDirectJourney(departure, itinerary.directAlightStopIndex));
    }
    let boundMs = maxArrivalMs;
    for (const { departureMs, arrivalMs } of result) {
      if (departureMs >= departure.timeMs) boundMs = Math.min(boundMs, arrivalMs - 1);
    }
    const changeQuery = { nowMs, live, maxArrivalMs: boundMs };
    addJourney(findBestChangeJourney(schedule, departure, itinerary.changes, changeQuery));
  }
  return result;
}

function findEarliestJourneys(
  schedule: Schedule,
  itineraries: readonly Itinerary[],
  query: JourneyQuery,
): Journey[] {
  const startMs = Math.max(query.timeMs, query.nowMs);
  const endMs = getDayStartMs(startMs) + MAX_SERVICE_DAY_MS;
  let journeys: Journey[] = [];
  let lastArrivalMs = Infinity;
  let fromMs = startMs;
  while (fromMs <= Math.min(endMs, lastArrivalMs)) {
    const toMs = Math.min(fromMs + SEARCH_WINDOW_MS - 1, lastArrivalMs);
    const boardings = getBoardings(schedule, itineraries, query, { fromMs, toMs }).filter(
      ({ departure }) => isInServiceDay(departure, startMs),
    );
    journeys = addJourneys(schedule, journeys, boardings, { ...query, maxArrivalMs: Infinity });
    journeys.sort(
      (first, second) =>
        first.arrivalMs - second.arrivalMs || second.departureMs - first.departureMs,
    );
    lastArrivalMs = journeys[query.limit - 1]?.arrivalMs ?? Infinity;
    fromMs = toMs + 1;
  }
  return journeys
    .slice(0, query.limit)
    .sort((first, second) => first.departureMs - second.departureMs);
}

function findLatestJourneys(
  schedule: Schedule,
  itineraries: readonly Itinerary[],
  query: JourneyQuery,
): Journey[] {
  const { timeMs, nowMs, limit } = query;
  const startMs = Math.max(nowMs, Math.min(getDayStartMs(timeMs), timeMs - ARRIVE_BY_LOOKBACK_MS));
  let journeys: Journey[] = [];
  for (let toMs = timeMs; toMs >= startMs && journeys.length < limit; toMs -= SEARCH_WINDOW_MS) {
    const fromMs = Math.max(startMs, toMs - SEARCH_WINDOW_MS + 1);
    const boardings = getBoardings(schedule, itineraries, query, { fromMs, toMs });
    journeys = addJourneys(schedule, journeys, boardings, { ...query, maxArrivalMs: timeMs });
  }
  return journeys
    .sort(
      (first, second) =>
        second.departureMs - first.departureMs || first.arrivalMs - second.arrivalMs,
    )
    .slice(0, limit);
}

/**
 * Returns up to `limit` journeys with at most one change. For `leave_at` they are the first to
 * arrive among those of the service day of `timeMs`, in order of departure. For `arrive_by` they are
 * the last to leave, latest first.
 */
export function findJourneys(schedule: Schedule, query: JourneyQuery): Journey[] {
  const itineraries = findItineraries(schedule, query);
  if (itineraries.length === 0) return [];
  return query.mode === 'leave_at'
    ? findEarliestJourneys(schedule, itineraries, query)
    : findLatestJourneys(schedule, itineraries, query);
}
