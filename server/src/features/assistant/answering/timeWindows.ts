import {
  addDays,
  getDateStartMs,
  getDayStartMs,
  getEventDate,
  MS_PER_HOUR,
  type Journey,
} from '@tukki/transit';

import type { Query } from '../parsing/query';

/** The journeys that a question is about, and which end of them it asks for. */
export interface TimeWindow {
  order: 'earliest' | 'latest';
  minDepartureMs: number;
  maxDepartureMs: number;
  maxArrivalMs: number;
  /** Null when trips of any service date qualify. */
  serviceDate: string | null;
}

/** A deadline just after midnight is also met by leaving this long before it. */
const DEADLINE_LOOKBACK_MS = 3 * MS_PER_HOUR;
const OPEN_WINDOW = { maxDepartureMs: Infinity, maxArrivalMs: Infinity, serviceDate: null };

export function getServiceDateWindow(order: TimeWindow['order'], serviceDate: string): TimeWindow {
  return { ...OPEN_WINDOW, order, minDepartureMs: getDateStartMs(serviceDate), serviceDate };
}

/** Returns the windows to search, in order; the first that holds a journey gives the answer. */
export function getTimeWindows(
  { intent, dayOffset, timeLimit }: Query,
  nowMs: number,
): TimeWindow[] {
  const today = getEventDate(nowMs);
  const date = addDays(today, dayOffset ?? 0);
  if (timeLimit && timeLimit.relation !== 'leave_at') {
    const { relation, timeMs } = timeLimit;
    const startMs = Math.min(getDayStartMs(timeMs), timeMs - DEADLINE_LOOKBACK_MS);
    const limit = relation === 'arrive_by' ? { maxArrivalMs: timeMs } : { maxDepartureMs: timeMs };
    return [
      { ...OPEN_WINDOW, ...limit, order: 'latest', minDepartureMs: Math.max(nowMs, startMs) },
    ];
  }
  if (intent === 'last') {
    const lastNight = {
      ...getServiceDateWindow('latest', addDays(today, -1)),
      minDepartureMs: nowMs,
    };
    return [...(date === today ? [lastNight] : []), getServiceDateWindow('latest', date)];
  }
  if (intent === 'first' || date !== today) return [getServiceDateWindow('earliest', date)];
  return [
    {
      ...OPEN_WINDOW,
      order: 'earliest',
      minDepartureMs: Math.max(nowMs, timeLimit?.timeMs ?? nowMs),
    },
  ];
}

/** Returns the journeys inside `window`, the most relevant first. */
export function selectJourneys(journeys: readonly Journey[], window: TimeWindow): Journey[] {
  const sign = window.order === 'earliest' ? 1 : -1;
  return journeys
    .filter(
      ({ departureMs, arrivalMs, legs }) =>
        departureMs >= window.minDepartureMs &&
        departureMs <= window.maxDepartureMs &&
        arrivalMs <= window.maxArrivalMs &&
        (window.serviceDate === null || legs[0].departure.trip?.serviceDate === window.serviceDate),
    )
    .sort(
      (first, second) =>
        sign * (first.departureMs - second.departureMs) || first.arrivalMs - second.arrivalMs,
    );
}
