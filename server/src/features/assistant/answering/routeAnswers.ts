import {
  addDays,
  findMinimum,
  getElement,
  getEventDate,
  getTripList,
  groupBy,
  type StopCall,
} from '@tukki/transit';

import { createListLinks, createStopLink, formatList, type Answer } from './answer';
import { getStopName, type AnswerContext } from './context';
import { findRideGroups, getTripCount } from './rides';
import type { Location } from '../names/nameIndex';
import type { Query } from '../parsing/query';

function getLineNames(calls: readonly StopCall[]): string[] {
  return [...new Set(calls.map(({ line }) => line.shortName))];
}

/** True when the direction has a trip on the day of the query, or on any day if it names none. */
function isRunning(
  { schedule, nowMs }: AnswerContext,
  { dayOffset }: Query,
  { direction }: StopCall,
): boolean {
  const date = dayOffset === null ? null : addDays(getEventDate(nowMs), dayOffset);
  return getTripList(schedule, direction.id).trips.some(
    ({ serviceDate }) => serviceDate === (date ?? serviceDate),
  );
}

/** Says which lines reach the destination, and where to get off each. */
export function answerDestinationStops(context: AnswerContext, query: Query): Answer | null {
  const calls = findRideGroups(context, query)
    .flat()
    .filter(({ call }) => isRunning(context, query, call))
    .map(({ call, alightStopIndex }) => ({ ...call, stopIndex: alightStopIndex }));
  if (calls.length === 0) return null;
  const callsByStopName = groupBy(calls, ({ direction, stopIndex }) =>
    getStopName(context, direction, stopIndex),
  );
  const sentences = [...callsByStopName].map(([stopName, stopCalls], index) =>
    context.messages.formatDestinationStop(getLineNames(stopCalls), stopName, index > 0),
  );
  return { text: sentences.join(' '), links: createListLinks(calls) };
}

export function answerLinesAtStop(
  context: AnswerContext,
  query: Query,
  origin: Location,
): Answer | null {
  const calls = origin.stopIds
    .flatMap((stopId) => context.schedule.callsByStopId.get(stopId) ?? [])
    .filter((call) => call.line === (query.line ?? call.line) && isRunning(context, query, call));
  if (calls.length === 0) return null;
  return {
    text: context.messages.formatLinesAtStop(getLineNames(calls), origin.name),
    links: [createStopLink(getElement(calls, 0))],
  };
}

/** Lists the stops of the most frequent pattern to each headsign. */
export function answerLineStops(context: AnswerContext, query: Query): Answer | null {
  const { messages } = context;
  const calls = findRideGroups(context, query).flatMap(
    (rides) => findMinimum(rides, ({ call }) => -getTripCount(context, call))?.call ?? [],
  );
  if (calls.length === 0) return null;
  const rows = calls.map(({ line, direction }) =>
    messages.formatRow(
      messages.formatRide({ line: line.shortName, destination: direction.headsign, origin: null }),
      direction.stopIds
        .map((_, stopIndex) => getStopName(context, direction, stopIndex))
        .join(', '),
    ),
  );
  return {
    text: formatList(messages.stopsHeading, rows, messages.moreRows),
    links: createListLinks(calls),
  };
}
