import type { MinuteRange, Walk } from '@tukki/transit';
import type { TFunction } from 'i18next';

import { joinDetails, preventWrapping } from './text';

const METERS_PER_KILOMETER = 1000;
const MINUTES_PER_HOUR = 60;

export interface UnitFormatter {
  /** "260 m", "1.4 km", "32 km". */
  formatDistance: (meters: number) => string;
  /** "50 min", "1 h", "1 h 01". */
  formatDuration: (totalMinutes: number) => string;
  /** "20 min", "6–12 min", "30 min–2 h". */
  formatDurationRange: (range: MinuteRange) => string;
  /** "260 m · 4 min", or the distance alone when it is too far to walk. */
  formatWalk: (walk: Walk) => string;
  /** "Leave in 2 min", "Leave now", or a warning for the negative values of `getLeaveInMinutes`. */
  formatLeaveIn: (leaveInMinutes: number) => string;
}

export function createUnitFormatter(t: TFunction): UnitFormatter {
  function formatDistance(meters: number): string {
    if (meters < METERS_PER_KILOMETER) return t('formats.meters', { meters });
    const kilometers = meters / METERS_PER_KILOMETER;
    const rounded = Number(kilometers.toFixed(kilometers < 10 ? 1 : 0));
    return t('formats.kilometers', {
      kilometers: String(rounded).replace('.', t('formats.decimalSeparator')),
    });
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return t('formats.minutes', { minutes });
    if (minutes === 0) return t('formats.hours', { hours });
    return t('formats.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  function formatDurationRange({ min, max }: MinuteRange): string {
    if (min === max) return formatDuration(max);
    return `${max < MINUTES_PER_HOUR ? min : formatDuration(min)}–${formatDuration(max)}`;
  }

  function formatWalk({ distanceMeters, walkingMinutes }: Walk): string {
    // A rider who stands at the stop needs no "0 min".
    const duration = walkingMinutes ? formatDuration(walkingMinutes) : null;
    return joinDetails(formatDistance(distanceMeters), duration);
  }

  function formatLeaveIn(leaveInMinutes: number): string {
    if (leaveInMinutes < 0) return t('transit.tooLateToWalk');
    if (leaveInMinutes === 0) return t('transit.leaveNow');
    return t('transit.leaveIn', { duration: preventWrapping(formatDuration(leaveInMinutes)) });
  }

  return { formatDistance, formatDuration, formatDurationRange, formatWalk, formatLeaveIn };
}
