import type { Endpoints } from './endpoints';
import type { Intent } from './query';
import { hasKind, hasMeaning, isKeyword, type Term } from './terms';
import type { Meaning } from '../language/vocabulary';

/** When a question has keywords of several intents, the first of these wins. */
const KEYWORD_INTENTS = [
  'first',
  'next',
  'frequency',
  'duration',
  'alight',
  'route',
  'timetable',
] as const;
const DAY_MEANINGS: Meaning[] = [
  'now',
  'today',
  'demonstrative',
  'tomorrow',
  'weekday',
  'morning',
  'afternoon',
  'evening',
  'night',
  'tonight',
];
const TELEGRAPHIC_MEANINGS: Meaning[] = [
  ...DAY_MEANINGS,
  'article',
  'stop',
  'from',
  'of',
  'at',
  'after',
  'around',
  'aside',
];
/** Also finds the noun inside a phrase such as "which bus". */
const TRANSPORT_NOUN = /\b(bus|shuttle|departure|line|navette|ligne)/;

function mentionsTransport(terms: readonly Term[]): boolean {
  return (
    hasKind(terms, 'line') ||
    hasMeaning(terms, 'vehicle', 'vehicles', 'line', 'alight') ||
    terms.some(({ kind, text }) => kind === 'keyword' && TRANSPORT_NOUN.test(text))
  );
}

/** False for "when is the next match at the arena?" and for "how are you?". */
function isAboutShuttles(terms: readonly Term[], { origin, destination }: Endpoints): boolean {
  if (mentionsTransport(terms) || (origin && destination)) return true;
  if (destination && hasMeaning(terms, 'motionVerb', 'arrivalVerb')) return true;
  if (hasKind(terms, 'unknown') || hasMeaning(terms, 'event')) return false;
  return (
    hasKind(terms, 'location') || hasMeaning(terms, 'timetable', 'frequency', 'next', 'nextSeveral')
  );
}

function findKeywordIntent(allTerms: readonly Term[]): Intent | undefined {
  // In "my race starts at 3pm" and "my first match", the word is about the event.
  const hasTime = hasKind(allTerms, 'time');
  const isEventTime = hasTime && hasMeaning(allTerms, 'event');
  const terms = allTerms.filter((term) => !(isEventTime && isKeyword(term, 'first')));
  const asksForLast = hasMeaning(terms, 'last') || (!hasTime && hasMeaning(terms, 'endVerb'));
  if (asksForLast) return hasMeaning(terms, 'first') ? 'timetable' : 'last';
  if (hasMeaning(terms, 'frequency') && hasMeaning(terms, 'duration', 'timetable'))
    return 'timetable';
  if (hasMeaning(terms, 'nextSeveral')) return 'next';
  return KEYWORD_INTENTS.find((intent) => hasMeaning(terms, intent));
}

/** Returns the intent of a question that starts from "when". */
function inferTimeIntent(terms: readonly Term[]): Intent | null {
  const lastTerm = terms.findLast((term) => !isKeyword(term, ...DAY_MEANINGS, 'aside'));
  const hasLocation = hasKind(terms, 'location');
  if (!hasLocation && isKeyword(lastTerm, 'stop')) return 'last';
  if (!hasLocation && hasMeaning(terms, 'operateVerb')) return 'timetable';
  const hasSubject =
    mentionsTransport(terms) ||
    hasMeaning(terms, 'departureVerb', 'motionVerb', 'arrivalVerb', 'passVerb');
  return hasSubject ? 'next' : null;
}

function inferIntent(terms: readonly Term[], { origin, destination }: Endpoints): Intent | null {
  const hasLine = hasKind(terms, 'line');
  const routeIntent = origin || destination ? 'route' : 'stopList';
  if (hasMeaning(terms, 'stopList')) return routeIntent;
  if (hasMeaning(terms, 'where')) {
    return hasMeaning(terms, 'motionVerb', 'departureVerb', 'stop', 'passVerb')
      ? routeIntent
      : null;
  }
  if (origin && destination) return 'next';
  if (hasMeaning(terms, 'when')) return inferTimeIntent(terms);

  const hasTime = hasKind(terms, 'time') || hasMeaning(terms, 'now');
  if (destination) return hasTime ? 'next' : 'route';
  if (!origin) {
    if (hasTime && mentionsTransport(terms)) return 'next';
    return hasLine ? 'timetable' : null;
  }
  if (hasLine && !hasTime && hasMeaning(terms, 'stop', 'passVerb')) return 'route';
  const isTelegraphic = terms.every(
    (term) => term.kind !== 'keyword' || isKeyword(term, ...TELEGRAPHIC_MEANINGS),
  );
  return isTelegraphic || mentionsTransport(terms) || hasMeaning(terms, 'departureVerb')
    ? 'next'
    : null;
}

/** Returns what the question asks for, or null when it is not about the timetable. */
export function findIntent(terms: readonly Term[], endpoints: Endpoints): Intent | null {
  if (!isAboutShuttles(terms, endpoints)) return null;
  return findKeywordIntent(terms) ?? inferIntent(terms, endpoints);
}
