import type { NameIndex } from './nameIndex';
import { isTimeWord } from '../language/clockTimes';
import { findSimilarWords } from '../language/spelling';
import { convertNumberWord, getSynonyms, isRedundantBefore } from '../language/synonyms';
import { hasDigit, type Token } from '../language/tokens';
import { getMeaning, isVocabularyWord, VOCABULARY_LEXICON } from '../language/vocabulary';

/** A token with what it may stand for. `word` is corrected when it is a misspelled keyword. */
export interface Reading extends Token {
  typedWord: string;
  /** The words of stop, venue and line names that the token may be. */
  nameWords: string[];
}

const MIN_PREFIX_LENGTH = 4;
const MIN_JOINED_WORD_LENGTH = 3;
const ELIDED_WORDS = ['l', 'd', 'j', 'c', 'qu'];

/** Returns the two words of "laeroport", "maingate" or "ligne2", or null. */
function splitJoinedWords(word: string, index: NameIndex): [string, string] | null {
  const isKnown = (part: string): boolean =>
    part.length >= MIN_JOINED_WORD_LENGTH && (index.words.has(part) || !!getMeaning(part));
  for (let length = 1; length < word.length; length++) {
    const [head, tail] = [word.slice(0, length), word.slice(length)];
    const isElision = ELIDED_WORDS.includes(head) && isKnown(tail);
    if (isElision || (isKnown(head) && (isKnown(tail) || /^\d/.test(tail)))) return [head, tail];
  }
  return null;
}

function findCompletions(word: string, index: NameIndex): string[] {
  if (word.length < MIN_PREFIX_LENGTH || hasDigit(word)) return [];
  return index.lexicon.get(word.charAt(0))?.filter((nameWord) => nameWord.startsWith(word)) ?? [];
}

function readToken(token: Token, index: NameIndex): Reading[] {
  const { word } = token;
  const reading = { ...token, typedWord: word };
  const synonyms = [word, convertNumberWord(word), ...getSynonyms(word)].filter((synonym) =>
    index.words.has(synonym),
  );
  const isKnown = synonyms.length > 0 || isVocabularyWord(word) || isTimeWord(word);
  if (isKnown) return [{ ...reading, nameWords: synonyms }];

  const similarNames = findSimilarWords(word, index.lexicon);
  const joinedWords = similarNames.errorCount > 1 && splitJoinedWords(word, index);
  if (joinedWords) {
    return joinedWords.flatMap((part, partIndex) =>
      readToken(
        { ...token, word: part, startsClause: token.startsClause && partIndex === 0 },
        index,
      ),
    );
  }

  const completions = findCompletions(word, index);
  const similarKeywords = findSimilarWords(word, VOCABULARY_LEXICON);
  const isNameCloser = similarNames.errorCount <= similarKeywords.errorCount;
  const nameWords = completions.length > 0 || !isNameCloser ? completions : similarNames.words;
  const keyword =
    similarKeywords.errorCount <= similarNames.errorCount &&
    chooseCorrection(similarKeywords.words);
  return [{ ...reading, word: keyword || word, nameWords }];
}

/** Returns the correction when the candidates that carry meaning all carry the same. */
function chooseCorrection(candidates: string[]): string | undefined {
  const keywords = candidates.filter(
    (candidate) => !['filler', 'aside', undefined].includes(getMeaning(candidate)),
  );
  return new Set(keywords.map(getMeaning)).size > 1 ? undefined : (keywords[0] ?? candidates[0]);
}

export function readTokens(tokens: readonly Token[], index: NameIndex): Reading[] {
  return tokens
    .filter(
      ({ word }, tokenIndex) =>
        index.words.has(word) || !isRedundantBefore(word, tokens[tokenIndex + 1]?.word),
    )
    .flatMap((token) => readToken(token, index));
}

/** False for a keyword or a number, which a question may hold without naming anything. */
export function isDistinctive({ word }: Reading): boolean {
  return !isVocabularyWord(word) && !/^\d+$/.test(word);
}
