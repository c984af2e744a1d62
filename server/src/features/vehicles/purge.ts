import { MS_PER_HOUR } from '@tukki/transit';

import { startPeriodicTask, type BackgroundTask } from '../../common/backgroundTask';
import type { AppContext } from '../../context';

/** Longer than any trip. It bounds the table when a feed gives each trip a new vehicle id. */
const RETENTION_MS = 12 * MS_PER_HOUR;

export function startVehiclePurge({ database, clock, logger }: AppContext): BackgroundTask {
  return startPeriodicTask({
    name: 'purge vehicles',
    intervalMs: MS_PER_HOUR,
    logger,
    run: () =>
      database
        .deleteFrom('vehicles')
        .where('reported_at', '<', new Date(clock.getNowMs() - RETENTION_MS))
        .execute(),
  });
}
