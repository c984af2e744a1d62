import type { Line } from '@tukki/transit';

import type { Location } from '../names/nameIndex';

export type Intent =
  | 'next'
  | 'first'
  | 'last'
  | 'timetable'
  | 'frequency'
  | 'duration'
  | 'route'
  | 'alight'
  | 'stopList';

/** 0 is today and 1 is tomorrow; the extract holds no other day. */
export type DayOffset = 0 | 1;

export type TimeRelation = 'leave_at' | 'leave_by' | 'arrive_by';

export interface TimeLimit {
  relation: TimeRelation;
  timeMs: number;
}

/** A question in which every slot has at most one value. */
export interface Query {
  intent: Intent;
  line: Line | null;
  origin: Location | null;
  destination: Location | null;
  /** Null when the question names no day, or when `timeLimit` settles it. */
  dayOffset: DayOffset | null;
  timeLimit: TimeLimit | null;
  /** How many departures to list. */
  departureCount: number;
}

/** A name in a question. It is ambiguous with several candidates. */
export interface Mention<TValue> {
  text: string;
  candidates: TValue[];
}

export interface ParsedQuestion extends Pick<Query, 'intent' | 'dayOffset' | 'departureCount'> {
  line?: Mention<Line>;
  origin?: Mention<Location>;
  destination?: Mention<Location>;
  /** Two when an hour may be in the morning or the evening. */
  timeLimits: TimeLimit[];
  /** Unknown words that stand apart from every slot. The reply names them. */
  skippedWords: string[];
}
