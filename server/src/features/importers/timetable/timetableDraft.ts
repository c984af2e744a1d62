import type { Direction, Line, Stop, Venue } from '@tukki/transit';

import type { GtfsTripRow } from '../../gtfsRealtime/tables';
import type { Located } from '../importErrors';

export type LineDraft = Omit<Line, 'directions' | 'venueIds'>;

export interface DirectionDraft extends Direction {
  /** Applies to each band that has no offsets of its own. */
  stopOffsetsSeconds: number[];
}

/** Evenly spaced departures, in seconds since the start of the service date. */
export interface DepartureSeries {
  firstDepartureSeconds: number;
  lastDepartureSeconds: number;
  /** 0 for a single trip. */
  headwaySeconds: number;
}

/** The feed serves a band as one `ServiceDay` on each of its dates. */
export interface ServiceBand extends DepartureSeries {
  directionId: string;
  /** Ascending. */
  dates: string[];
  stopOffsetsSeconds?: number[];
}

/** What both timetable importers produce, for one validator and one publisher. */
export interface TimetableDraft {
  venues: Located<Venue>[];
  stops: Located<Stop>[];
  lines: Located<LineDraft>[];
  directions: Located<DirectionDraft>[];
  serviceBands: Located<ServiceBand>[];
  gtfsTrips: GtfsTripRow[];
  /** Ids of rows that are already reported as invalid. */
  invalidRowIds: Set<string>;
}

export function countDepartures(series: DepartureSeries): number {
  const spanSeconds = series.lastDepartureSeconds - series.firstDepartureSeconds;
  return Math.floor(spanSeconds / (series.headwaySeconds || Infinity)) + 1;
}

export function listDepartureSeconds(series: DepartureSeries): number[] {
  return Array.from(
    { length: countDepartures(series) },
    (_, index) => series.firstDepartureSeconds + index * series.headwaySeconds,
  );
}
