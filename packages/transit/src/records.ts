/** The records that the API exchanges. Datetimes are ISO 8601 strings. */

export type Locale = 'fr' | 'en';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Venue {
  id: string;
  name_fr: string;
  name_en: string;
}

/** A stop without its coordinates, which is all that schedule queries need. */
export interface ScheduleStop {
  id: string;
  name_fr: string;
  name_en: string;
  venueId: string | null;
}

export interface Stop extends ScheduleStop, Coordinates {}

export interface Direction {
  id: string;
  lineId: string;
  headsign: string;
  /** A stop may occur twice, so a position in a direction is an index into this array. */
  stopIds: string[];
  /** Encoded polyline, precision 5. */
  shape?: string;
  noPickupStopIndexes?: number[];
  noDropOffStopIndexes?: number[];
}

export interface Line {
  id: string;
  name: string;
  shortName: string;
  colour: string;
  directions: Direction[];
  venueIds: string[];
  isGeolocated: boolean;
}

/** Evenly spaced trips of one direction. Times are `HH:MM` or `HH:MM:SS` and may pass 24:00. */
export interface ServiceDay {
  lineId: string;
  directionId: string;
  date: string;
  firstDeparture: string;
  lastDeparture: string;
  headwayMin: number;
  tripDurationMin: number;
  stopOffsetsMin: number[];
}

export interface TimetableData<TStop extends ScheduleStop = Stop> {
  lines: Line[];
  stops: TStop[];
  venues: Venue[];
  serviceDays: ServiceDay[];
}

export interface Notice {
  id: string;
  text_fr: string;
  text_en: string;
  validUntil: string;
  /** Empty when the notice concerns the whole network. */
  lineIds: string[];
}

/** A position as a tracker reports it. */
export interface PositionReport extends Coordinates {
  vehicleId: string;
  lineId: string;
  directionId: string;
  timestamp: string;
  nextStopId?: string;
}

/** Identifies a planned trip by its direction and its departure from the first stop. */
export interface TripReference {
  directionId: string;
  tripStartAt: string;
}

/** A position report matched to its route and planned trip. */
export interface VehiclePosition extends PositionReport {
  nextStopId: string;
  /** 0 while the bus waits at its first stop. */
  nextStopIndex: number;
  /** Distance along the route at the last on-route position. */
  distanceMeters: number;
  /** Planned departure of the matched trip from its first stop; null without a matching trip. */
  tripStartAt: string | null;
  /** Timestamp of the last on-route position; present only while the bus is off its route. */
  offRouteSince?: string;
  /** The trip that the bus completed before this one. */
  completedTrip?: TripReference;
}

/** By direction id, the measured seconds from each stop to the next; null where unmeasured. */
export type SegmentTimes = Record<string, (number | null)[]>;
