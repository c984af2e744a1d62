import {
  getElement,
  getLocalizedName,
  getOrCreate,
  groupBy,
  type Line,
  type Locale,
  type Schedule,
} from '@tukki/transit';

import { createLexicon, type Lexicon } from '../language/spelling';
import { splitWords } from '../language/tokens';

/** What a rider can name as an origin or a destination. Platforms of one name are one location. */
export interface Location {
  kind: 'stop' | 'venue' | 'headsign';
  name: string;
  stopIds: string[];
}

export interface NameEntry<TValue> {
  value: TValue;
  /** The words of each name, the reply locale's first. */
  names: string[][];
  /** The words of `names` and, for a stop, of its venue's names. */
  words: Set<string>;
}

export type EntriesByWord<TValue> = Map<string, NameEntry<TValue>[]>;

export interface NameIndex {
  locations: Location[];
  lines: Line[];
  locationEntries: EntriesByWord<Location>;
  headsignEntries: EntriesByWord<Location>;
  lineEntries: EntriesByWord<Line>;
  words: Set<string>;
  lexicon: Lexicon;
}

type NamedRecord = Parameters<typeof getLocalizedName>[0];

function createEntry<TValue>(
  value: TValue,
  names: string[],
  contextNames: string[] = [],
): NameEntry<TValue> {
  const nameWords = [...new Set(names)].map(splitWords);
  return {
    value,
    names: nameWords,
    words: new Set([...nameWords.flat(), ...contextNames.flatMap(splitWords)]),
  };
}

function indexByWord<TValue>(entries: NameEntry<TValue>[]): EntriesByWord<TValue> {
  const entriesByWord: EntriesByWord<TValue> = new Map();
  for (const entry of entries) {
    for (const word of entry.words)
      getOrCreate(entriesByWord, word, (): NameEntry<TValue>[] => []).push(entry);
  }
  return entriesByWord;
}

function getNames({ name_fr, name_en }: NamedRecord): string[] {
  return [name_fr, name_en];
}

function createLocationEntries(schedule: Schedule, locale: Locale): NameEntry<Location>[] {
  const servedStops = schedule.stops.filter(({ id }) => schedule.callsByStopId.has(id));
  const stopsByName = groupBy(servedStops, (stop) =>
    splitWords(getLocalizedName(stop, locale)).join(' '),
  );
  const stopEntries = [...stopsByName.values()].map((stops) => {
    const name = getLocalizedName(getElement(stops, 0), locale);
    const venues = stops.flatMap(({ venueId }) => schedule.venuesById.get(venueId ?? '') ?? []);
    return createEntry<Location>(
      { kind: 'stop', name, stopIds: stops.map(({ id }) => id) },
      [name, ...stops.flatMap(getNames)],
      venues.flatMap(getNames),
    );
  });

  const stopsByVenueId = groupBy(servedStops, ({ venueId }) => venueId);
  const venueEntries = schedule.venues.flatMap((venue) => {
    const name = getLocalizedName(venue, locale);
    const stopIds = stopsByVenueId.get(venue.id)?.map(({ id }) => id);
    return stopIds
      ? createEntry<Location>({ kind: 'venue', name, stopIds }, [name, ...getNames(venue)])
      : [];
  });
  return [...stopEntries, ...venueEntries];
}

function createHeadsignEntries(schedule: Schedule): NameEntry<Location>[] {
  const directionsByHeadsign = groupBy(
    schedule.directionsById.values(),
    ({ headsign }) => headsign,
  );
  return [...directionsByHeadsign].map(([name, directions]) => {
    const stopIds = [...new Set(directions.map((direction) => getElement(direction.stopIds, -1)))];
    return createEntry<Location>({ kind: 'headsign', name, stopIds }, [name]);
  });
}

export function createNameIndex(schedule: Schedule, locale: Locale): NameIndex {
  const entries = createLocationEntries(schedule, locale);
  const locationEntries = indexByWord(entries);
  const lineEntries = indexByWord(
    schedule.lines.map((line) => createEntry(line, [line.name, line.shortName])),
  );
  const headsignEntries = indexByWord(createHeadsignEntries(schedule));
  const words = new Set([
    ...locationEntries.keys(),
    ...headsignEntries.keys(),
    ...lineEntries.keys(),
  ]);
  return {
    locations: entries.map(({ value }) => value),
    lines: schedule.lines,
    locationEntries,
    headsignEntries,
    lineEntries,
    words,
    lexicon: createLexicon(words),
  };
}
