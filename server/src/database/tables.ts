import type { AirportTables } from '../features/airport/tables';
import type { AuthTables } from '../features/auth/tables';
import type { FeedTables } from '../features/feed/tables';
import type { GtfsRealtimeTables } from '../features/gtfsRealtime/tables';
import type { TrackingTables } from '../features/trackings/tables';
import type { VehicleTables } from '../features/vehicles/tables';

export type Tables = AirportTables &
  AuthTables &
  FeedTables &
  GtfsRealtimeTables &
  TrackingTables &
  VehicleTables;
