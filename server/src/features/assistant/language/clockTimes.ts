import { convertNumberWord } from './synonyms';

export type TimeExpression =
  | { kind: 'delay'; minutes: number }
  | {
      kind: 'clock';
      /** Since midnight, as written. */
      minutes: number;
      /** "18h", "06:30" and "6pm" are `exact`; "6:30" is `colon`; "6" is `bare`. */
      notation: 'exact' | 'colon' | 'bare';
    };

interface TimeMatch {
  expression: TimeExpression;
  wordCount: number;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_BY_FRACTION: Record<string, number> = {
  'half past': 30,
  'quarter past': 15,
  'quarter to': -15,
  'et demi': 30,
  'et demie': 30,
  'et quart': 15,
  'moins le quart': -15,
  'moins quart': -15,
  '5 past': 5,
  '10 past': 10,
  'moins 5': -5,
  'moins 10': -10,
  'moins 20': -20,
  'moins vingt': -20,
};
const MINUTES_BY_NAMED_DELAY: Record<string, number> = {
  'an hour': 60,
  'half an hour': 30,
  '1 demi heure': 30,
  '1 quart d heure': 15,
};
const HOURS_BY_NAME: Record<string, number> = {
  noon: 12,
  midday: 12,
  midi: 12,
  midnight: 0,
  minuit: 0,
};

const listKeys = (record: object): string => Object.keys(record).join('|');
const HOUR_UNIT = 'heures?|hours?|hrs?|h';
const MINUTE_UNIT = 'minutes?|mins?|mn';

const DELAY_PATTERN = new RegExp(
  `^(?:in|dans|ds)(?: about| around| like| environ| genre)? (?:(?<name>${listKeys(MINUTES_BY_NAMED_DELAY)})|(?<minutesOnly>\\d+) ?(?:${MINUTE_UNIT})` +
    `|(?<hours>\\d+) ?(?:${HOUR_UNIT})(?: ?(?<minutes>\\d\\d)(?: ?(?:${MINUTE_UNIT}))?)?)(?= |$)`,
);
const CLOCK_PATTERN = new RegExp(
  `^(?:(?<prefix>${listKeys(MINUTES_BY_FRACTION)}) )?(?<hours>\\d\\d?|${listKeys(HOURS_BY_NAME)})` +
    `(?<separator> ?(?:${HOUR_UNIT})|:| o ?clock)?(?: ?(?<minutes>\\d\\d)(?: ?(?:h|${MINUTE_UNIT}))?)?` +
    `(?: (?<suffix>${listKeys(MINUTES_BY_FRACTION)}))?(?: ?(?<meridiem>am|pm))?(?: ?ish)?(?= |$)(?! (?:${MINUTE_UNIT})\\b)`,
);

const TIME_WORDS = new Set(
  [MINUTES_BY_FRACTION, MINUTES_BY_NAMED_DELAY, HOURS_BY_NAME]
    .flatMap((record) => Object.keys(record))
    .flatMap((phrase) => phrase.split(' ')),
);

/** True for a word such as "ten" or "moins", which must not be corrected to a keyword. */
export function isTimeWord(word: string): boolean {
  return TIME_WORDS.has(word) || convertNumberWord(word) !== word;
}

type Groups = Partial<Record<string, string>>;

function parseDelay({ name, minutesOnly, hours = '0', minutes = '0' }: Groups): TimeExpression {
  const namedMinutes = MINUTES_BY_NAMED_DELAY[name ?? ''];
  return {
    kind: 'delay',
    minutes: namedMinutes ?? Number(hours) * MINUTES_PER_HOUR + Number(minutesOnly ?? minutes),
  };
}

function parseClock(groups: Groups, hasMarker: boolean): TimeExpression | null {
  const { prefix, hours = '', separator = '', minutes = '0', suffix, meridiem } = groups;
  const isNamed = hours in HOURS_BY_NAME;
  const fraction = prefix ?? suffix;
  if (!(hasMarker || isNamed || separator || meridiem || fraction)) return null;

  const writtenHours = HOURS_BY_NAME[hours] ?? Number(hours);
  if (writtenHours > 24 || Number(minutes) >= MINUTES_PER_HOUR) return null;
  const isTwelveHourValue = writtenHours >= 1 && writtenHours <= 12;
  const hourCount =
    meridiem && isTwelveHourValue
      ? (writtenHours % 12) + (meridiem === 'pm' ? 12 : 0)
      : writtenHours % 24;
  const isExact =
    meridiem || isNamed || !isTwelveHourValue || /^0/.test(hours) || /h/.test(separator);
  const ambiguousNotation = separator === ':' ? 'colon' : 'bare';
  return {
    kind: 'clock',
    minutes:
      hourCount * MINUTES_PER_HOUR + Number(minutes) + (MINUTES_BY_FRACTION[fraction ?? ''] ?? 0),
    notation: isExact ? 'exact' : ambiguousNotation,
  };
}

/**
 * Returns the time that `words` starts with. A number without a unit is a time only when
 * `hasMarker` says that a word such as "at" or "after" precedes it.
 */
export function matchTime(words: readonly string[], hasMarker: boolean): TimeMatch | null {
  const text = words.map(convertNumberWord).join(' ');
  const delayMatch = DELAY_PATTERN.exec(text);
  const match = delayMatch ?? CLOCK_PATTERN.exec(text);
  if (!match?.groups) return null;
  const isArticle = words[0] === 'un' || words[0] === 'une';
  const expression = delayMatch
    ? parseDelay(match.groups)
    : parseClock(match.groups, hasMarker && !isArticle);
  return expression && { expression, wordCount: match[0].split(' ').length };
}
