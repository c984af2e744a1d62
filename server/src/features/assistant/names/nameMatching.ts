import { getElement } from '@tukki/transit';

import type { EntriesByWord, NameEntry } from './nameIndex';
import type { Reading } from './wordReadings';
import { getMeaning, isConnector, isPreposition } from '../language/vocabulary';

export interface NameMatch<TValue> {
  /** The values that fit equally well. */
  candidates: TValue[];
  /** False when the words are only part of the name. */
  isComplete: boolean;
  wordCount: number;
}

const MAX_NAME_WORD_COUNT = 16;

/** How well some words fit a name, from worst to best. */
const RANK = { none: 0, withVenueWords: 1, partial: 2, allWords: 3, inOrder: 4, verbatim: 5 };

function isSequenceAt(span: readonly Reading[], name: readonly string[], offset: number): boolean {
  return span.every(({ nameWords }, index) => nameWords.includes(name[offset + index] ?? ''));
}

function isFunctionWord({ typedWord }: Reading): boolean {
  const meaning = getMeaning(typedWord);
  return (
    isConnector(typedWord) || isPreposition(meaning) || meaning === 'article' || meaning === 'stop'
  );
}

function rankEntry(span: readonly Reading[], { names, words }: NameEntry<unknown>): number {
  const typedName = span.map(({ typedWord }) => typedWord).join(' ');
  if (getElement(names, 0).join(' ') === typedName) return RANK.verbatim;
  if (names.some((name) => name.length === span.length && isSequenceAt(span, name, 0))) {
    return RANK.inOrder;
  }
  if (isFunctionWord(getElement(span, 0)) || isFunctionWord(getElement(span, -1))) return RANK.none;

  const significantSpan = span.filter(({ typedWord }) => !isConnector(typedWord));
  // A preposition or "bus" belongs to a name only in its own position; elsewhere it is grammar.
  const isPlausible = significantSpan.some(
    (reading) => isFunctionWord(reading) || getMeaning(reading.typedWord) === 'vehicle',
  )
    ? names.some((name) => name.some((_, offset) => isSequenceAt(span, name, offset)))
    : significantSpan.every(({ nameWords }) => nameWords.some((word) => words.has(word)));
  if (!isPlausible) return RANK.none;

  const isTyped = (word: string): boolean =>
    isConnector(word) || span.some(({ nameWords }) => nameWords.includes(word));
  if (names.some((name) => name.every(isTyped))) return RANK.allWords;
  const ownWords = names.flat();
  const isOwn = ({ nameWords }: Reading): boolean =>
    nameWords.some((word) => ownWords.includes(word));
  return significantSpan.every(isOwn) ? RANK.partial : RANK.withVenueWords;
}

/** Returns the longest name, or part of one, that `readings` starts with. */
export function matchName<TValue>(
  readings: readonly Reading[],
  entriesByWord: EntriesByWord<TValue>,
): NameMatch<TValue> | null {
  const entries = [
    ...new Set(readings[0]?.nameWords.flatMap((word) => entriesByWord.get(word) ?? [])),
  ];
  const endIndex = readings.findIndex(
    ({ nameWords, typedWord }) => nameWords.length === 0 && !isConnector(typedWord),
  );
  const maxWordCount = Math.min(endIndex === -1 ? readings.length : endIndex, MAX_NAME_WORD_COUNT);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const span = readings.slice(0, wordCount);
    const ranks = entries.map((entry) => rankEntry(span, entry));
    const bestRank = Math.max(RANK.none, ...ranks);
    if (bestRank === RANK.none) continue;
    return {
      candidates: entries.filter((_, index) => ranks[index] === bestRank).map(({ value }) => value),
      isComplete: bestRank >= RANK.allWords,
      wordCount,
    };
  }
  return null;
}
