import { z } from 'zod';

import { readGtfsFiles } from './readGtfsFiles';
import { createDate, serviceTimeField } from '../csv/dateTimeFields';
import {
  allowAbsent,
  booleanField,
  colourField,
  createField,
  createNumberField,
  type Field,
  idField,
  latitudeField,
  longitudeField,
  nameField,
} from '../csv/fields';
import { type CsvRow, type CsvTable, type ParseContext, parseCsv } from '../csv/parseCsv';
import type { ErrorCollector } from '../importErrors';

const dateField = createField(
  (text) => createDate(...(/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? [])),
  'is not a date such as 20261103',
);

function createIntegerField(min: number, max = 2 ** 32): Field<number> {
  return createNumberField(min, max).refine(Number.isInteger, 'is not a whole number');
}

/** The first column of each file is the id by which other files refer to its rows. */
const SCHEMAS = {
  agency: z.object({ agency_timezone: nameField }),
  stops: z.object({
    stop_id: idField,
    stop_name: allowAbsent(nameField),
    stop_lat: allowAbsent(latitudeField),
    stop_lon: allowAbsent(longitudeField),
    parent_station: allowAbsent(idField),
  }),
  routes: z.object({
    route_id: idField,
    route_short_name: allowAbsent(nameField),
    route_long_name: allowAbsent(nameField),
    route_color: allowAbsent(colourField),
    route_sort_order: allowAbsent(createIntegerField(0)),
  }),
  trips: z.object({
    trip_id: idField,
    route_id: idField,
    service_id: idField,
    trip_headsign: allowAbsent(nameField),
    direction_id: allowAbsent(createIntegerField(0, 1)),
    shape_id: allowAbsent(idField),
  }),
  stop_times: z.object({
    trip_id: idField,
    stop_id: idField,
    stop_sequence: createIntegerField(0),
    arrival_time: allowAbsent(serviceTimeField),
    departure_time: allowAbsent(serviceTimeField),
    pickup_type: allowAbsent(createIntegerField(0, 3)),
    drop_off_type: allowAbsent(createIntegerField(0, 3)),
  }),
  calendar: z.object({
    service_id: idField,
    monday: booleanField,
    tuesday: booleanField,
    wednesday: booleanField,
    thursday: booleanField,
    friday: booleanField,
    saturday: booleanField,
    sunday: booleanField,
    start_date: dateField,
    end_date: dateField,
  }),
  calendar_dates: z.object({
    service_id: idField,
    date: dateField,
    exception_type: createIntegerField(1, 2),
  }),
  frequencies: z.object({
    trip_id: idField,
    start_time: serviceTimeField,
    end_time: serviceTimeField,
    headway_secs: createIntegerField(1),
  }),
  shapes: z.object({
    shape_id: idField,
    shape_pt_lat: latitudeField,
    shape_pt_lon: longitudeField,
    shape_pt_sequence: createIntegerField(0),
  }),
  translations: z.object({
    table_name: z.string(),
    field_name: z.string(),
    language: z.string(),
    translation: z.string(),
    record_id: z.string().optional(),
    field_value: z.string().optional(),
  }),
};

type TableName = keyof typeof SCHEMAS;
export type GtfsRow<TName extends TableName> = CsvRow<z.output<(typeof SCHEMAS)[TName]>>;
export type GtfsFeed = { [TName in TableName]: GtfsRow<TName>[] };
type GtfsTables = { [TName in TableName]: CsvTable<z.output<(typeof SCHEMAS)[TName]>> };

const REQUIRED_TABLES = ['agency', 'stops', 'routes', 'trips', 'stop_times'];

function checkIds(tables: GtfsTables, errors: ErrorCollector): void {
  errors.checkUnique(tables.stops.rows, 'stop_id', (row) => row.stop_id);
  errors.checkUnique(tables.routes.rows, 'route_id', (row) => row.route_id);
  errors.checkUnique(tables.trips.rows, 'trip_id', (row) => row.trip_id);
  errors.checkUnique(tables.calendar.rows, 'service_id', (row) => row.service_id);

  const checkReferences = <TColumn extends string>(
    { rows }: CsvTable<Record<TColumn, string>>,
    column: TColumn,
    targets: CsvTable<Record<TColumn, string>>[],
    targetFileNames: string,
  ): void => {
    const ids = new Set(
      targets.flatMap((table) => [...table.rows.map((row) => row[column]), ...table.invalidRowIds]),
    );
    for (const row of rows.filter((row) => !ids.has(row[column]))) {
      errors.addCellError(row.location, column, row[column], `is not in ${targetFileNames}`);
    }
  };
  const calendars = [tables.calendar, tables.calendar_dates];
  checkReferences(tables.trips, 'route_id', [tables.routes], 'routes.txt');
  checkReferences(tables.trips, 'service_id', calendars, 'calendar.txt or calendar_dates.txt');
  checkReferences(tables.stop_times, 'trip_id', [tables.trips], 'trips.txt');
  checkReferences(tables.stop_times, 'stop_id', [tables.stops], 'stops.txt');
  checkReferences(tables.frequencies, 'trip_id', [tables.trips], 'trips.txt');
}

/** Returns the feed's rows once every cell and reference is valid; an absent file has none. */
export async function readGtfsFeed(path: string, context: ParseContext): Promise<GtfsFeed> {
  const { errors, reportProgress } = context;
  const files = await readGtfsFiles(
    path,
    Object.keys(SCHEMAS).map((name) => `${name}.txt`),
  );
  for (const name of REQUIRED_TABLES) {
    if (!files.get(`${name}.txt`)?.length) errors.add(`${path}: ${name}.txt is missing or empty`);
  }
  errors.throwIfAny();

  const tables = Object.entries(SCHEMAS).map(([name, schema]) => {
    const fileName = `${name}.txt`;
    const bytes = files.get(fileName);
    if (!bytes?.length) return [name, { rows: [], invalidRowIds: [] }] as const;
    reportProgress(`Reading ${fileName}`);
    return [name, parseCsv({ fileName, bytes }, schema, context)] as const;
  });
  checkIds(Object.fromEntries(tables) as GtfsTables, errors);
  errors.throwIfAny();
  return Object.fromEntries(tables.map(([name, { rows }]) => [name, rows])) as GtfsFeed;
}
