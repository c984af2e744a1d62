import {
  createJourneyReference,
  type Departure,
  formatClockTime,
  getCallStopId,
  getClockMinutesBetween,
  getDayOffset,
  getStop,
  type Journey,
  type JourneyReference,
  type Line,
  type Timetable,
} from '@tukki/transit';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { capitalize, joinDetails, joinSpoken } from '@/locales/text';

import { useLeaveAdvice } from './useLeaveAdvice';

/** A journey as the rider reads it. It changes only when the displayed text does. */
export interface JourneyLabel {
  reference: JourneyReference;
  lines: Line[];
  departureTime: string;
  arrivalTime: string;
  duration: string;
  /** The day unless it is today, and the stop when the search starts from a venue. */
  context: string;
  /** The change and when to leave, one a line. */
  summary: string;
  /** "Late", "Last shuttle". */
  warnings: string[];
  source: Departure['source'];
  spokenText: string;
}

export function useJourneyLabel(
  timetable: Timetable,
  { nowMs, isFromVenue }: { nowMs: number; isFromVenue: boolean },
): (journey: Journey) => JourneyLabel {
  const { t } = useTranslation();
  const { formatAtTime, formatDay, formatDuration, getName } = useFormatter();
  const getLeaveAdvice = useLeaveAdvice(timetable, nowMs);

  return (journey) => {
    const { legs, departureMs, arrivalMs } = journey;
    const { departure } = legs[0];
    const lines = legs.map((leg) => leg.departure.line);
    const duration = formatDuration(getClockMinutesBetween(departureMs, arrivalMs));
    const change = legs.length > 1 ? t('departure.oneChange') : null;
    const advice = getLeaveAdvice(departure);
    const origin =
      isFromVenue &&
      t('departure.fromStop', { name: getName(getStop(timetable, getCallStopId(departure))) });
    const day = getDayOffset(departureMs, nowMs) !== 0 && formatDay(departureMs, nowMs);
    const warnings = [
      departure.isLate && t('transit.late'),
      legs.some((leg) => leg.departure.isLast) && t('transit.last'),
    ].filter((warning) => warning !== false);

    return {
      reference: createJourneyReference(journey),
      lines,
      departureTime: formatClockTime(departureMs),
      arrivalTime: formatClockTime(arrivalMs),
      duration,
      context: capitalize(joinDetails(day, origin)),
      summary: [change, advice].filter(Boolean).join('\n') || t('departure.direct'),
      warnings,
      source: departure.source,
      spokenText: joinSpoken(
        ...lines.map(({ shortName }) => t('transit.line', { name: shortName })),
        t('departure.spokenTimes', {
          departure: formatAtTime(departureMs, nowMs),
          arrival: formatAtTime(arrivalMs, nowMs),
        }),
        origin,
        duration,
        change ?? t('departure.direct'),
        t(`transit.${departure.source}`),
        advice,
        ...warnings,
      ),
    };
  };
}
