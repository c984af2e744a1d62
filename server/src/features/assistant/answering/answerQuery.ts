import { addDays, getEventDate } from '@tukki/transit';

import type { Answer } from './answer';
import type { AnswerContext } from './context';
import { answerDepartures } from './departureAnswers';
import { answerJourney } from './journeyAnswers';
import { answerDestinationStops, answerLinesAtStop, answerLineStops } from './routeAnswers';
import { answerSummary } from './summaryAnswers';
import { getServiceDateWindow, getTimeWindows, type TimeWindow } from './timeWindows';
import type { Query } from '../parsing/query';

function answerTimes(context: AnswerContext, query: Query): Answer | null {
  const answerWindow = (window: TimeWindow): Answer | null =>
    (query.origin && query.destination ? answerJourney : answerDepartures)(context, query, window);
  const [answer = null] = getTimeWindows(query, context.nowMs).flatMap(
    (window) => answerWindow(window) ?? [],
  );

  // Asked late in the day, "the first shuttle" may well mean tomorrow's.
  if (query.intent !== 'first' || query.dayOffset !== null || (answer && !answer.isInPast))
    return answer;
  const tomorrowAnswer = answerWindow(
    getServiceDateWindow('earliest', addDays(getEventDate(context.nowMs), 1)),
  );
  if (!answer || !tomorrowAnswer) return answer ?? tomorrowAnswer;
  return { ...tomorrowAnswer, text: `${answer.text}\n\n${tomorrowAnswer.text}` };
}

/** Answers a query that lacks no slot; null when the timetable has no such shuttle. */
export function answerQuery(context: AnswerContext, query: Query): Answer | null {
  const { intent, origin, destination, timeLimit } = query;
  switch (intent) {
    case 'next':
    case 'first':
    case 'last':
      return answerTimes(context, query);
    case 'timetable':
    case 'frequency':
    case 'duration':
      if (timeLimit) return answerTimes(context, query);
      // A trip with a change has no timetable of its own, so its next departure stands in.
      return (
        answerSummary(context, query) ??
        (origin && destination ? answerTimes(context, query) : null)
      );
    case 'stopList':
      return answerLineStops(context, query);
    case 'route':
    case 'alight':
      if (origin)
        return destination
          ? answerTimes(context, query)
          : answerLinesAtStop(context, query, origin);
      return destination ? answerDestinationStops(context, query) : answerLineStops(context, query);
  }
}

/** Says that the timetable has no shuttle for `query`. */
export function describeMissingService({ messages }: AnswerContext, query: Query): string {
  const { intent, line, origin, destination, dayOffset, timeLimit } = query;
  const isAboutToday =
    dayOffset === 0 || ['last', 'timetable', 'frequency', 'duration'].includes(intent);
  const defaultPeriod = isAboutToday ? 'today' : 'remaining';
  const dayPeriod = dayOffset === 1 ? 'tomorrow' : defaultPeriod;
  return messages.formatMissingService({
    line: line?.shortName ?? null,
    origin: origin?.name ?? null,
    destination: destination?.name ?? null,
    period: timeLimit ? 'limit' : dayPeriod,
  });
}
