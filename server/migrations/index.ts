import type { Migration } from 'kysely';

import * as feed from './0001_feed';
import * as riders from './0002_riders';
import * as vehicles from './0003_vehicles';
import * as trackings from './0004_trackings';
import * as gtfsRealtime from './0005_gtfs_realtime';

/** Listed statically so that the production bundle contains them. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_feed': feed,
  '0002_riders': riders,
  '0003_vehicles': vehicles,
  '0004_trackings': trackings,
  '0005_gtfs_realtime': gtfsRealtime,
};
