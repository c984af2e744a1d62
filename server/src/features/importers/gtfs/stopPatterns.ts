import { encodePolyline, findMinimum, getElement, groupBy, type Stop } from '@tukki/transit';
import { hash } from 'node:crypto';

import type { DatesByServiceId } from './calendars';
import type { GtfsFeed } from './gtfsFeed';
import { distinguishHeadsigns } from './headsigns';
import type { GtfsTrip } from './trips';
import type { Located } from '../importErrors';
import { countDepartures, type DirectionDraft } from '../timetable/timetableDraft';
import { findStopOffShape } from '../timetable/validateTimetable';

const DIRECTION_HASH_LENGTH = 8;
/** The app writes "To" or "Vers" before a headsign. */
const HEADSIGN_PREFIX_PATTERN = /^(to|towards|vers|direction)\s+/i;

/** The trips of one route that call at the same stops under the same boarding rules. */
export interface StopPattern {
  directionId: string;
  trips: GtfsTrip[];
}

/** Depends on the pattern alone, so that a tracking outlives a re-import with other trips. */
function getDirectionId(trip: GtfsTrip): string {
  const pattern = JSON.stringify([
    trip.stopIds,
    trip.noPickupStopIndexes,
    trip.noDropOffStopIndexes,
  ]);
  return `${trip.row.route_id}-${hash('sha256', pattern).slice(0, DIRECTION_HASH_LENGTH)}`;
}

/** Returns the patterns with the most departures first, as a line's main directions. */
export function groupStopPatterns(
  trips: GtfsTrip[],
  datesByServiceId: DatesByServiceId,
): StopPattern[] {
  const countRuns = ({ row, departures }: GtfsTrip): number =>
    (datesByServiceId.get(row.service_id)?.size ?? 0) *
    departures.reduce((sum, series) => sum + countDepartures(series), 0);
  return [...groupBy(trips, getDirectionId)]
    .map(([directionId, patternTrips]) => ({
      directionId,
      trips: patternTrips,
      runCount: patternTrips.reduce((sum, trip) => sum + countRuns(trip), 0),
    }))
    .sort((a, b) => b.runCount - a.runCount || a.directionId.localeCompare(b.directionId));
}

function findMostCommon(values: (string | undefined)[]): string | undefined {
  const groups = groupBy(values.filter(Boolean), (value) => value);
  return findMinimum(groups.values(), (group) => -group.length)?.[0];
}

function encodeShapes(feed: GtfsFeed): Map<string | undefined, string> {
  return new Map(
    [...groupBy(feed.shapes, (row) => row.shape_id)].map(([shapeId, rows]) => {
      rows.sort((first, second) => first.shape_pt_sequence - second.shape_pt_sequence);
      const points = rows.map((row) => ({ lat: row.shape_pt_lat, lon: row.shape_pt_lon }));
      return [shapeId, encodePolyline(points)];
    }),
  );
}

/** A shape that misses its stops is left out, since buses on the real road would be off route. */
export function createDirections(
  patterns: StopPattern[],
  feed: GtfsFeed,
  stopsById: Map<string, Stop>,
): { directions: Located<DirectionDraft>[]; unusableShapeIds: string[] } {
  const shapesById = encodeShapes(feed);
  const unusableShapeIds = new Set<string>();

  const directions = patterns.map(({ directionId, trips }) => {
    const { row, departures, ...pattern } = getElement(trips, 0);
    const stops = pattern.stopIds.flatMap((stopId) => stopsById.get(stopId) ?? []);
    const shapeId = findMostCommon(trips.map((trip) => trip.row.shape_id));
    const shape = shapesById.get(shapeId);
    const isShapeUsable = shape !== undefined && !findStopOffShape(stops, shape);
    if (shapeId && !isShapeUsable) unusableShapeIds.add(shapeId);
    const tripHeadsign = findMostCommon(trips.map((trip) => trip.row.trip_headsign));
    return {
      ...pattern,
      location: row.location,
      id: directionId,
      lineId: row.route_id,
      headsign: tripHeadsign?.replace(HEADSIGN_PREFIX_PATTERN, '') ?? getElement(stops, -1).name_fr,
      shape: isShapeUsable ? shape : undefined,
      stopNames: stops.map((stop) => stop.name_fr),
    };
  });
  return {
    directions: [...groupBy(directions, ({ lineId }) => lineId).values()].flatMap(
      distinguishHeadsigns,
    ),
    unusableShapeIds: [...unusableShapeIds],
  };
}
