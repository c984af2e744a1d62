import { formatServiceTime, indexById } from '@tukki/transit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import { accreditationSchema, addHashes, deleteListedRiders } from './accreditations';
import { clockTimeField, createDateField } from './csv/dateTimeFields';
import { idField } from './csv/fields';
import { readInputFile } from './csv/inputFile';
import { type CsvTable, parseCsv } from './csv/parseCsv';
import type { ImportContext } from './runImport';
import { insertRows } from './tableWriter';

interface TripDetails {
  date: string;
  time: string;
  pickup_stop_id: string;
}

interface StoredTrip extends TripDetails {
  confirmed_at: Date | null;
}

interface ListedTrip extends TripDetails {
  accreditation_number: string;
  hash: string;
  isAccredited: boolean;
  storedTrip: StoredTrip | undefined;
}

export function isSameTrip(first: TripDetails, second: TripDetails): boolean {
  return (
    first.date === second.date &&
    first.time === second.time &&
    first.pickup_stop_id === second.pickup_stop_id
  );
}

/** Reads an airport trips file, and adds to each row what the database holds for its rider. */
export async function readAirportTrips(
  path: string,
  context: ImportContext,
): Promise<CsvTable<ListedTrip>> {
  const schema = accreditationSchema.extend({
    date: createDateField(context.dateOrder),
    time: clockTimeField.transform(formatServiceTime),
    pickup_stop_id: idField,
  });
  const table = parseCsv(await readInputFile(path), schema, context);
  context.reportProgress(`Looking up ${table.rows.length} riders`);
  const rows = addHashes(table.rows, context);

  const isListed = sql<boolean>`accreditation_hash = ANY(${rows.map(({ hash }) => hash)})`;
  const { database } = context;
  const accreditations = await database
    .selectFrom('accreditations')
    .selectAll()
    .where(isListed)
    .execute();
  const storedTrips = await database
    .selectFrom('airport_trips')
    .selectAll()
    .where(isListed)
    .execute();
  const accreditedHashes = new Set(accreditations.map((row) => row.accreditation_hash));
  const storedTripsByHash = new Map(storedTrips.map((trip) => [trip.accreditation_hash, trip]));
  return {
    ...table,
    rows: rows.map((row) => ({
      ...row,
      isAccredited: accreditedHashes.has(row.hash),
      storedTrip: storedTripsByHash.get(row.hash),
    })),
  };
}

export async function importAirportTrips(path: string, context: ImportContext): Promise<string[]> {
  const { database, errors } = context;
  const { rows } = await readAirportTrips(path, context);
  const stopsById = indexById(await database.selectFrom('stops').select('id').execute());
  errors.checkUnique(rows, 'accreditation_number', (row) => row.accreditation_number);
  for (const { location, isAccredited, accreditation_number, pickup_stop_id } of rows) {
    if (!isAccredited) {
      const reason = 'is not accredited; add it with import-accreditations';
      errors.addCellError(location, 'accreditation_number', accreditation_number, reason);
    }
    if (!stopsById.has(pickup_stop_id)) {
      errors.addCellError(location, 'pickup_stop_id', pickup_stop_id, 'is not the id of a stop');
    }
  }
  errors.throwIfAny();

  // A changed trip is replaced: it gets a new id and loses its confirmation.
  const newRows = rows.filter((row) => !row.storedTrip || !isSameTrip(row, row.storedTrip));
  context.reportProgress(`Writing ${newRows.length} airport trips`);
  const replacedTrips = await database
    .deleteFrom('airport_trips')
    .where('accreditation_hash', '=', sql<string>`ANY(${newRows.map(({ hash }) => hash)})`)
    .returning('confirmed_at')
    .execute();
  await insertRows(
    database,
    'airport_trips',
    newRows.map(({ hash, date, time, pickup_stop_id }) => ({
      id: randomUUID(),
      accreditation_hash: hash,
      date,
      time,
      pickup_stop_id,
      confirmed_at: null,
    })),
  );
  const clearedCount = replacedTrips.filter((trip) => trip.confirmed_at).length;
  return [
    `Airport trips: ${newRows.length - replacedTrips.length} added, ` +
      `${replacedTrips.length} changed, ${rows.length - newRows.length} unchanged`,
    `Confirmations cleared: ${clearedCount}`,
  ];
}

export async function removeAirportTrips(path: string, context: ImportContext): Promise<string[]> {
  const { deletedCount, notFoundLines } = await deleteListedRiders('airport_trips', path, context);
  return [`Airport trips: ${deletedCount} removed`, ...notFoundLines];
}
