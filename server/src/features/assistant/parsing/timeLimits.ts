import { getDayStartMs, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tukki/transit';

import type { DayOffset, Intent, TimeLimit, TimeRelation } from './query';
import { findMarker, getTermMeaning, isKeyword, type Term } from './terms';
import type { TimeExpression } from '../language/clockTimes';
import type { Meaning } from '../language/vocabulary';

interface Period {
  startHour: number;
  /** Null for a period that lasts until the end of service. */
  endHour: number | null;
}

interface TimeContext {
  intent: Intent;
  dayOffset: DayOffset | null;
  hasOrigin: boolean;
  hasDestination: boolean;
  nowMs: number;
}

const PERIODS: Partial<Record<Meaning, Period>> = {
  morning: { startHour: 4, endHour: 12 },
  afternoon: { startHour: 12, endHour: 18 },
  evening: { startHour: 18, endHour: null },
  tonight: { startHour: 18, endHour: null },
  night: { startHour: 20, endHour: null },
};
const HALF_DAY_MS = 12 * MS_PER_HOUR;
/** Earlier hours belong to the night before: "tonight at 1", and "2:30" is rarely 02:30. */
const NIGHT_END_MS = 5 * MS_PER_HOUR;
/** A time that passed less than this ago means now, not tomorrow. */
const RECENT_PAST_MS = MS_PER_HOUR;

function getRelation(
  precedingTerms: readonly Term[],
  { intent, hasDestination }: TimeContext,
): TimeRelation {
  const marker = getTermMeaning(findMarker(precedingTerms));
  if (marker === 'after' || marker === 'from') return 'leave_at';
  const verb = getTermMeaning(
    precedingTerms.findLast((term) =>
      isKeyword(term, 'arrivalVerb', 'event', 'departureVerb', 'endVerb'),
    ),
  );
  if (verb === 'arrivalVerb' || verb === 'event') return 'arrive_by';
  if (marker === 'for' && hasDestination) return 'arrive_by';
  if (marker !== 'before' && marker !== 'by' && marker !== 'until') {
    return intent === 'last' ? 'leave_by' : 'leave_at';
  }
  const isLeaving = /^(leav|depart|part|pars)/.test(precedingTerms.at(-2)?.text ?? '');
  return !hasDestination || isLeaving || (intent === 'last' && marker !== 'by')
    ? 'leave_by'
    : 'arrive_by';
}

/** Returns the times since the start of the day that a clock time may mean. */
function getTimesOfDayMs(
  expression: Extract<TimeExpression, { kind: 'clock' }>,
  period: Period | undefined,
): number[] {
  const writtenMs = expression.minutes * MS_PER_MINUTE;
  const morningMs = writtenMs % HALF_DAY_MS;
  if (period?.endHour === null && morningMs < NIGHT_END_MS && writtenMs <= HALF_DAY_MS) {
    return [morningMs + MS_PER_DAY];
  }
  if (period && period.startHour >= 12) return [morningMs + HALF_DAY_MS];
  // Midnight ends the day that the question names.
  if (writtenMs <= 0) return [writtenMs + MS_PER_DAY];
  return period || expression.notation === 'exact'
    ? [writtenMs]
    : [morningMs, morningMs + HALF_DAY_MS];
}

function resolveTime(
  expression: TimeExpression,
  period: Period | undefined,
  { dayOffset, nowMs }: TimeContext,
): number[] {
  if (expression.kind === 'delay') return [nowMs + expression.minutes * MS_PER_MINUTE];

  const todayMs = getDayStartMs(nowMs);
  const timesOfDayMs = getTimesOfDayMs(expression, period);
  const getInstants = (offset: number): number[] =>
    timesOfDayMs.map((timeMs) => todayMs + offset * MS_PER_DAY + timeMs);
  const isAhead = (timeMs: number): boolean => timeMs > nowMs - RECENT_PAST_MS;
  // Yesterday's times past 24:00 are tonight's until the morning.
  const dayOffsets = dayOffset === null ? [-1, 0, 1] : dayOffset === 0 ? [-1, 0] : [1];
  const instants =
    dayOffsets
      .map((offset) => getInstants(offset).filter(isAhead))
      .find(({ length }) => length > 0) ?? getInstants(0).slice(-1);

  // Timetables are written in 24-hour time, so "9:30" is read as written while that is ahead.
  const writtenMs = expression.minutes * MS_PER_MINUTE;
  const writtenInstants = instants.filter((timeMs) => timeMs % MS_PER_DAY === writtenMs);
  return expression.notation === 'colon' && writtenMs >= NIGHT_END_MS && writtenInstants.length > 0
    ? writtenInstants
    : instants;
}

function getPeriodLimits(
  { startHour, endHour }: Period,
  { intent, dayOffset, nowMs }: TimeContext,
): TimeLimit[] {
  const todayMs = getDayStartMs(nowMs);
  const isOverToday = endHour !== null && nowMs >= todayMs + endHour * MS_PER_HOUR;
  const dayMs = todayMs + (dayOffset ?? Number(isOverToday)) * MS_PER_DAY;
  if (intent === 'last') {
    return endHour === null
      ? []
      : [{ relation: 'leave_by', timeMs: dayMs + endHour * MS_PER_HOUR }];
  }
  if (intent === 'first' && startHour < 12) return [];
  const isLastNight = endHour === null && dayOffset !== 1 && nowMs - todayMs < NIGHT_END_MS;
  return isLastNight ? [] : [{ relation: 'leave_at', timeMs: dayMs + startHour * MS_PER_HOUR }];
}

/**
 * Returns what the question's time or part of the day may mean: no limit, one, or a morning and an
 * evening one. Returns null for several times, or for a time beyond tomorrow's service.
 */
export function findTimeLimits(terms: readonly Term[], context: TimeContext): TimeLimit[] | null {
  const periods = terms.flatMap((term) => (term.kind === 'keyword' && PERIODS[term.meaning]) || []);
  const [timeTerm, otherTimeTerm] = terms.filter((term) => term.kind === 'time');
  const [period, otherPeriod] = new Set(periods);
  if (otherTimeTerm || otherPeriod) return null;
  if (!timeTerm) return period ? getPeriodLimits(period, context) : [];

  const relation = getRelation(terms.slice(0, terms.indexOf(timeTerm)), context);
  // The last bus after 21:00 is the last bus, not the first one after that time.
  if (context.intent === 'last' && relation === 'leave_at') return [];
  // A deadline needs a destination to arrive at.
  if (relation === 'arrive_by' && context.hasOrigin && !context.hasDestination) return null;
  const instants = resolveTime(timeTerm.expression, period, context);
  const horizonMs = getDayStartMs(context.nowMs) + 2 * MS_PER_DAY;
  if (instants.some((timeMs) => timeMs > horizonMs)) return null;
  return instants.map((timeMs) => ({ relation, timeMs }));
}
