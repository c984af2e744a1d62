import type { VehiclePosition } from '@tukki/transit';
import { sql } from 'kysely';

import type { VehicleState } from './applyReports';
import type { Database } from '../../database/connection';

/** Serialises the ingests of each line until `transaction` ends, so no two buses take one trip. */
export async function lockLines(transaction: Database, lineIds: string[]): Promise<void> {
  // Every process locks in the same order, which rules out a deadlock.
  await sql`
    SELECT pg_advisory_xact_lock(hashtext('vehicles'), key)
    FROM (SELECT DISTINCT hashtext(unnest(${lineIds}::text[])) AS key ORDER BY key) AS keys
  `.execute(transaction);
}

/** Returns the vehicles that are on one of `lineIds` or have one of `vehicleIds`. */
export function selectVehicleStates(
  database: Database,
  { lineIds, vehicleIds }: { lineIds: string[]; vehicleIds: string[] },
): Promise<VehicleState[]> {
  return database
    .selectFrom('vehicles')
    .select(['position', 'segment_timer as timer'])
    .where(sql<boolean>`line_id = ANY(${lineIds}) OR id = ANY(${vehicleIds})`)
    .execute();
}

export async function saveVehicles(database: Database, vehicles: VehicleState[]): Promise<void> {
  // A vehicle that changes line may be written under two locks, hence the order and the condition.
  await sql`
    INSERT INTO vehicles (id, line_id, reported_at, position, segment_timer)
    SELECT position->>'vehicleId', position->>'lineId', (position->>'timestamp')::timestamptz,
      position, timer
    FROM json_to_recordset(${JSON.stringify(vehicles)}) AS state(position json, timer json)
    ORDER BY 1
    ON CONFLICT (id) DO UPDATE
    SET line_id = excluded.line_id, reported_at = excluded.reported_at,
      position = excluded.position, segment_timer = excluded.segment_timer
    WHERE vehicles.reported_at < excluded.reported_at
  `.execute(database);
}

export async function selectPositions(database: Database): Promise<VehiclePosition[]> {
  const rows = await database.selectFrom('vehicles').select('position').orderBy('id').execute();
  return rows.map(({ position }) => position);
}

export async function selectNewestReportTimes(database: Database): Promise<Map<string, Date>> {
  const rows = await database
    .selectFrom('vehicles')
    .select(({ fn }) => ['line_id', fn.max('reported_at').as('reported_at')])
    .groupBy('line_id')
    .execute();
  return new Map(rows.map((row) => [row.line_id, row.reported_at]));
}
