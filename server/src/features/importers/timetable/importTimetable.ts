import { decodePolyline, encodePolyline } from '@tukki/transit';
import { join } from 'node:path';
import { z } from 'zod';

import {
  allowAbsent,
  allowEmpty,
  booleanField,
  colourField,
  createField,
  createListField,
  idField,
  latitudeField,
  longitudeField,
  nameField,
} from '../csv/fields';
import { type InputFile, readInputFile } from '../csv/inputFile';
import { parseCsv } from '../csv/parseCsv';
import type { ImportContext } from '../runImport';
import { publishTimetable } from './publishTimetable';
import { parseServiceDays, stopOffsetsField } from './serviceDayRows';
import type { TimetableDraft } from './timetableDraft';

const shapeField = createField((text) => {
  const points = decodePolyline(text);
  return points.length >= 2 && encodePolyline(points) === text ? text : undefined;
}, 'is not an encoded polyline of precision 5');

const venueSchema = z.object({ id: idField, name_fr: nameField, name_en: nameField });
const stopSchema = venueSchema.extend({
  lat: latitudeField,
  lon: longitudeField,
  venue_id: allowEmpty(idField),
});
const lineSchema = z.object({
  id: idField,
  name: nameField,
  colour: colourField,
  is_geolocated: booleanField,
  short_name: allowAbsent(nameField),
});
const directionSchema = z.object({
  id: idField,
  line_id: idField,
  headsign: nameField,
  stop_ids: createListField(idField),
  stop_offsets_min: stopOffsetsField,
  shape: allowAbsent(shapeField),
});

async function readTimetable(directory: string, context: ImportContext): Promise<TimetableDraft> {
  const readFile = (fileName: string): Promise<InputFile> =>
    readInputFile(join(directory, fileName));
  const venues = parseCsv(await readFile('venues.csv'), venueSchema, context);
  const stops = parseCsv(await readFile('stops.csv'), stopSchema, context);
  const lines = parseCsv(await readFile('lines.csv'), lineSchema, context);
  const directions = parseCsv(await readFile('directions.csv'), directionSchema, context);

  return {
    venues: venues.rows,
    stops: stops.rows.map((row) => ({ ...row, venueId: row.venue_id ?? null })),
    lines: lines.rows.map((row) => ({
      ...row,
      shortName: row.short_name ?? row.id,
      isGeolocated: row.is_geolocated,
    })),
    directions: directions.rows.map((row) => ({
      ...row,
      lineId: row.line_id,
      stopIds: row.stop_ids,
      stopOffsetsSeconds: row.stop_offsets_min,
    })),
    serviceBands: parseServiceDays(await readFile('service_days.csv'), context),
    gtfsTrips: [],
    invalidRowIds: new Set(
      [venues, stops, lines, directions].flatMap(({ invalidRowIds }) => invalidRowIds),
    ),
  };
}

export async function importTimetable(
  directory: string,
  context: ImportContext,
): Promise<string[]> {
  return publishTimetable(await readTimetable(directory, context), context);
}
