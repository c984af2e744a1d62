import {
  formatClockTime,
  getCountdown,
  MS_PER_MINUTE,
  type Departure,
  type StopCall,
} from '@tukki/transit';
import type { TFunction } from 'i18next';

import type { DepartureLabel } from '@/models/departureLabel';

import { createDateFormatter } from './dateFormatter';
import { capitalize, joinSpoken } from './text';

type SpokenDirection = Pick<StopCall, 'line'> & { direction: { headsign: string } };

export interface DepartureFormatter {
  /** "To Dakar Arena". */
  formatHeadsign: (direction: { headsign: string }) => string;
  /** "Line L2 to Dakar Arena". */
  formatSpokenDirection: (call: SpokenDirection) => string;
  getDepartureLabel: (departure: Departure, nowMs: number) => DepartureLabel;
}

type CountdownText = Pick<DepartureLabel, 'value' | 'unit' | 'day'> & { spokenCountdown: string };

export function createDepartureFormatter(t: TFunction): DepartureFormatter {
  const { formatDay, formatAtTime } = createDateFormatter(t);

  function getCountdownText(timeMs: number, nowMs: number): CountdownText {
    const countdown = getCountdown(timeMs, nowMs);
    switch (countdown.kind) {
      case 'now':
        return {
          value: t('transit.now'),
          unit: null,
          day: null,
          spokenCountdown: t('transit.now'),
        };
      case 'minutes': {
        const { minutes } = countdown;
        return {
          value: String(minutes),
          unit: t('formats.minuteUnit'),
          day: null,
          spokenCountdown:
            minutes === 1
              ? t('transit.spoken.inOneMinute')
              : t('transit.spoken.inMinutes', { minutes }),
        };
      }
      case 'clock':
        return {
          value: countdown.clockTime,
          unit: null,
          day: countdown.dayOffset === 0 ? null : capitalize(formatDay(timeMs, nowMs)),
          spokenCountdown: formatAtTime(timeMs, nowMs),
        };
    }
  }

  function formatSpokenDirection({ line, direction }: SpokenDirection): string {
    return t('transit.spoken.direction', { name: line.shortName, headsign: direction.headsign });
  }

  function getDepartureLabel(departure: Departure, nowMs: number): DepartureLabel {
    const { timeMs, plannedTimeMs, source, isLate, isLast } = departure;
    const { spokenCountdown, ...countdownText } = getCountdownText(timeMs, nowMs);
    const isOffPlan = plannedTimeMs !== null && Math.abs(timeMs - plannedTimeMs) >= MS_PER_MINUTE;
    const spokenTime = joinSpoken(
      spokenCountdown,
      t(`transit.${source}`),
      isLate && source === 'scheduled' && t('transit.late'),
      isLast && t('transit.last'),
    ).toLowerCase();
    return {
      ...countdownText,
      clockTime: formatClockTime(timeMs),
      plannedText: isOffPlan
        ? t('transit.planned', { time: formatClockTime(plannedTimeMs) })
        : null,
      source,
      isLate,
      isLast,
      spokenTime,
      spokenText: joinSpoken(formatSpokenDirection(departure), spokenTime),
    };
  }

  return {
    formatHeadsign: ({ headsign }) => t('transit.headsign', { headsign }),
    formatSpokenDirection,
    getDepartureLabel,
  };
}
