/**
 * Event time. Africa/Dakar is UTC+0 all year, so every conversion uses UTC and none depends on the
 * device's time zone. Instants are epoch milliseconds and dates are `YYYY-MM-DD`.
 */

export const SECONDS_PER_MINUTE = 60;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export type Countdown =
  | { kind: 'now' }
  | { kind: 'minutes'; minutes: number }
  | { kind: 'clock'; clockTime: string; dayOffset: number };

export function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function getEventDate(timeMs: number): string {
  return formatDateTime(timeMs).slice(0, 10);
}

export function getDateStartMs(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

/** Returns the midnight that starts the date of `timeMs`. */
export function getDayStartMs(timeMs: number): number {
  return timeMs - (timeMs % MS_PER_DAY);
}

export function addDays(date: string, dayCount: number): string {
  return getEventDate(getDateStartMs(date) + dayCount * MS_PER_DAY);
}

/** Returns the number of calendar days from `nowMs` to `timeMs`: 0 for today, 1 for tomorrow. */
export function getDayOffset(timeMs: number, nowMs: number): number {
  return (getDayStartMs(timeMs) - getDayStartMs(nowMs)) / MS_PER_DAY;
}

/** Returns `HH:MM`. Seconds are truncated, so a shown time is never later than the real one. */
export function formatClockTime(timeMs: number): string {
  return formatDateTime(timeMs).slice(11, 16);
}

/** Converts `HH:MM` or `HH:MM:SS`, which may pass 24:00, to seconds since the start of the date. */
export function parseServiceTime(time: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return (hours * 60 + minutes) * SECONDS_PER_MINUTE + seconds;
}

/** The inverse of `parseServiceTime`; omits zero seconds. */
export function formatServiceTime(totalSeconds: number): string {
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  const parts = [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60];
  if (seconds !== 0) parts.push(seconds);
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the instant of service time `time` on `date`. */
export function getEventTimeMs(date: string, time: string): number {
  return getDateStartMs(date) + parseServiceTime(time) * MS_PER_SECOND;
}

/** Converts possibly fractional minutes to milliseconds, rounded to whole seconds. */
export function convertMinutesToMs(minutes: number): number {
  return Math.round(minutes * SECONDS_PER_MINUTE) * MS_PER_SECOND;
}

/** Returns the time until `timeMs`, rounded to whole seconds and then up to minutes; at least 0. */
export function getMinutesUntil(timeMs: number, nowMs: number): number {
  const seconds = Math.round((timeMs - nowMs) / MS_PER_SECOND);
  return Math.max(0, Math.ceil(seconds / SECONDS_PER_MINUTE));
}

/** Returns the difference between two times as clocks show them, that is without their seconds. */
export function getClockMinutesBetween(startMs: number, endMs: number): number {
  return Math.floor(endMs / MS_PER_MINUTE) - Math.floor(startMs / MS_PER_MINUTE);
}

export function getCountdown(timeMs: number, nowMs: number): Countdown {
  const minutes = getMinutesUntil(timeMs, nowMs);
  if (minutes === 0) return { kind: 'now' };
  if (minutes < 60) return { kind: 'minutes', minutes };
  return {
    kind: 'clock',
    clockTime: formatClockTime(timeMs),
    dayOffset: getDayOffset(timeMs, nowMs),
  };
}
