import { createTimetable, getPointAlongRoute, getRouteGeometry } from '@tukki/transit';

import { fetchFeed } from './feed';
import type { TestServer } from '../harness/testServer';

/** Reports a bus `distanceMeters` along the route of `directionId`. */
export async function reportBus(server: TestServer, directionId: string, distanceMeters: number) {
  const timetable = createTimetable(await fetchFeed(server));
  const direction = timetable.directionsById.get(directionId)!;
  const { lat, lon } = getPointAlongRoute(getRouteGeometry(timetable, direction), distanceMeters);
  await server.postPositions([
    { vehicleId: `${directionId}-bus`, lineId: direction.lineId, directionId, lat, lon },
  ]);
}
