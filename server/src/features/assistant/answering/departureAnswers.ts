import { formatClockTime, getElement, type Journey } from '@tukki/transit';

import { createListLinks, formatList, getBoardingCall, type Answer } from './answer';
import type { AnswerContext } from './context';
import { formatDepartureTime, formatRideLabel, getDay, getHeadingOrigin } from './labels';
import { findRideGroups, getDirectJourneys } from './rides';
import { selectJourneys, type TimeWindow } from './timeWindows';
import type { Query } from '../parsing/query';

function formatRow(
  context: AnswerContext,
  query: Query,
  window: TimeWindow,
  journeys: Journey[],
): string {
  const { messages, nowMs } = context;
  const times = journeys.map(({ departureMs, arrivalMs }) => {
    const time = formatDepartureTime(context, departureMs, window.serviceDate);
    if (departureMs < nowMs) return messages.formatAlreadyLeft(time);
    return query.destination ? messages.formatWithArrival(time, formatClockTime(arrivalMs)) : time;
  });
  return messages.formatRow(
    formatRideLabel(context, query, getElement(journeys, 0)),
    times.join(', '),
  );
}

/** Lists the departures of each direction at a stop or of a line; null when `window` has none. */
export function answerDepartures(
  context: AnswerContext,
  query: Query,
  window: TimeWindow,
): Answer | null {
  const groups = findRideGroups(context, query).map((rides) =>
    selectJourneys(getDirectJourneys(context, rides), window).slice(0, query.departureCount),
  );
  const groupsByFirstJourney = new Map(groups.map((journeys) => [journeys[0], journeys]));
  const firstJourneys = selectJourneys(
    groups.flatMap((journeys) => journeys.slice(0, 1)),
    window,
  );
  if (firstJourneys.length === 0) return null;

  const { messages, nowMs } = context;
  const heading = messages.formatDeparturesHeading({
    order: window.order,
    day: window.serviceDate === null ? null : getDay(window.serviceDate, nowMs),
    origin: getHeadingOrigin(query),
  });
  const rows = firstJourneys.map((journey) =>
    formatRow(context, query, window, groupsByFirstJourney.get(journey) ?? []),
  );
  return {
    text: formatList(heading, rows, messages.moreRows),
    links: createListLinks(firstJourneys.map(getBoardingCall)),
    isInPast: firstJourneys.every(({ departureMs }) => departureMs < nowMs),
  };
}
