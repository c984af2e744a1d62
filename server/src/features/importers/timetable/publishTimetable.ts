import { formatServiceTime, getEventDate, indexById, SECONDS_PER_MINUTE } from '@tukki/transit';

import type { Database } from '../../../database/connection';
import type { ImportContext } from '../runImport';
import { addSortIndexes, describeChanges, insertRows, selectContentHashes } from '../tableWriter';
import { describeCoverage, selectServiceDates } from './serviceCoverage';
import type { TimetableDraft } from './timetableDraft';
import { validateTimetable } from './validateTimetable';

const REPORTED_TABLES = [
  { table: 'venues', label: 'Venues' },
  { table: 'stops', label: 'Stops' },
  { table: 'lines', label: 'Lines' },
  { table: 'directions', label: 'Directions' },
  { table: 'service_bands', label: 'Departures by direction' },
] as const;

async function checkPickupStops(draft: TimetableDraft, context: ImportContext): Promise<void> {
  const stopsById = indexById(draft.stops);
  const pickupStops = await context.database
    .selectFrom('airport_trips')
    .select(({ fn }) => ['pickup_stop_id as stopId', fn.countAll().as('tripCount')])
    .groupBy('pickup_stop_id')
    .execute();
  for (const { stopId, tripCount } of pickupStops) {
    if (stopsById.has(stopId) || draft.invalidRowIds.has(stopId)) continue;
    context.errors.add(
      `The import would drop stop "${stopId}", the pickup stop of ${tripCount} airport trip(s). ` +
        'Keep the stop, or first run import-airport-trips or remove-airport-trips.',
    );
  }
}

async function checkComingService(draft: TimetableDraft, context: ImportContext): Promise<void> {
  const today = getEventDate(context.nowMs);
  if (draft.serviceBands.some(({ dates }) => (dates.at(-1) ?? '') >= today)) return;
  const lastDate = (await selectServiceDates(context.database)).at(-1) ?? '';
  if (lastDate < today) return;
  context.errors.add(
    `The new timetable has no service from today (${today}) on, and would replace one that is in ` +
      `service until ${lastDate}. Check its dates.`,
  );
}

async function replaceNetwork(database: Database, draft: TimetableDraft): Promise<void> {
  // Deleting the lines cascades to their directions, bands and GTFS trips.
  for (const table of ['lines', 'stops', 'venues'] as const) {
    await database.deleteFrom(table).execute();
  }
  const stopRows = draft.stops.map((stop) => ({ ...stop, venue_id: stop.venueId }));
  const lineRows = draft.lines.map((line) => ({
    ...line,
    short_name: line.shortName,
    is_geolocated: line.isGeolocated,
  }));
  const directionRows = draft.directions.map((direction) => ({
    id: direction.id,
    line_id: direction.lineId,
    headsign: direction.headsign,
    stop_ids: direction.stopIds,
    shape: direction.shape ?? null,
    no_pickup_stop_indexes: direction.noPickupStopIndexes ?? [],
    no_drop_off_stop_indexes: direction.noDropOffStopIndexes ?? [],
  }));
  await insertRows(database, 'venues', addSortIndexes(draft.venues));
  await insertRows(database, 'stops', addSortIndexes(stopRows));
  await insertRows(database, 'lines', addSortIndexes(lineRows));
  await insertRows(database, 'directions', addSortIndexes(directionRows));
}

async function insertService(database: Database, draft: TimetableDraft): Promise<void> {
  const directionsById = indexById(draft.directions);
  const bandRows = draft.serviceBands.map((band) => {
    const { stopOffsetsSeconds = directionsById.get(band.directionId)?.stopOffsetsSeconds } = band;
    return {
      direction_id: band.directionId,
      dates: band.dates,
      first_departure: formatServiceTime(band.firstDepartureSeconds),
      last_departure: formatServiceTime(band.lastDepartureSeconds),
      headway_min: band.headwaySeconds / SECONDS_PER_MINUTE,
      stop_offsets_min: stopOffsetsSeconds?.map((seconds) => seconds / SECONDS_PER_MINUTE) ?? [],
    };
  });
  await insertRows(database, 'service_bands', bandRows);
  await insertRows(database, 'gtfs_trips', draft.gtfsTrips);
}

/** Validates `draft`, replaces the stored timetable with it and describes the change. */
export async function publishTimetable(
  draft: TimetableDraft,
  context: ImportContext,
): Promise<string[]> {
  const { database, errors, reportProgress } = context;
  reportProgress(`Validating ${draft.directions.length} directions`);
  validateTimetable(draft, errors);
  await checkPickupStops(draft, context);
  errors.throwIfAny();
  // Only now, because invalid rows are absent from the draft and may be the coming service.
  await checkComingService(draft, context);
  errors.throwIfAny();

  reportProgress(`Writing ${draft.serviceBands.length} service bands`);
  const previousTables = [];
  for (const { table, label } of REPORTED_TABLES) {
    previousTables.push({ table, label, hashes: await selectContentHashes(database, table) });
  }
  await replaceNetwork(database, draft);
  await insertService(database, draft);

  const summary = [];
  for (const { table, label, hashes } of previousTables) {
    summary.push(
      `${label}: ${describeChanges(hashes, await selectContentHashes(database, table))}`,
    );
  }
  const serviceDates = await selectServiceDates(database);
  return [...summary, ...describeCoverage(serviceDates, getEventDate(context.nowMs))];
}
