import { getPrepositionRole, type Endpoints } from './endpoints';
import { findMarker, hasKind, hasMeaning, isKeyword, type Term } from './terms';
import { hasDigit } from '../language/tokens';
import type { Meaning } from '../language/vocabulary';

/** A term with its neighbours in the same clause. */
interface TermContext {
  term: Term;
  previousTerm: Term | undefined;
  nextTerm: Term | undefined;
  /** The nearest preceding term that is not an article. */
  marker: Term | undefined;
  termBeforeMarker: Term | undefined;
}

const MAX_SKIPPED_WORD_COUNT = 2;
const INTENT_MEANINGS: Meaning[] = [
  'next',
  'nextSeveral',
  'first',
  'last',
  'timetable',
  'frequency',
  'duration',
  'alight',
  'stopList',
];
/** A word that was corrected to one of these is more likely a typo than an unknown name. */
const TRUSTED_CORRECTIONS: Meaning[] = [
  ...INTENT_MEANINGS,
  'today',
  'tonight',
  'tomorrow',
  'line',
  'vehicle',
  'vehicles',
  'from',
  'to',
  'after',
  'before',
  'route',
];
/** An unknown word after one of these may be a day, a time or another subject. */
const QUALIFYING_MEANINGS: Meaning[] = [
  'at',
  'by',
  'around',
  'until',
  'today',
  'demonstrative',
  'next',
  'first',
  'last',
];

function getTermContext(terms: readonly Term[], term: Term): TermContext {
  const termIndex = terms.indexOf(term);
  const precedingTerms = term.startsClause ? [] : terms.slice(0, termIndex);
  const marker = findMarker(precedingTerms);
  const nextTerm = terms[termIndex + 1];
  return {
    term,
    previousTerm: precedingTerms.at(-1),
    nextTerm: nextTerm?.startsClause ? undefined : nextTerm,
    marker,
    termBeforeMarker: marker && terms[terms.indexOf(marker) - 1],
  };
}

/** True when the term stands where the question lacks an origin, a destination or a line. */
function isInEmptySlot({ marker }: TermContext, endpoints: Endpoints, hasLine: boolean): boolean {
  const role = getPrepositionRole(marker);
  if (role) return !endpoints[role];
  if (isKeyword(marker, 'line')) return !hasLine;
  return (
    isKeyword(marker, 'at', 'motionVerb', 'arrivalVerb') &&
    !(endpoints.origin && endpoints.destination)
  );
}

/** Returns the locations that the term may belong to, as "Paris" in "Paris arena" or "gare de Paris". */
function getAdjacentLocations({
  previousTerm,
  nextTerm,
  marker,
  termBeforeMarker,
}: TermContext): Extract<Term, { kind: 'location' }>[] {
  const neighbours = [
    previousTerm,
    nextTerm,
    isKeyword(marker, 'of') ? termBeforeMarker : undefined,
  ];
  return neighbours.filter((neighbour) => neighbour?.kind === 'location');
}

function isUnknownWordBlocking(context: TermContext): boolean {
  const { term, previousTerm, nextTerm, marker } = context;
  return (
    hasDigit(term.text) ||
    getAdjacentLocations(context).length > 0 ||
    previousTerm?.kind === 'time' ||
    nextTerm?.kind === 'time' ||
    isKeyword(marker, ...QUALIFYING_MEANINGS)
  );
}

/** True for "after" or "before" without a time, as in "after my match". */
function isDanglingTimeMarker({ term, nextTerm }: TermContext): boolean {
  return isKeyword(term, 'after', 'before') && nextTerm?.kind !== 'time';
}

function isBlocking(context: TermContext, endpoints: Endpoints, hasLine: boolean): boolean {
  const { term, previousTerm, nextTerm } = context;
  const isInSlot = isInEmptySlot(context, endpoints, hasLine);
  if (term.kind === 'unknown') return isInSlot || isUnknownWordBlocking(context);
  // The assistant does not know which hotel is "my hotel".
  if (term.kind === 'location') return isKeyword(previousTerm, 'possessive');
  if (term.kind !== 'keyword') return false;
  if (term.meaning === 'unsupported' || isDanglingTimeMarker(context)) return true;

  // "To Thiès", "line A" and "gare est" may name something unknown, yet read as "this", "a", "is".
  const isDoubtfulCorrection = term.isCorrected && !isKeyword(term, ...TRUSTED_CORRECTIONS);
  const isLineLetter =
    isKeyword(previousTerm, 'line') &&
    term.text.length === 1 &&
    nextTerm?.kind !== 'time' &&
    !endpoints.destination;
  const isCompassPoint = term.text === 'est' && previousTerm?.kind === 'location';
  const mayCompleteName = isDoubtfulCorrection || isCompassPoint;
  if (mayCompleteName && getAdjacentLocations(context).some(({ isComplete }) => !isComplete))
    return true;
  return isInSlot && (isDoubtfulCorrection || isLineLetter || isKeyword(term, 'aside', 'event'));
}

/**
 * Returns the unknown words that an answer can skip, provided that it says so. Returns null when
 * a word may be an unknown name, day, time or subject.
 */
export function findSkippableWords(terms: readonly Term[], endpoints: Endpoints): string[] | null {
  const hasLine = hasKind(terms, 'line');
  if (terms.some((term) => isBlocking(getTermContext(terms, term), endpoints, hasLine)))
    return null;
  const words = terms.filter(({ kind }) => kind === 'unknown').map(({ text }) => text);
  if (words.length === 0) return words;

  const nameCount = terms.filter(({ kind }) => kind === 'line' || kind === 'location').length;
  const isClear = hasMeaning(terms, ...INTENT_MEANINGS)
    ? nameCount > 0
    : nameCount > 1 && hasMeaning(terms, 'route', 'when', 'motionVerb', 'arrivalVerb');
  return isClear && words.length <= MAX_SKIPPED_WORD_COUNT ? words : null;
}
