import {
  findMinimum,
  formatClockTime,
  MS_PER_MINUTE,
  type Journey,
  type JourneyLeg,
} from '@tukki/transit';

import { createLineLink, type Answer } from './answer';
import { findChangeJourneys } from './changeJourneys';
import { getStopName, type AnswerContext } from './context';
import { formatDepartureTime, getAlightName, getDay, getUsefulHeadsign } from './labels';
import { findRideGroups, getDirectJourneys } from './rides';
import { selectJourneys, type TimeWindow } from './timeWindows';
import type { Query } from '../parsing/query';
import type { LegDescription } from '../wording/messages';

function describeLeg(
  context: AnswerContext,
  leg: JourneyLeg,
  departureTime: string,
): LegDescription {
  const { departure } = leg;
  const destination = getAlightName(context, leg);
  return {
    line: departure.line.shortName,
    headsign: getUsefulHeadsign(leg, destination),
    origin: getStopName(context, departure.direction, departure.stopIndex),
    departureTime,
    destination,
    arrivalTime: formatClockTime(leg.arrivalMs),
  };
}

function formatJourney(
  context: AnswerContext,
  window: TimeWindow,
  journey: Journey,
  isAlternative: boolean,
): string {
  const { messages, nowMs } = context;
  const [firstLeg, secondLeg] = journey.legs;
  const departureTime = formatDepartureTime(context, journey.departureMs, window.serviceDate);
  const first = describeLeg(context, firstLeg, departureTime);
  if (journey.departureMs < nowMs) return messages.formatPastLeg(first);
  const boarding = messages.formatBoarding(first, isAlternative);
  if (!secondLeg) return `${boarding} ${messages.formatAlighting(first)}`;
  const second = describeLeg(context, secondLeg, formatClockTime(secondLeg.departure.timeMs));
  return [boarding, messages.formatChange(first, second), messages.formatAlighting(second)].join(
    '\n',
  );
}

/**
 * The next journey is the first to arrive, a direct one winning a tie. The first and last ones go
 * by their departure.
 */
function findBestJourney(
  journeys: Journey[],
  { intent }: Query,
  window: TimeWindow,
): Journey | undefined {
  return window.order === 'earliest' && intent !== 'first'
    ? findMinimum(journeys, ({ arrivalMs, legs }) => arrivalMs + legs.length)
    : journeys[0];
}

/** Describes the best journey between two locations, and the direct one if that is another. */
export function answerJourney(
  context: AnswerContext,
  query: Query,
  window: TimeWindow,
): Answer | null {
  const { messages, nowMs } = context;
  const directJourneys = selectJourneys(
    getDirectJourneys(context, findRideGroups(context, query).flat()),
    window,
  );
  const journeys = selectJourneys(
    [...directJourneys, ...findChangeJourneys(context.schedule, query, window)],
    window,
  );
  const best = findBestJourney(journeys, query, window);
  if (!best) return null;

  const sentences = [formatJourney(context, window, best, false)];
  if (window.serviceDate !== null) {
    sentences.unshift(
      messages.formatJourneyHeading(window.order, getDay(window.serviceDate, nowMs)),
    );
  }
  if (query.intent === 'duration') {
    sentences.push(
      messages.formatJourneyDuration(
        Math.round((best.arrivalMs - best.departureMs) / MS_PER_MINUTE),
      ),
    );
  }
  const followingJourneys = journeys
    .slice(journeys.indexOf(best) + 1)
    .slice(0, query.departureCount - 1);
  const paragraphs = [...new Set([...directJourneys.slice(0, 1), ...followingJourneys])]
    .filter((journey) => journey !== best && journey.departureMs >= nowMs)
    .map((journey) => formatJourney(context, window, journey, true));
  return {
    text: [sentences.join(' '), ...paragraphs].join('\n\n'),
    links: best.legs.map(({ departure }) => createLineLink(departure)),
    isInPast: best.departureMs < nowMs,
  };
}
