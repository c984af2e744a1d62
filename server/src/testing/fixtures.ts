import type { TimetableData } from '@tukki/transit';
import { sql } from 'kysely';

import { TEST_ENVIRONMENT } from './testEnvironment';
import type { Database } from '../database/connection';
import { hashWithKey } from '../features/auth/hashing';

export function hashTestNumber(accreditationNumber: string) {
  return hashWithKey(accreditationNumber, TEST_ENVIRONMENT.ACCREDITATION_HASH_KEY);
}

export async function insertAccreditations(database: Database, accreditationNumbers: string[]) {
  await database
    .insertInto('accreditations')
    .values(accreditationNumbers.map((number) => ({ accreditation_hash: hashTestNumber(number) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Replaces the timetable in one transaction, without the importers' validation. */
export async function replaceTimetable(database: Database, timetable: TimetableData) {
  const directions = timetable.lines.flatMap((line) => line.directions);
  const rowsByTable = {
    venues: timetable.venues,
    stops: timetable.stops.map((stop) => ({ ...stop, venue_id: stop.venueId })),
    lines: timetable.lines.map((line) => ({
      ...line,
      short_name: line.shortName,
      is_geolocated: line.isGeolocated,
    })),
    directions: directions.map((direction) => ({
      ...direction,
      line_id: direction.lineId,
      stop_ids: direction.stopIds,
      no_pickup_stop_indexes: direction.noPickupStopIndexes ?? [],
      no_drop_off_stop_indexes: direction.noDropOffStopIndexes ?? [],
    })),
    service_bands: timetable.serviceDays.map((serviceDay) => ({
      direction_id: serviceDay.directionId,
      dates: [serviceDay.date],
      first_departure: serviceDay.firstDeparture,
      last_departure: serviceDay.lastDeparture,
      headway_min: serviceDay.headwayMin,
      stop_offsets_min: serviceDay.stopOffsetsMin,
    })),
  };

  await database.transaction().execute(async (transaction) => {
    for (const table of ['lines', 'stops', 'venues'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    for (const [table, rows] of Object.entries(rowsByTable)) {
      const json = JSON.stringify(rows.map((row, index) => ({ ...row, sort_index: index })));
      await sql`
        INSERT INTO ${sql.table(table)}
        SELECT * FROM json_populate_recordset(NULL::${sql.table(table)}, ${json})
      `.execute(transaction);
    }
  });
}

/** Returns line L1 on 2026-11-02: S1, S2 and S3 due north, every 20 min from 07:00 to 22:00. */
export function createTestTimetable(): TimetableData {
  return {
    lines: [
      {
        id: 'L1',
        name: 'Village – Arena',
        shortName: 'L1',
        colour: '#0E6B5A',
        isGeolocated: true,
        directions: [
          { id: 'L1-out', lineId: 'L1', headsign: 'Arena', stopIds: ['S1', 'S2', 'S3'] },
        ],
        venueIds: ['V1'],
      },
    ],
    stops: [
      { id: 'S1', name_fr: 'Village', name_en: 'Village', lat: 14.7, lon: -17.2, venueId: null },
      { id: 'S2', name_fr: 'Gare', name_en: 'Station', lat: 14.73, lon: -17.2, venueId: null },
      { id: 'S3', name_fr: 'Arène', name_en: 'Arena', lat: 14.76, lon: -17.2, venueId: 'V1' },
    ],
    venues: [{ id: 'V1', name_fr: 'Arène de Dakar', name_en: 'Dakar Arena' }],
    serviceDays: [
      {
        lineId: 'L1',
        directionId: 'L1-out',
        date: '2026-11-02',
        firstDeparture: '07:00',
        lastDeparture: '22:00',
        headwayMin: 20,
        tripDurationMin: 22,
        stopOffsetsMin: [0, 11, 22],
      },
    ],
  };
}
