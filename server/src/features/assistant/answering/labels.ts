import {
  formatClockTime,
  getDateStartMs,
  getDayOffset,
  getEventDate,
  normalizeSearchText,
  type Journey,
  type JourneyLeg,
} from '@tukki/transit';

import { getStopName, type AnswerContext } from './context';
import type { Query } from '../parsing/query';
import type { Day } from '../wording/messages';

export function getDay(serviceDate: string, nowMs: number): Day {
  const dayOffset = getDayOffset(getDateStartMs(serviceDate), nowMs);
  if (dayOffset < 0) return 'tonight';
  return dayOffset === 0 ? 'today' : 'tomorrow';
}

/**
 * Returns "10:08" with whatever keeps it from being misread: "tomorrow", or, under a heading that
 * names `headingDate`, "after midnight".
 */
export function formatDepartureTime(
  { messages, nowMs }: AnswerContext,
  timeMs: number,
  headingDate: string | null,
): string {
  const time = formatClockTime(timeMs);
  const dayOffset = getDayOffset(timeMs, nowMs);
  if (headingDate === null)
    return dayOffset === 0 ? time : messages.formatLaterDayTime(time, dayOffset);
  return dayOffset > 0 && getEventDate(timeMs) > headingDate
    ? messages.formatAfterMidnight(time)
    : time;
}

export function getAlightName(
  context: AnswerContext,
  { departure, alightStopIndex }: JourneyLeg,
): string {
  return getStopName(context, departure.direction, alightStopIndex);
}

/** Returns the headsign, unless the rider stays on to the last stop or it repeats `stopName`. */
export function getUsefulHeadsign(
  { departure, alightStopIndex }: JourneyLeg,
  stopName: string,
): string | null {
  const { headsign, stopIds } = departure.direction;
  const isRedundant =
    alightStopIndex === stopIds.length - 1 ||
    normalizeSearchText(stopName).includes(normalizeSearchText(headsign));
  return isRedundant ? null : headsign;
}

/** Returns the stop that a list's heading names; null when each row names its own. */
export function getHeadingOrigin({ origin }: Query): string | null {
  return origin?.kind === 'stop' ? origin.name : null;
}

/** Returns "L2 from Village North to Dakar Arena", without the stop when the heading names it. */
export function formatRideLabel(context: AnswerContext, query: Query, { legs }: Journey): string {
  const { line, direction, stopIndex } = legs[0].departure;
  return context.messages.formatRide({
    line: line.shortName,
    destination: query.destination ? getAlightName(context, legs[0]) : direction.headsign,
    origin: getHeadingOrigin(query) === null ? getStopName(context, direction, stopIndex) : null,
  });
}
