import type { Endpoints } from './endpoints';
import type { Intent } from './query';
import { hasMeaning, isKeyword, type Term } from './terms';

/** When a question has keywords of several intents, the first of these wins. */
const KEYWORD_INTENTS = [
  'first',
  'last',
  'next',
  'frequency',
  'duration',
  'alight',
  'route',
  'timetable',
] as const;

const GRAMMAR_MEANINGS = ['article', 'from', 'of', 'to', 'at', 'for', 'until'] as const;

/** True when the question is about shuttles, unlike "when is the next match at the arena?". */
function isAboutShuttles(terms: readonly Term[], { origin, destination }: Endpoints): boolean {
  if (origin && destination) return true;
  if (terms.some(({ kind }) => kind === 'line')) return true;
  if (hasMeaning(terms, 'vehicle', 'vehicles', 'line', 'alight')) return true;
  if (terms.some(({ text }) => /\b(bus|shuttle|departure|line|navette|ligne)/.test(text)))
    return true;
  if (hasMeaning(terms, 'motionVerb', 'arrivalVerb') && destination) return true;
  return !hasMeaning(terms, 'event', 'where') && terms.every(({ kind }) => kind !== 'unknown');
}

/** True for a question without any verb or question word, such as "main gate 18h". */
function isTelegraphic(terms: readonly Term[]): boolean {
  return terms.every(
    (term) =>
      term.kind !== 'keyword' ||
      isKeyword(term, ...GRAMMAR_MEANINGS, 'aside', 'after', 'now', 'today', 'tomorrow') ||
      /^(please|pls|plz|stp|svp)$/.test(term.text),
  );
}

function findKeywordIntent(terms: readonly Term[]): Intent | undefined {
  if (hasMeaning(terms, 'first') && hasMeaning(terms, 'last')) return 'timetable';
  if (hasMeaning(terms, 'frequency') && hasMeaning(terms, 'duration', 'timetable'))
    return 'timetable';
  if (hasMeaning(terms, 'nextSeveral')) return 'next';
  return KEYWORD_INTENTS.find((intent) => hasMeaning(terms, intent));
}

function inferIntent(terms: readonly Term[], { origin, destination }: Endpoints): Intent | null {
  const hasLine = terms.some(({ kind }) => kind === 'line');
  const hasLocation = Boolean(origin ?? destination);
  const hasTime = terms.some(({ kind }) => kind === 'time') || hasMeaning(terms, 'now');
  if (hasMeaning(terms, 'stopList')) return hasLocation ? 'route' : 'stopList';
  if (hasMeaning(terms, 'where')) {
    const isAboutStops =
      hasMeaning(terms, 'motionVerb', 'departureVerb') ||
      terms.some(({ text }) => /stop|arret/.test(text));
    if (!isAboutStops) return null;
    return hasLocation ? 'route' : 'stopList';
  }
  if (hasLine && !hasLocation) {
    const isAboutService = terms.some(({ text }) =>
      /^(run|operat|circul|roul|fonctionn)/.test(text),
    );
    return hasTime || (hasMeaning(terms, 'when') && !isAboutService) ? 'next' : 'timetable';
  }
  if (origin && destination) return 'next';
  if (destination) return hasTime || hasMeaning(terms, 'when') ? 'next' : 'route';
  if (
    hasLine &&
    !hasTime &&
    terms.some(({ text }) => /^(stop|arrete|passe?)$/.test(text)) &&
    !hasMeaning(terms, 'when')
  )
    return 'route';
  if (hasLine || hasMeaning(terms, 'vehicle', 'vehicles', 'departureVerb')) {
    return hasLocation || hasTime || hasMeaning(terms, 'when') ? 'next' : null;
  }
  return origin && isTelegraphic(terms) ? 'next' : null;
}

/** Returns what the question asks for, or null when it is not about the timetable. */
export function findIntent(terms: readonly Term[], endpoints: Endpoints): Intent | null {
  if (!isAboutShuttles(terms, endpoints)) return null;
  // In "my race starts at 3pm" the verb is about the race.
  const ownTerms = terms.filter(
    (term, termIndex) =>
      !(
        isKeyword(term, 'first', 'last') &&
        hasMeaning(terms.slice(Math.max(0, termIndex - 1), termIndex + 2), 'event')
      ),
  );
  const intent = findKeywordIntent(ownTerms) ?? inferIntent(terms, endpoints);
  const hasSubject =
    terms.some(({ kind }) => kind === 'line' || kind === 'location') ||
    hasMeaning(
      terms,
      'vehicle',
      'vehicles',
      'line',
      'alight',
      'timetable',
      'nextSeveral',
      'next',
      'frequency',
    ) ||
    terms.some(({ text }) => /\b(bus|shuttle|line|navette|ligne)/.test(text));
  return hasSubject ? intent : null;
}
