import { groupBy } from '@tukki/transit';
import Fuse from 'fuse.js';

import { hasDigit } from './tokens';

/** Distinct words by first letter. A misspelling is assumed to keep its first letter. */
export type Lexicon = Map<string, string[]>;

interface SimilarWords {
  words: string[];
  /** Infinity when `words` is empty. */
  errorCount: number;
}

const MIN_LENGTH_FOR_TYPO = 3;
const MIN_LENGTH_FOR_SUBSTITUTION = 5;
const MIN_LENGTH_FOR_TWO_ERRORS = 7;

export function createLexicon(words: Iterable<string>): Lexicon {
  return groupBy(new Set(words), (word) => word.charAt(0));
}

/** Returns `word` with each pair of adjacent letters swapped, which Fuse counts as two errors. */
function getTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}

/** Fuse matches substrings; the delimiters make a missing or extra letter at the end an error. */
function delimitWord(word: string): string {
  return `<${word}>`;
}

/** Returns the words of `lexicon` that are the fewest typing errors away from `word`. */
export function findSimilarWords(word: string, lexicon: Lexicon): SimilarWords {
  if (word.length < MIN_LENGTH_FOR_TYPO || hasDigit(word)) {
    return { words: [], errorCount: Infinity };
  }
  const transposedWords = getTranspositions(word).filter((candidate) =>
    lexicon.get(candidate.charAt(0))?.includes(candidate),
  );
  if (transposedWords.length > 0) return { words: transposedWords, errorCount: 1 };

  const maxErrorCount = word.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  const pattern = delimitWord(word);
  for (let errorCount = 1; errorCount <= maxErrorCount; errorCount++) {
    const candidates = (lexicon.get(word.charAt(0)) ?? []).filter(
      ({ length }) =>
        length > MIN_LENGTH_FOR_TYPO &&
        Math.abs(length - word.length) <= errorCount &&
        (length !== word.length || length >= MIN_LENGTH_FOR_SUBSTITUTION),
    );
    const words = new Fuse(candidates.map(delimitWord), {
      ignoreLocation: true,
      threshold: errorCount / pattern.length,
    })
      .search(pattern)
      .map(({ item }) => item.slice(1, -1));
    if (words.length > 0) return { words, errorCount };
  }
  return { words: [], errorCount: Infinity };
}
