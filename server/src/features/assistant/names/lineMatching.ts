import type { Line } from '@tukki/transit';

import type { NameIndex } from './nameIndex';
import { matchName, type NameMatch } from './nameMatching';
import { isDistinctive, type Reading } from './wordReadings';
import { convertNumberWord } from '../language/synonyms';
import { hasDigit, splitWords } from '../language/tokens';
import {
  getMeaning,
  isConnector,
  isPreposition,
  isVocabularyWord,
  type Meaning,
} from '../language/vocabulary';

/** After these, a bare number is a line: "bus 2", "la 2", "next 2". */
const NUMBER_INTRODUCERS: readonly (Meaning | undefined)[] = [
  'line',
  'vehicle',
  'article',
  'next',
  'first',
  'last',
  'timetable',
  'frequency',
  'duration',
];

/** Returns a short name without separators or leading zeros: "L-02" gives "l2". */
function normalizeCode(code: string): string {
  return splitWords(code)
    .join('')
    .replace(/(?<!\d)0+(?=\d)/g, '');
}

function findLinesByCode(code: string, lines: readonly Line[]): Line[] {
  const tests: ((shortName: string, line: Line) => boolean)[] = [
    (shortName) => shortName === code,
    (shortName) => /^l\d+$/.test(code) && shortName === code.slice(1),
    (shortName) => /^\d+$/.test(code) && shortName.replace(/^\D+/, '') === code,
    (_, { id }) => /^\D+\d+$/.test(code) && normalizeCode(id) === code,
  ];
  const shortNames = lines.map(({ shortName }) => normalizeCode(shortName));
  const matches = tests.map((test) =>
    lines.filter((line, index) => test(shortNames[index] ?? '', line)),
  );
  return matches.find((match) => match.length > 0) ?? [];
}

/** True when a code made of `reading` alone cannot be an ordinary word or number here. */
function canBeCode(
  reading: Reading,
  previousMeaning: Meaning | undefined,
  index: NameIndex,
): boolean {
  const { typedWord } = reading;
  if (previousMeaning === 'line') return true;
  if (/^\d\d?$/.test(typedWord)) return NUMBER_INTRODUCERS.includes(previousMeaning);
  if (hasDigit(typedWord)) return true;
  if (convertNumberWord(typedWord) !== typedWord) return previousMeaning === 'vehicle';
  if (isVocabularyWord(typedWord)) {
    return reading.isCapitalLetter && NUMBER_INTRODUCERS.includes(previousMeaning);
  }
  return !index.locationEntries.has(typedWord);
}

function matchLineCode(
  readings: readonly Reading[],
  previousMeaning: Meaning | undefined,
  index: NameIndex,
): NameMatch<Line> | null {
  const [first, second] = readings;
  if (!first) return null;
  // "L 2" and "L-2" are two tokens.
  const isSplitCode = /^[b-z]{1,2}$/.test(first.typedWord) && /^\d+$/.test(second?.typedWord ?? '');
  const splitCodeLines = isSplitCode
    ? findLinesByCode(normalizeCode(first.typedWord + second?.typedWord), index.lines)
    : [];
  if (splitCodeLines.length > 0)
    return { candidates: splitCodeLines, isComplete: true, wordCount: 2 };

  if (!canBeCode(first, previousMeaning, index)) return null;
  const candidates = findLinesByCode(
    normalizeCode(convertNumberWord(first.typedWord)),
    index.lines,
  );
  return candidates.length > 0 ? { candidates, isComplete: true, wordCount: 1 } : null;
}

/** True for "airport line", but not for "airport line 2". */
function startsWithLineWord([first, second]: readonly Reading[]): boolean {
  return first?.word === 'line' && !hasDigit(second?.word ?? '');
}

/** Lines are often named after their stops, so a name counts only when it cannot be a location. */
function matchLineName(
  readings: readonly Reading[],
  previousMeaning: Meaning | undefined,
  index: NameIndex,
): NameMatch<Line> | null {
  const match = matchName(readings, index.lineEntries);
  if (!match) return null;
  const span = readings.slice(0, match.wordCount);
  if (!span.some(isDistinctive)) {
    return match.isComplete && (span.length > 1 || previousMeaning === 'line') ? match : null;
  }
  if (previousMeaning === 'line' || startsWithLineWord(readings.slice(match.wordCount)))
    return match;

  const ownWords = span.filter(
    ({ nameWords }) => !nameWords.some((word) => index.locationEntries.has(word)),
  );
  // A keyword marks a line in "Airport Shuttle", but not in "navette du village".
  const isVerbatim = match.isComplete && !span.some(({ word }) => isConnector(word));
  const hasOwnKeyword = isVerbatim && ownWords.some(({ word }) => !isPreposition(getMeaning(word)));
  return hasOwnKeyword || ownWords.some(isDistinctive) ? match : null;
}

/** Returns the lines whose short name or name `readings` starts with. */
export function matchLine(
  readings: readonly Reading[],
  previousMeaning: Meaning | undefined,
  index: NameIndex,
): NameMatch<Line> | null {
  const codeMatch = matchLineCode(readings, previousMeaning, index);
  const nameMatch = matchLineName(readings, previousMeaning, index);
  return nameMatch && nameMatch.wordCount > (codeMatch?.wordCount ?? 0) ? nameMatch : codeMatch;
}
