import {
  createTimetable,
  getPointAlongRoute,
  getRouteGeometry,
  type TimetableData,
} from '@tukki/transit';

import demo from '@/dev/network/demo.json';

import type { TestServer } from '../harness/testServer';

/** Reports a bus `distanceMeters` along the route of `directionId`. */
export async function reportBus(server: TestServer, directionId: string, distanceMeters: number) {
  const token = await server.signIn(demo.logins.secondRider);
  const feed: TimetableData = await server.sendRequest('GET', '/feed', { token });
  const timetable = createTimetable(feed);
  const direction = timetable.directionsById.get(directionId)!;
  const { lat, lon } = getPointAlongRoute(getRouteGeometry(timetable, direction), distanceMeters);
  await server.postPositions([
    { vehicleId: `${directionId}-bus`, lineId: direction.lineId, directionId, lat, lon },
  ]);
}
