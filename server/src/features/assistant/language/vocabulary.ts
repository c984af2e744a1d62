import { DAY_PHRASES, INTENT_PHRASES, SYNTAX_PHRASES, WEEKDAY_WORDS } from './keywords';
import { OTHER_PHRASES } from './otherWords';
import { createLexicon } from './spelling';

const PHRASES = {
  ...OTHER_PHRASES,
  ...SYNTAX_PHRASES,
  ...DAY_PHRASES,
  ...INTENT_PHRASES,
  weekday: WEEKDAY_WORDS.flat().join(','),
};

export type Meaning = keyof typeof PHRASES;

interface PhraseMatch {
  meaning: Meaning;
  wordCount: number;
}

const MAX_PHRASE_WORD_COUNT = 5;

const MEANINGS_BY_PHRASE = new Map(
  Object.entries(PHRASES).flatMap(([meaning, phrases]) =>
    phrases.split(',').map((phrase) => [phrase.trim(), meaning as Meaning] as const),
  ),
);

const VOCABULARY_WORDS = new Set([...MEANINGS_BY_PHRASE.keys()].flatMap((key) => key.split(' ')));

export const VOCABULARY_LEXICON = createLexicon(VOCABULARY_WORDS);

const PREPOSITIONS: readonly Meaning[] = ['from', 'of', 'to', 'until', 'for', 'at'];

/** Words that a rider may add to or drop from a name. */
const CONNECTORS = new Set([
  'the',
  'of',
  'and',
  's',
  'le',
  'la',
  'les',
  'l',
  'de',
  'du',
  'des',
  'd',
  'et',
]);

/** Returns the longest phrase that `words` starts with. */
export function matchPhrase(words: readonly string[]): PhraseMatch | null {
  for (let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount--) {
    const meaning = MEANINGS_BY_PHRASE.get(words.slice(0, wordCount).join(' '));
    if (meaning) return { meaning, wordCount };
  }
  return null;
}

/** Returns the meaning of `word` as a phrase by itself. */
export function getMeaning(word: string): Meaning | undefined {
  return MEANINGS_BY_PHRASE.get(word);
}

/** True when `word` occurs in any phrase. */
export function isVocabularyWord(word: string): boolean {
  return VOCABULARY_WORDS.has(word);
}

export function isPreposition(meaning: Meaning | undefined): boolean {
  return meaning !== undefined && PREPOSITIONS.includes(meaning);
}

export function isConnector(word: string): boolean {
  return CONNECTORS.has(word);
}
