import type { DayOffset } from './query';
import { getTermMeaning, isKeyword, type Term } from './terms';
import { WEEKDAY_WORDS } from '../language/keywords';

const DAYS_PER_WEEK = 7;
const PARTS_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;

function getWeekdayOffset(terms: readonly Term[], termIndex: number, nowMs: number): number {
  const weekday = WEEKDAY_WORDS.findIndex((words) => words.includes(terms[termIndex]?.text ?? ''));
  const isNextWeek =
    terms[termIndex - 1]?.text === 'next' || terms[termIndex + 1]?.text === 'prochain';
  const dayOffset = (weekday - new Date(nowMs).getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return isNextWeek ? dayOffset + DAYS_PER_WEEK : dayOffset;
}

/** Returns the day that the question names; null when it names several or one outside the extract. */
export function findDay(
  terms: readonly Term[],
  nowMs: number,
): { dayOffset: DayOffset | null } | null {
  const dayOffsets = terms.flatMap((term, termIndex) => {
    switch (getTermMeaning(term)) {
      case 'today':
      case 'tonight':
        return 0;
      case 'demonstrative':
        return isKeyword(terms[termIndex + 1], ...PARTS_OF_DAY) ? 0 : [];
      case 'tomorrow':
        return 1;
      case 'weekday':
        return getWeekdayOffset(terms, termIndex, nowMs);
      default:
        return [];
    }
  });
  const [dayOffset = null, otherDayOffset] = new Set(dayOffsets);
  if (otherDayOffset !== undefined) return null;
  return dayOffset === null || dayOffset === 0 || dayOffset === 1 ? { dayOffset } : null;
}
