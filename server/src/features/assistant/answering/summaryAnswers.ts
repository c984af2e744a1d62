import {
  addDays,
  getEventDate,
  summarizeTrips,
  type Journey,
  type ServiceSummary,
} from '@tukki/transit';

import { createListLinks, formatList, getBoardingCall, type Answer } from './answer';
import type { AnswerContext } from './context';
import { formatDepartureTime, formatRideLabel, getDay, getHeadingOrigin } from './labels';
import { findRideGroups, getDirectJourneys } from './rides';
import { getServiceDateWindow, selectJourneys } from './timeWindows';
import type { Query } from '../parsing/query';

/** Summarises the stretch that the rider asks about as if it were the whole direction. */
function summarizeJourneys(
  journeys: readonly Journey[],
  serviceDate: string,
): ServiceSummary | null {
  return summarizeTrips(
    journeys.map(({ departureMs, arrivalMs }) => ({
      serviceDate,
      startMs: departureMs,
      stopOffsetsMs: [0, arrivalMs - departureMs],
      isLast: false,
    })),
  );
}

function formatSummary(
  context: AnswerContext,
  { intent }: Query,
  summary: ServiceSummary,
  serviceDate: string,
): string {
  const { messages } = context;
  const duration = messages.formatRideDuration(summary.durationMin);
  if (intent === 'duration') return duration;
  const firstTime = formatDepartureTime(context, summary.firstDepartureMs, serviceDate);
  const lastTime = formatDepartureTime(context, summary.lastDepartureMs, serviceDate);
  const service = summary.headwayMin
    ? messages.formatService(firstTime, lastTime, summary.headwayMin)
    : messages.formatSingleDeparture(firstTime);
  return intent === 'frequency' ? service : `${service}, ${duration}`;
}

/** Gives the hours, frequency and duration of each direction; null without a direct trip that day. */
export function answerSummary(context: AnswerContext, query: Query): Answer | null {
  const { messages, nowMs } = context;
  const serviceDate = addDays(getEventDate(nowMs), query.dayOffset ?? 0);
  const window = getServiceDateWindow('earliest', serviceDate);
  const groups = findRideGroups(context, query).map((rides) =>
    selectJourneys(getDirectJourneys(context, rides), window),
  );
  const maxTripCount = Math.max(...groups.map(({ length }) => length));
  const isOccasional = ({ length }: Journey[]): boolean => length < maxTripCount / 2;
  const rows = groups
    .sort((first, second) => Number(isOccasional(first)) - Number(isOccasional(second)))
    .flatMap((journeys) => {
      const [journey] = journeys;
      const summary = summarizeJourneys(journeys, serviceDate);
      if (!journey || !summary) return [];
      const text = messages.formatRow(
        formatRideLabel(context, query, journey),
        formatSummary(context, query, summary, serviceDate),
      );
      return { text, call: getBoardingCall(journey) };
    });
  if (rows.length === 0) return null;

  const heading = messages.formatSummaryHeading(
    getDay(serviceDate, nowMs),
    getHeadingOrigin(query),
  );
  return {
    text: formatList(
      heading,
      rows.map(({ text }) => text),
      messages.moreRows,
    ),
    links: createListLinks(rows.map(({ call }) => call)),
  };
}
