import type { Line } from '@tukki/transit';

import { findDay } from './days';
import { findEndpoints } from './endpoints';
import { findIntent } from './intents';
import type { Intent, Mention, ParsedQuestion } from './query';
import { hasMeaning, isKeyword, splitTerms, type Term } from './terms';
import { findTimeLimits } from './timeLimits';
import { findSkippableWords } from './unknownWords';
import { convertNumberWord } from '../language/synonyms';
import type { NameIndex } from '../names/nameIndex';

const SEVERAL_DEPARTURE_COUNT = 3;
const SUMMARY_INTENTS: readonly Intent[] = ['timetable', 'frequency'];

/** Returns the number in "next 3 buses" or "les 2 prochains départs". */
function findCountTerm(terms: readonly Term[]): Term | undefined {
  return terms.find(
    ({ text }, termIndex) =>
      /^[2-5]$/.test(convertNumberWord(text)) &&
      !isKeyword(terms[termIndex - 1], 'line') &&
      (isKeyword(terms[termIndex + 1], 'vehicles', 'nextSeveral') ||
        isKeyword(terms[termIndex - 1], 'nextSeveral')),
  );
}

/** A line may be named twice, as in "L2 Village – Arena"; null when the mentions disagree. */
function findLine(terms: readonly Term[]): { line?: Mention<Line> } | null {
  const [first, ...others] = terms.filter((term) => term.kind === 'line');
  if (!first) return {};
  const candidates = first.candidates.filter((line) =>
    others.every((other) => other.candidates.includes(line)),
  );
  return candidates.length > 0 ? { line: { text: first.text, candidates } } : null;
}

/** Returns null unless every word of `question` is understood or can safely be skipped. */
export function parseQuestion(
  question: string,
  index: NameIndex,
  nowMs: number,
): ParsedQuestion | null {
  const allTerms = splitTerms(question, index);
  const countTerm = findCountTerm(allTerms);
  const terms = allTerms.filter((term) => term !== countTerm);

  const endpoints = findEndpoints(terms);
  const lineSlot = findLine(terms);
  const day = findDay(terms, nowMs);
  if (!endpoints || !lineSlot || !day) return null;
  const skippedWords = findSkippableWords(terms, endpoints);
  const intent = findIntent(terms, endpoints);
  if (!skippedWords || !intent) return null;
  const hasOrigin = endpoints.origin !== undefined;
  const hasDestination = endpoints.destination !== undefined;
  const timeLimits = findTimeLimits(terms, { ...day, intent, hasOrigin, hasDestination, nowMs });
  if (!timeLimits) return null;

  const hasTimeLimit = timeLimits.length > 0;
  const asksForSeveral =
    hasMeaning(terms, 'nextSeveral') || (hasTimeLimit && SUMMARY_INTENTS.includes(intent));
  const defaultCount = asksForSeveral ? SEVERAL_DEPARTURE_COUNT : 1;
  return {
    // Whatever else a question asks, a time makes it one about the departures from or up to that time.
    intent: hasTimeLimit && intent !== 'duration' ? 'next' : intent,
    ...lineSlot,
    ...endpoints,
    dayOffset: hasTimeLimit ? null : day.dayOffset,
    timeLimits,
    departureCount: countTerm ? Number(convertNumberWord(countTerm.text)) : defaultCount,
    skippedWords,
  };
}
