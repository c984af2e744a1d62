import type { Direction, PositionReport, Timetable } from '@tukki/transit';
import { sql } from 'kysely';

import type { FeedVehicle } from './fetchVehicles';
import { inferDirection } from './inferDirection';
import type { Database } from '../../database/connection';

/** The timestamp is null when the feed's is no valid time; ingestion then rejects the row. */
type UncheckedReport = Omit<PositionReport, 'timestamp'> & { timestamp: string | null };

async function selectTripDirectionIds(
  database: Database,
  vehicles: FeedVehicle[],
): Promise<Map<string | undefined, string>> {
  // PostgreSQL rejects NUL in text, which would fail the poll for every vehicle.
  const tripIds = vehicles.flatMap(({ tripId }) =>
    tripId && !tripId.includes('\0') ? tripId : [],
  );
  const rows = await database
    .selectFrom('gtfs_trips')
    .select(['trip_id', 'direction_id'])
    .where('trip_id', '=', sql<string>`ANY(${tripIds})`)
    .execute();
  return new Map(rows.map((row) => [row.trip_id, row.direction_id]));
}

/** Returns the `direction_id` of trips.txt, for each direction whose trips agree on one. */
async function selectGtfsDirectionIds(database: Database): Promise<Map<string, number | null>> {
  const rows = await database
    .selectFrom('gtfs_trips')
    .select(({ fn }) => ['direction_id', fn.min('gtfs_direction_id').as('gtfsDirectionId')])
    .groupBy('direction_id')
    .having(({ fn }) => fn.count('gtfs_direction_id').distinct(), '=', 1)
    .execute();
  return new Map(rows.map((row) => [row.direction_id, row.gtfsDirectionId]));
}

async function selectStoredDirectionIds(database: Database): Promise<Map<string, string>> {
  const rows = await database.selectFrom('vehicles').select(['id', 'position']).execute();
  return new Map(rows.map(({ id, position }) => [id, position.directionId]));
}

/** Returns a report for each vehicle whose trip, or else route and position, gives a direction. */
export async function mapVehicles(
  database: Database,
  timetable: Timetable,
  vehicles: FeedVehicle[],
  previousVehiclesById: Map<string, FeedVehicle>,
): Promise<UncheckedReport[]> {
  const tripDirectionIds = await selectTripDirectionIds(database, vehicles);
  const gtfsDirectionIds = await selectGtfsDirectionIds(database);
  const storedDirectionIds = await selectStoredDirectionIds(database);

  function findDirection(vehicle: FeedVehicle): Direction | undefined {
    const { vehicleId, tripId, routeId = '', gtfsDirectionId } = vehicle;
    const tripDirectionId = tripDirectionIds.get(tripId);
    if (tripDirectionId) return timetable.directionsById.get(tripDirectionId);
    const candidates = (timetable.linesById.get(routeId)?.directions ?? []).filter(
      ({ id }) =>
        gtfsDirectionId === undefined ||
        !gtfsDirectionIds.has(id) ||
        gtfsDirectionIds.get(id) === gtfsDirectionId,
    );
    return inferDirection(timetable, {
      vehicle,
      candidates,
      previousVehicle: previousVehiclesById.get(vehicleId),
      storedDirectionId: storedDirectionIds.get(vehicleId),
    });
  }

  return vehicles.flatMap((vehicle) => {
    const direction = findDirection(vehicle);
    if (!direction) return [];
    return {
      vehicleId: vehicle.vehicleId,
      lineId: direction.lineId,
      directionId: direction.id,
      lat: vehicle.lat,
      lon: vehicle.lon,
      timestamp: new Date(vehicle.timeMs || NaN).toJSON(),
      nextStopId: direction.stopIds.find((stopId) => stopId === vehicle.stopId),
    };
  });
}
