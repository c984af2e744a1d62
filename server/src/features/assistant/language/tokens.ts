import { normalizeSearchText } from '@tukki/transit';

export interface Token {
  /** Lower case, without accents. */
  word: string;
  /** True for a lone capital letter, which distinguishes line "A" from the article. */
  isCapitalLetter: boolean;
  /** True when punctuation separates the token from the previous one. */
  startsClause: boolean;
}

const CLAUSE_SEPARATOR = /[,;!?\n]|\.\s/;
const WORD = /\d{1,2}[:.]\d\d(?!\d)|[\p{L}\p{M}\p{N}]+/gu;

/** Splits `text` into words. Arrows become "to", and "18:30" or "18.30" stays one word, "18:30". */
export function tokenize(text: string): Token[] {
  return text
    .replace(/-*>|→|➡/g, ' to ')
    .replace(/@/g, ' at ')
    .replace(/\b([ap])\.m\b\.?/gi, '$1m')
    .split(CLAUSE_SEPARATOR)
    .flatMap((clause) =>
      (clause.match(WORD) ?? []).map((source, index) => ({
        word: normalizeSearchText(source).replace(' ', ':'),
        isCapitalLetter: /^[A-Z]$/.test(source),
        startsClause: index === 0,
      })),
    );
}

export function splitWords(text: string): string[] {
  return tokenize(text).map(({ word }) => word);
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}
