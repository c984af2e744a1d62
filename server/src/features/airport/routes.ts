import { sql, type Selectable } from 'kysely';

import { AIRPORT_ENDPOINTS, AIRPORT_TRIP_NOT_FOUND, type AirportTrip } from './schemas';
import type { AirportTables } from './tables';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';
import { ProblemError } from '../../http/problems';

function convertRow(row: Selectable<AirportTables['airport_trips']>): AirportTrip {
  return {
    id: row.id,
    date: row.date,
    time: row.time,
    pickupStopId: row.pickup_stop_id,
    confirmed: row.confirmed_at !== null,
    confirmedAt: row.confirmed_at?.toISOString() ?? null,
  };
}

export function createAirportRoutes({ database, clock }: AppContext): Route[] {
  return [
    createRoute(AIRPORT_ENDPOINTS.getAirportTrip, async ({ session }) => {
      const row = await database
        .selectFrom('airport_trips')
        .selectAll()
        .where('accreditation_hash', '=', session.accreditationHash)
        .executeTakeFirst();
      return row && convertRow(row);
    }),
    createRoute(AIRPORT_ENDPOINTS.confirmAirportTrip, async ({ session, params }) => {
      const row = await database
        .updateTable('airport_trips')
        .set({ confirmed_at: sql`coalesce(confirmed_at, ${new Date(clock.getNowMs())})` })
        .where('accreditation_hash', '=', session.accreditationHash)
        // Compared as text, because clients treat the id as opaque and may send a non-UUID.
        .where(sql`id::text`, '=', params.id)
        .returningAll()
        .executeTakeFirst();
      if (!row) throw new ProblemError(AIRPORT_TRIP_NOT_FOUND);
      return convertRow(row);
    }),
  ];
}
