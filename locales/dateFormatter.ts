import { formatClockTime, getDayOffset, getElement } from '@tukki/transit';
import type { TFunction } from 'i18next';

/** Results are in event time and in mid-sentence case; `capitalize` one that starts a label. */
export interface DateFormatter {
  /** "yesterday", "today", "tomorrow", else "Sat 14". */
  formatDay: (timeMs: number, nowMs: number) => string;
  /** "Saturday 14 November". */
  formatDate: (timeMs: number) => string;
  /** "16:00" today, else "tomorrow 16:00" or "Sat 14, 16:00". */
  formatDayTime: (timeMs: number, nowMs: number) => string;
  /** "at 16:00" today, else "tomorrow at 16:00". */
  formatAtTime: (timeMs: number, nowMs: number) => string;
}

export function createDateFormatter(t: TFunction): DateFormatter {
  const { weekdays, shortWeekdays, months } = t('formats', { returnObjects: true });

  function formatDayOfMonth(date: Date): string {
    return date.getUTCDate() === 1 ? t('formats.firstDayOfMonth') : String(date.getUTCDate());
  }

  function formatDay(timeMs: number, nowMs: number): string {
    const dayOffset = getDayOffset(timeMs, nowMs);
    if (dayOffset === -1) return t('formats.yesterday');
    if (dayOffset === 0) return t('formats.today');
    if (dayOffset === 1) return t('formats.tomorrow');
    const date = new Date(timeMs);
    return `${getElement(shortWeekdays, date.getUTCDay())} ${formatDayOfMonth(date)}`;
  }

  function formatDate(timeMs: number): string {
    const date = new Date(timeMs);
    const weekday = getElement(weekdays, date.getUTCDay());
    return `${weekday} ${formatDayOfMonth(date)} ${getElement(months, date.getUTCMonth())}`;
  }

  function formatDayTime(timeMs: number, nowMs: number): string {
    const dayOffset = getDayOffset(timeMs, nowMs);
    if (dayOffset === 0) return formatClockTime(timeMs);
    const separator = Math.abs(dayOffset) === 1 ? ' ' : ', ';
    return formatDay(timeMs, nowMs) + separator + formatClockTime(timeMs);
  }

  function formatAtTime(timeMs: number, nowMs: number): string {
    const atTime = t('formats.atTime', { time: formatClockTime(timeMs) });
    return getDayOffset(timeMs, nowMs) === 0 ? atTime : `${formatDay(timeMs, nowMs)} ${atTime}`;
  }

  return { formatDay, formatDate, formatDayTime, formatAtTime };
}
