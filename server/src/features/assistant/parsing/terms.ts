import { findMinimum, getElement, type Line } from '@tukki/transit';

import { matchTime, type TimeExpression } from '../language/clockTimes';
import { hasDigit, tokenize } from '../language/tokens';
import {
  getMeaning,
  isPreposition,
  isVocabularyWord,
  matchPhrase,
  type Meaning,
} from '../language/vocabulary';
import { matchLine } from '../names/lineMatching';
import type { EntriesByWord, Location, NameIndex } from '../names/nameIndex';
import { matchName, type NameMatch } from '../names/nameMatching';
import { isDistinctive, readTokens, type Reading } from '../names/wordReadings';

type TermMatch = { wordCount: number } & (
  | { kind: 'keyword'; meaning: Meaning }
  | { kind: 'time'; expression: TimeExpression }
  | ({ kind: 'line' } & NameMatch<Line>)
  | ({ kind: 'location' } & NameMatch<Location>)
  | { kind: 'unknown' }
);

/** Consecutive words of a question with one meaning. */
export type Term = TermMatch & {
  /** The words, with misspelled keywords corrected. */
  text: string;
  isCorrected: boolean;
  startsClause: boolean;
};

export type TermOfKind<TKind extends Term['kind']> = Extract<Term, { kind: TKind }>;

const TIME_MARKERS: readonly (Meaning | undefined)[] = ['after', 'before', 'by', 'around', 'until'];
/** Keywords that give way to a name after a preposition, as "training" to "Training Centre". */
const WEAK_MEANINGS: readonly (Meaning | undefined)[] = ['aside', 'event', 'unsupported'];

export function getTermMeaning(term: Term | undefined): Meaning | undefined {
  return term?.kind === 'keyword' ? term.meaning : undefined;
}

export function isKeyword(term: Term | undefined, ...meanings: Meaning[]): boolean {
  return term?.kind === 'keyword' && meanings.includes(term.meaning);
}

export function hasMeaning(terms: readonly Term[], ...meanings: Meaning[]): boolean {
  return terms.some((term) => isKeyword(term, ...meanings));
}

export function hasKind(terms: readonly Term[], kind: Term['kind']): boolean {
  return terms.some((term) => term.kind === kind);
}

/** Returns the last of `precedingTerms` that is not an article, a possessive or the word "stop". */
export function findMarker(precedingTerms: readonly Term[]): Term | undefined {
  return precedingTerms.findLast((term) => !isKeyword(term, 'article', 'possessive', 'stop'));
}

function isTimeMarker(term: Term | undefined): boolean {
  return (
    TIME_MARKERS.includes(getTermMeaning(term)) || ['at', 'a', 'vers'].includes(term?.text ?? '')
  );
}

/** A name made only of keywords and numbers needs its full form or a preposition before it. */
function matchLocation(
  readings: readonly Reading[],
  isAfterPreposition: boolean,
  entries: EntriesByWord<Location>,
): NameMatch<Location> | null {
  const match = matchName(readings, entries);
  if (!match) return null;
  const span = readings.slice(0, match.wordCount);
  if (span.some(isDistinctive) || (match.isComplete && span.length > 1)) return match;

  const { word, typedWord } = getElement(span, 0);
  const meaning = getMeaning(word);
  // "Station" is in the vocabulary only as part of "which station".
  if (isVocabularyWord(word) && !meaning) return match;
  const isWeakKeyword = word !== typedWord || WEAK_MEANINGS.includes(meaning);
  return isAfterPreposition && (match.isComplete || isWeakKeyword) ? match : null;
}

/** True for the "2" of "campus 2 airport", but not for that of "Terminal 2" or "bus 2". */
function isShorthandTo(
  [first, second]: readonly Reading[],
  previousTerm: Term | undefined,
): boolean {
  return (
    first?.word === '2' &&
    second !== undefined &&
    (second.nameWords.length > 0 || second.word === 'the') &&
    previousTerm?.kind === 'location' &&
    !previousTerm.candidates.some(({ name }) => hasDigit(name))
  );
}

/** Returns the longest reading of the first words; among equals, the first in `matches`. */
function matchTerm(
  readings: readonly Reading[],
  precedingTerms: readonly Term[],
  index: NameIndex,
): TermMatch {
  const previousTerm = precedingTerms.at(-1);
  if (isShorthandTo(readings, previousTerm))
    return { kind: 'keyword', meaning: 'to', wordCount: 1 };
  const previousMeaning = getTermMeaning(previousTerm);
  const words = readings.map(({ word }) => word);
  const marker = findMarker(precedingTerms);
  const isAfterPreposition = isPreposition(getTermMeaning(marker));

  const time = previousMeaning === 'line' ? null : matchTime(words, isTimeMarker(previousTerm));
  const line = matchLine(readings, previousMeaning, index);
  const location = matchLocation(readings, isAfterPreposition, index.locationEntries);
  const headsign = isAfterPreposition ? matchLocation(readings, true, index.headsignEntries) : null;
  const phrase = matchPhrase(words);
  // A line is often named after a headsign, which after "to" is the destination.
  const isHeadsignPreferred =
    isKeyword(marker, 'to', 'for', 'until') &&
    headsign?.isComplete &&
    headsign.wordCount === line?.wordCount;
  const matches: (TermMatch | null)[] = [
    time && { kind: 'time', ...time },
    line && !isHeadsignPreferred ? { kind: 'line', ...line } : null,
    location && { kind: 'location', ...location },
    headsign && { kind: 'location', ...headsign },
    phrase && { kind: 'keyword', ...phrase },
  ];
  const longestMatch = findMinimum(matches, (match) => (match ? -match.wordCount : Infinity));
  return longestMatch ?? { kind: 'unknown', wordCount: 1 };
}

/** Splits `question` into terms. Every word is in exactly one. */
export function splitTerms(question: string, index: NameIndex): Term[] {
  const terms: Term[] = [];
  const readings = readTokens(tokenize(question), index);
  while (readings.length > 0) {
    const match = matchTerm(readings, terms, index);
    const span = readings.splice(0, match.wordCount);
    terms.push({
      ...match,
      text: span
        .map(({ word, typedWord }) => (match.kind === 'keyword' ? word : typedWord))
        .join(' '),
      isCorrected: span.some(({ word, typedWord }) => word !== typedWord),
      startsClause: getElement(span, 0).startsClause,
    });
  }
  return terms;
}
