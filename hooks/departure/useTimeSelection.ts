import { getDayStartMs, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tukki/transit';
import { useState } from 'react';

/** Today and the seven days ahead that the feed covers. */
const DAY_COUNT = 8;
const MINUTE_STEP = 5;
const STEP_MS = MINUTE_STEP * MS_PER_MINUTE;

export const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => hour);
export const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => index * MINUTE_STEP);

interface TimeParts {
  dayStartMs: number;
  hour: number;
  minute: number;
}

interface TimeSelection extends TimeParts {
  timeMs: number;
  dayOptionsMs: number[];
  /** The first hour and minute that have not passed, on the selected day and in the selected hour. */
  minHour: number;
  minMinute: number;
  selectParts: (parts: Partial<TimeParts>) => void;
}

/** Holds a choice of day and time in event time, on a five-minute step that has not ended. */
export function useTimeSelection(initialTimeMs: number, nowMs: number): TimeSelection {
  const [requestedMs, setRequestedMs] = useState(Math.ceil(initialTimeMs / STEP_MS) * STEP_MS);
  const minTimeMs = nowMs - (nowMs % STEP_MS);
  const timeMs = Math.max(requestedMs, minTimeMs);
  const dayStartMs = getDayStartMs(timeMs);
  const hourStartMs = timeMs - (timeMs % MS_PER_HOUR);
  const parts = {
    dayStartMs,
    hour: (hourStartMs - dayStartMs) / MS_PER_HOUR,
    minute: (timeMs - hourStartMs) / MS_PER_MINUTE,
  };

  return {
    ...parts,
    timeMs,
    dayOptionsMs: Array.from(
      { length: DAY_COUNT },
      (_, dayOffset) => getDayStartMs(nowMs) + dayOffset * MS_PER_DAY,
    ),
    minHour: Math.floor((minTimeMs - dayStartMs) / MS_PER_HOUR),
    minMinute: (minTimeMs - hourStartMs) / MS_PER_MINUTE,
    selectParts(changes) {
      const next = { ...parts, ...changes };
      setRequestedMs(next.dayStartMs + next.hour * MS_PER_HOUR + next.minute * MS_PER_MINUTE);
    },
  };
}
