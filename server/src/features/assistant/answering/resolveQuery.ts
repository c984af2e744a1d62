import { getElement, type Line } from '@tukki/transit';

import type { Location } from '../names/nameIndex';
import type { Intent, Mention, ParsedQuestion, Query, TimeLimit } from '../parsing/query';

/** The values that each slot of a question may still have. */
export interface Candidates {
  line: Line[];
  origin: Location[];
  destination: Location[];
  timeLimit: TimeLimit[];
}

export type Slot = keyof Candidates;

/** These depend little on which stop of a venue the rider starts from. */
const VENUE_ORIGIN_INTENTS: readonly Intent[] = ['route', 'alight'];

function isOnLine({ stopIds }: Location, line: Line): boolean {
  return line.directions.some((direction) => direction.stopIds.some((id) => stopIds.includes(id)));
}

function containsLocation(outer: Location, inner: Location): boolean {
  return inner.stopIds.every((stopId) => outer.stopIds.includes(stopId));
}

/** Drops the candidates that `lines` do not serve, and merges a venue with its own stops. */
function narrowLocations(
  mention: Mention<Location> | undefined,
  lines: Line[],
  acceptsVenue: boolean,
): Location[] {
  const allCandidates = mention?.candidates ?? [];
  const servedCandidates = allCandidates.filter((location) =>
    lines.some((line) => isOnLine(location, line)),
  );
  const candidates = servedCandidates.length > 0 ? servedCandidates : allCandidates;
  const stops = candidates.filter(({ kind }) => kind === 'stop');
  const venues = candidates.filter(({ kind }) => kind !== 'stop');

  const [venue, otherVenue] = venues;
  const isOneVenue = venue && !otherVenue && stops.every((stop) => containsLocation(venue, stop));
  const hasHomonym = stops.length === 1 && getElement(stops, 0).name === venue?.name;
  if (isOneVenue && !hasHomonym && (acceptsVenue || stops.length === 0)) return [venue];
  return [
    ...stops,
    ...venues.filter((other) => !stops.some((stop) => containsLocation(other, stop))),
  ];
}

export function getCandidates(question: ParsedQuestion): Candidates {
  const line = question.line?.candidates ?? [];
  return {
    timeLimit: question.timeLimits,
    line,
    destination: narrowLocations(question.destination, line, true),
    origin: narrowLocations(question.origin, line, VENUE_ORIGIN_INTENTS.includes(question.intent)),
  };
}

export function findAmbiguousSlot(candidates: Candidates): Slot | undefined {
  return (['timeLimit', 'line', 'destination', 'origin'] as const).find(
    (slot) => candidates[slot].length > 1,
  );
}

/** Takes the first candidate of each slot. */
export function createQuery(
  { intent, dayOffset, departureCount }: ParsedQuestion,
  candidates: Candidates,
): Query {
  return {
    intent,
    dayOffset,
    departureCount,
    line: candidates.line[0] ?? null,
    origin: candidates.origin[0] ?? null,
    destination: candidates.destination[0] ?? null,
    timeLimit: candidates.timeLimit[0] ?? null,
  };
}

/** Returns the slot without which `query` has no answer. */
export function findMissingSlot({ intent, line, origin, destination }: Query): Slot | undefined {
  switch (intent) {
    case 'next':
    case 'first':
    case 'last':
      return line || origin ? undefined : 'origin';
    case 'timetable':
    case 'frequency':
      return line || origin || destination ? undefined : 'line';
    case 'duration':
      if (line || (origin && destination)) return undefined;
      if (origin) return 'destination';
      return destination ? 'origin' : 'line';
    case 'stopList':
      return line ? undefined : 'line';
    case 'route':
      return line || origin || destination ? undefined : 'destination';
    case 'alight':
      return destination ? undefined : 'destination';
  }
}
