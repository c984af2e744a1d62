import { getOrCreate, MS_PER_SECOND, type SegmentTimes } from '@tukki/transit';

import { createFleetReader, type Fleet } from './fleetReader';
import { ingestPositions } from './ingest';
import { registerPositionAgeMetric } from './metrics';
import { getRelevantVehicles } from './relevantVehicles';
import { VEHICLE_ENDPOINTS } from './schemas';
import { createTimedCache } from '../../common/timedCache';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';
import { PreparedBody } from '../../http/preparedBody';

const SNAPSHOT_MAX_AGE_MS = MS_PER_SECOND;

type LineId = string | undefined;
type BodyGetter<T> = (lineId: LineId) => PreparedBody<T>;

/** Prepares the body of each line, and of the whole network, on first use. */
function createBodyGetter<T>(fleet: Fleet, getValue: (lineId: LineId) => T): BodyGetter<T> {
  const bodies = new Map<LineId, PreparedBody<T>>();
  return (lineId) => {
    // All unknown lines share the empty id, which no line has, so they cannot grow the map.
    const key = lineId === undefined || fleet.timetable.linesById.has(lineId) ? lineId : '';
    return getOrCreate(bodies, key, () => new PreparedBody(getValue(key)));
  };
}

function getLineSegmentTimes({ timetable, segmentTimes }: Fleet, lineId: string): SegmentTimes {
  const entries = Object.entries(segmentTimes).filter(
    ([directionId]) => timetable.directionsById.get(directionId)?.lineId === lineId,
  );
  return Object.fromEntries(entries);
}

interface Snapshot {
  getVehiclesBody: BodyGetter<Fleet['vehicles']>;
  getSegmentTimesBody: BodyGetter<SegmentTimes>;
}

function createSnapshot(fleet: Fleet, nowMs: number): Snapshot {
  const vehicles = getRelevantVehicles(fleet, nowMs);
  return {
    getVehiclesBody: createBodyGetter(fleet, (lineId) =>
      lineId === undefined ? vehicles : vehicles.filter((vehicle) => vehicle.lineId === lineId),
    ),
    getSegmentTimesBody: createBodyGetter(fleet, (lineId) =>
      lineId === undefined ? fleet.segmentTimes : getLineSegmentTimes(fleet, lineId),
    ),
  };
}

export function createVehicleRoutes(context: AppContext): Route[] {
  const { clock } = context;
  const readFleet = createFleetReader(context);
  const cache = createTimedCache<Snapshot>({
    clock,
    maxAgeMs: SNAPSHOT_MAX_AGE_MS,
    maxEntryCount: 1,
  });
  const getSnapshot = (): Promise<Snapshot> =>
    cache.get('', async () => createSnapshot(await readFleet(), clock.getNowMs()));
  registerPositionAgeMetric(context);

  return [
    createRoute(VEHICLE_ENDPOINTS.getVehicles, async ({ query }) =>
      (await getSnapshot()).getVehiclesBody(query.lineId),
    ),
    createRoute(VEHICLE_ENDPOINTS.getSegmentTimes, async ({ query }) =>
      (await getSnapshot()).getSegmentTimesBody(query.lineId),
    ),
    createRoute(VEHICLE_ENDPOINTS.reportPositions, ({ body }) =>
      ingestPositions(context, body.positions),
    ),
  ];
}
