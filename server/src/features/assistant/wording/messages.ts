import type { MinuteRange } from '@tukki/transit';

import type { DayOffset, Intent, TimeRelation } from '../parsing/query';

export type Day = 'tonight' | 'today' | 'tomorrow';
type Order = 'earliest' | 'latest';

export interface LegDescription {
  line: string;
  headsign: string | null;
  origin: string;
  departureTime: string;
  destination: string;
  arrivalTime: string;
}

interface Names {
  line: string | null;
  origin: string | null;
  destination: string | null;
}

export interface QuestionParts extends Names {
  intent: Intent;
  isPlural: boolean;
  dayOffset: DayOffset | null;
  timeLimit: { relation: TimeRelation; time: string; isTomorrow: boolean } | null;
}

/** The assistant's wording in one language. Times arrive formatted. */
export interface Messages {
  prompts: Record<'line' | 'origin' | 'destination' | 'timeLimit', string>;
  ambiguousStopPrompt: string;
  originOffer: string;
  anyLineLabel: string;
  moreRows: string;
  stopsHeading: string;
  /** Must give a question that `parseQuestion` reads back to the same parts. */
  formatQuestion: (parts: QuestionParts) => string;
  formatSkippedWords: (words: string[]) => string;
  formatLaterDayTime: (time: string, dayOffset: number) => string;
  formatAfterMidnight: (time: string) => string;
  formatAlreadyLeft: (time: string) => string;
  formatWithArrival: (time: string, arrivalTime: string) => string;
  formatRide: (ride: { line: string; destination: string; origin: string | null }) => string;
  formatRow: (label: string, value: string) => string;
  formatDeparturesHeading: (heading: {
    order: Order;
    day: Day | null;
    origin: string | null;
  }) => string;
  formatJourneyHeading: (order: Order, day: Day) => string;
  formatSummaryHeading: (day: Day, origin: string | null) => string;
  formatBoarding: (leg: LegDescription, isAlternative: boolean) => string;
  formatChange: (first: LegDescription, second: LegDescription) => string;
  formatAlighting: (leg: LegDescription) => string;
  formatPastLeg: (leg: LegDescription) => string;
  formatJourneyDuration: (minutes: number) => string;
  formatRideDuration: (minutes: MinuteRange) => string;
  formatService: (firstTime: string, lastTime: string, headwayMin: MinuteRange) => string;
  formatSingleDeparture: (time: string) => string;
  formatDestinationStop: (lines: string[], stop: string, isAlternative: boolean) => string;
  formatLinesAtStop: (lines: string[], stop: string) => string;
  formatMissingService: (
    service: Names & { period: 'today' | 'tomorrow' | 'remaining' | 'limit' },
  ) => string;
}

/** Joins the parts that are present with spaces. */
export function joinWords(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function formatRange({ min, max }: MinuteRange, separator: string): string {
  return min === max ? `${min} min` : `${min} ${separator} ${max} min`;
}

export function getQuestionDay({ dayOffset, timeLimit }: QuestionParts): Day | null {
  if (dayOffset === 1 || timeLimit?.isTomorrow) return 'tomorrow';
  return dayOffset === 0 || timeLimit ? 'today' : null;
}
