import type { Journey } from './journey';
import { findJourneys, type JourneyQuery } from './search';
import { getDayStartMs, MS_PER_DAY } from '../common/time';
import type { Schedule } from '../schedule/timetable';

/** The feed holds service days up to this many days ahead. */
const MAX_DAY_COUNT = 7;

/**
 * Returns the journey to offer when `query` has no match: the first of a following day, or for
 * `arrive_by` the first that arrives late.
 */
export function findAlternativeJourney(schedule: Schedule, query: JourneyQuery): Journey | null {
  const dayStartMs = getDayStartMs(Math.max(query.timeMs, query.nowMs));
  const firstDayOffset = query.mode === 'arrive_by' ? 0 : 1;
  for (let dayOffset = firstDayOffset; dayOffset <= MAX_DAY_COUNT; dayOffset++) {
    const timeMs = dayStartMs + dayOffset * MS_PER_DAY;
    const [journey] = findJourneys(schedule, { ...query, mode: 'leave_at', timeMs, limit: 1 });
    if (journey) return journey;
  }
  return null;
}
