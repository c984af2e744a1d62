import { createRouteGeometry, getPointAlongRoute, type RouteGeometry } from '..';
import { encodeShape, getPoint } from '../testing/fixtures';

function getRoundedStopDistances(route: RouteGeometry) {
  return route.stopDistancesMeters.map((meters) => Math.round(meters / 10) * 10);
}

it('measures straight segments without a shape', () => {
  const route = createRouteGeometry([getPoint(0), getPoint(300, 400)]);

  expect(getRoundedStopDistances(route)).toEqual([0, 500]);
});

it('measures along the shape when there is one', () => {
  const shape = encodeShape([0, 0], [300, 0], [300, 400]);

  const route = createRouteGeometry([getPoint(0), getPoint(300, 400)], shape);

  expect(getRoundedStopDistances(route)).toEqual([0, 700]);
});

it('locates stops in order on a road used in both directions', () => {
  const stops = [0, 400, 1000, 400, 0].map((eastMeters) => getPoint(eastMeters));

  const route = createRouteGeometry(stops, encodeShape([0, 0], [1000, 0], [0, 0]));

  expect(getRoundedStopDistances(route)).toEqual([0, 400, 1000, 1600, 2000]);
});

it('gives the heading at a distance along the route', () => {
  const route = createRouteGeometry([getPoint(0), getPoint(0, 500), getPoint(500, 500)]);

  expect(getPointAlongRoute(route, 700).headingDegrees).toBeCloseTo(90);
});
