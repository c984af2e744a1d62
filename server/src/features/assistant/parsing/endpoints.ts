import {
  findMarker,
  getTermMeaning,
  hasKind,
  hasMeaning,
  isKeyword,
  type Term,
  type TermOfKind,
} from './terms';
import type { Meaning } from '../language/vocabulary';

type Role = 'origin' | 'destination';

export type Endpoints = Partial<Record<Role, TermOfKind<'location'>>>;

const ROLES_BY_PREPOSITION: Partial<Record<Meaning, Role>> = {
  from: 'origin',
  of: 'origin',
  to: 'destination',
  until: 'destination',
  for: 'destination',
};

const ROLES_BY_VERB: Partial<Record<Meaning, Role>> = {
  departureVerb: 'origin',
  endVerb: 'origin',
  motionVerb: 'destination',
  arrivalVerb: 'destination',
  alight: 'destination',
  event: 'destination',
};

export function getPrepositionRole(term: Term | undefined): Role | undefined {
  const meaning = getTermMeaning(term);
  return meaning && ROLES_BY_PREPOSITION[meaning];
}

/** "At" and "à" take their role from the nearest verb since the previous location. */
function getVerbRole(precedingTerms: readonly Term[]): Role | undefined {
  const startIndex = precedingTerms.findLastIndex(({ kind }) => kind === 'location') + 1;
  return precedingTerms
    .slice(startIndex)
    .map((term) => (term.kind === 'keyword' ? ROLES_BY_VERB[term.meaning] : undefined))
    .findLast((role) => role !== undefined);
}

interface Endpoint {
  term: TermOfKind<'location'>;
  marker: Term | undefined;
  prepositionRole: Role | undefined;
  verbRole: Role | undefined;
}

/** True for "to Dakar stadium" or "gare de Saly": one unknown name made of two known words. */
function isCompoundName(terms: readonly Term[], first: Endpoint, second: Endpoint): boolean {
  if (second.term.startsClause || (first.term.isComplete && second.term.isComplete)) return false;
  const firstRole = first.prepositionRole ?? first.verbRole;
  if (second.marker === first.term) return firstRole !== undefined;
  const nextTerm = terms[terms.indexOf(first.term) + 1];
  return nextTerm === second.marker && getTermMeaning(nextTerm) === 'of' && !first.term.isComplete;
}

/** True for "to the zoo and the quay", which lists two locations of one role. */
function isEnumeration(terms: readonly Term[], { marker }: Endpoint): boolean {
  const hasBetween = terms.some(({ text }) => /\b(between|entre)\b/.test(text));
  return ['and', 'et'].includes(marker?.text ?? '') && !hasBetween;
}

/** True for "when does the bus arrive at the market?", which is asked by a rider who waits there. */
function asksForPassage(terms: readonly Term[], marker: Term | undefined): boolean {
  const isAboutBus = hasMeaning(terms, 'vehicle') || hasKind(terms, 'line');
  const isArriving = isKeyword(marker, 'at') && terms.some(({ text }) => /^arrives?$/.test(text));
  return (
    isAboutBus &&
    isArriving &&
    hasMeaning(terms, 'when', 'next') &&
    !hasKind(terms, 'time') &&
    !hasMeaning(terms, 'first', 'last')
  );
}

function getSingleRole(
  terms: readonly Term[],
  { marker, prepositionRole, verbRole }: Endpoint,
): Role {
  // "L'arrêt le plus proche du stade" and "le stade, c'est quel arrêt" name no origin.
  if (hasMeaning(terms, 'alight') && (!marker || isKeyword(marker, 'of'))) return 'destination';
  return asksForPassage(terms, marker) ? 'origin' : (prepositionRole ?? verbRole ?? 'origin');
}

function isFirstTheOrigin(first: Endpoint, second: Endpoint): boolean {
  for (const key of ['prepositionRole', 'verbRole'] as const) {
    if (first[key] === second[key]) continue;
    return first[key] === 'origin' || second[key] === 'destination';
  }
  return true;
}

/**
 * Gives each location of a question its role; null when they cannot be one origin and one
 * destination. A single location without a role of its own is the origin.
 */
export function findEndpoints(terms: readonly Term[]): Endpoints | null {
  const endpoints = terms.flatMap((term, termIndex): Endpoint[] => {
    if (term.kind !== 'location') return [];
    const precedingTerms = terms.slice(0, termIndex);
    const marker = findMarker(precedingTerms);
    return [
      {
        term,
        marker,
        prepositionRole: getPrepositionRole(marker),
        verbRole: getVerbRole(precedingTerms),
      },
    ];
  });

  const [first, second, third] = endpoints;
  if (!first) return {};
  if (!second) return { [getSingleRole(terms, first)]: first.term };
  const hasSameRole = first.prepositionRole && first.prepositionRole === second.prepositionRole;
  if (third || hasSameRole) return null;
  if (isEnumeration(terms, second) || isCompoundName(terms, first, second)) return null;
  return isFirstTheOrigin(first, second)
    ? { origin: first.term, destination: second.term }
    : { origin: second.term, destination: first.term };
}
