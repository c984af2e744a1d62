import { seedSegmentHistory } from './seedSegmentHistory';
import { REPORT_INTERVAL_MS, simulateFleet } from './simulateFleet';
import { startPeriodicTask, type BackgroundTask } from '../../src/common/backgroundTask';
import type { AppContext } from '../../src/context';
import { VEHICLE_ENDPOINTS } from '../../src/features/vehicles/schemas';

/** Seeds measured history, then reports simulated positions to the server at `serverUrl`. */
export async function startFleetSimulator(
  context: AppContext,
  serverUrl: string,
): Promise<BackgroundTask> {
  const { config, database, feedStore, clock, logger } = context;
  // The dev clock may have been set back, and an earlier run's positions would then stay newest.
  await database.deleteFrom('vehicles').execute();
  await seedSegmentHistory(context);

  async function reportPositions(): Promise<void> {
    const positions = simulateFleet(await feedStore.getTimetable(), clock.getNowMs());
    const response = await fetch(new URL(VEHICLE_ENDPOINTS.reportPositions.path, serverUrl), {
      method: 'POST',
      headers: {
        authorization: `Bearer ${config.OPERATIONS_API_KEY}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ positions }),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`position report failed with ${response.status}: ${body}`);
  }

  return startPeriodicTask({
    name: 'simulate fleet',
    intervalMs: REPORT_INTERVAL_MS,
    logger,
    run: reportPositions,
  });
}
