import {
  createRouteGeometry,
  getDistanceMeters,
  getElement,
  getPointAlongRoute,
  indexById,
  SECONDS_PER_MINUTE,
  type Stop,
} from '@tukki/transit';

import type { ErrorCollector, RowLocation } from '../importErrors';
import type { TimetableDraft } from './timetableDraft';

/** The sum of the dates of all bands, which is what the database stores. */
const MAX_SERVICE_DAY_COUNT = 10_000_000;
const MAX_STOPS_PER_DIRECTION = 500;
const MAX_STOP_TO_SHAPE_METERS = 500;
/** Swapped coordinates, or a lost minus sign, move a stop much further than this. */
const MAX_STOP_SPACING_METERS = 500_000;

/** Returns the first of `stops` that `shape` does not pass, in order. */
export function findStopOffShape(stops: Stop[], shape: string): Stop | undefined {
  const route = createRouteGeometry(stops, shape);
  return stops.find((stop, index) => {
    const point = getPointAlongRoute(route, getElement(route.stopDistancesMeters, index));
    return getDistanceMeters(stop, point) > MAX_STOP_TO_SHAPE_METERS;
  });
}

function findOffsetError(offsets: number[], stopCount: number): string | undefined {
  if (offsets.length !== stopCount) return `has ${offsets.length} items for ${stopCount} stops`;
  if (offsets[0] !== 0) return 'does not start with 0';
  const index = offsets.findIndex((offset, index) => offset < (offsets[index - 1] ?? 0));
  return index >= 0 ? `decreases at item ${index + 1}` : undefined;
}

function checkOffsets(draft: TimetableDraft, errors: ErrorCollector): void {
  const checkList = (location: RowLocation, offsets: number[], stopCount: number): void => {
    const reason = findOffsetError(offsets, stopCount);
    if (!reason) return;
    const value = offsets.map((seconds) => seconds / SECONDS_PER_MINUTE).join('|');
    errors.addCellError(location, 'stop_offsets_min', value, reason);
  };
  for (const { location, stopOffsetsSeconds, stopIds } of draft.directions) {
    checkList(location, stopOffsetsSeconds, stopIds.length);
  }
  const directionsById = indexById(draft.directions);
  for (const { location, stopOffsetsSeconds, directionId } of draft.serviceBands) {
    const stopCount = directionsById.get(directionId)?.stopIds.length;
    if (stopOffsetsSeconds && stopCount) checkList(location, stopOffsetsSeconds, stopCount);
  }
}

function checkReferences(draft: TimetableDraft, errors: ErrorCollector): void {
  const createCheck = (column: string, recordName: string, records: { id: string }[]) => {
    const recordsById = indexById(records);
    return (location: RowLocation, id: string | null): void => {
      if (id === null || recordsById.has(id) || draft.invalidRowIds.has(id)) return;
      errors.addCellError(location, column, id, `is not the id of a ${recordName}`);
    };
  };
  const checkVenueId = createCheck('venue_id', 'venue', draft.venues);
  const checkLineId = createCheck('line_id', 'line', draft.lines);
  const checkStopId = createCheck('stop_ids', 'stop', draft.stops);
  const checkDirectionId = createCheck('direction_id', 'direction', draft.directions);

  for (const stop of draft.stops) checkVenueId(stop.location, stop.venueId);
  for (const { location, lineId, stopIds } of draft.directions) {
    checkLineId(location, lineId);
    for (const stopId of stopIds) checkStopId(location, stopId);
  }
  for (const band of draft.serviceBands) checkDirectionId(band.location, band.directionId);
}

function checkRoutes(draft: TimetableDraft, errors: ErrorCollector): void {
  const stopsById = indexById(draft.stops);
  for (const { location, stopIds, shape } of draft.directions) {
    if (stopIds.length < 2 || stopIds.length > MAX_STOPS_PER_DIRECTION) {
      const reason = `does not have 2 to ${MAX_STOPS_PER_DIRECTION} stops`;
      errors.addCellError(location, 'stop_ids', stopIds.join('|'), reason);
      continue;
    }
    const stops = stopIds.flatMap((stopId) => stopsById.get(stopId) ?? []);
    if (stops.length < 2) continue;

    const distantIndex = stops.findIndex(
      (stop, index) => getDistanceMeters(stop, stops[index - 1] ?? stop) > MAX_STOP_SPACING_METERS,
    );
    const stopOffShape = shape && findStopOffShape(stops, shape);
    if (distantIndex > 0) {
      const [from, to] = stops.slice(distantIndex - 1).map(({ id }) => `"${id}"`);
      const limit = `${MAX_STOP_SPACING_METERS / 1000} km`;
      errors.addRowError(
        location,
        `stops ${from} and ${to} are over ${limit} apart; check lat, lon`,
      );
    } else if (stopOffShape) {
      const reason = `does not pass within ${MAX_STOP_TO_SHAPE_METERS} m of stop "${stopOffShape.id}"`;
      errors.addCellError(location, 'shape', shape, `${reason} in the order of stop_ids`);
    }
  }
}

export function validateTimetable(draft: TimetableDraft, errors: ErrorCollector): void {
  for (const records of [draft.venues, draft.stops, draft.lines, draft.directions]) {
    errors.checkUnique<{ id: string }>(records, 'id', ({ id }) => id);
  }
  checkReferences(draft, errors);
  checkOffsets(draft, errors);
  checkRoutes(draft, errors);

  const serviceDayCount = draft.serviceBands.reduce((sum, { dates }) => sum + dates.length, 0);
  if (serviceDayCount > MAX_SERVICE_DAY_COUNT) {
    errors.add(
      `The timetable has ${serviceDayCount} service days (bands times dates), over the limit of ` +
        `${MAX_SERVICE_DAY_COUNT}. Shorten its date ranges.`,
    );
  }

  const lineIds = new Set(draft.directions.map(({ lineId }) => lineId));
  // An invalid row may be the direction of any line.
  for (const { location, id } of draft.invalidRowIds.size === 0 ? draft.lines : []) {
    if (!lineIds.has(id)) errors.addCellError(location, 'id', id, 'has no direction');
  }
}
