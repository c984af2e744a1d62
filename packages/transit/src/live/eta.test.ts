import { createRouteGeometry, estimateArrivalsMs } from '..';
import { getPoint } from '../testing/fixtures';

const route = createRouteGeometry([getPoint(0), getPoint(3000), getPoint(4500)]);

function estimateSeconds(distanceMeters: number, segmentSeconds?: (number | null)[]) {
  const query = { startMs: 0, distanceMeters, nextStopIndex: 1, segmentSeconds };
  return estimateArrivalsMs(route, query).map((timeMs) => timeMs && timeMs / 1000);
}

it('uses exactly 5 m/s without measurements', () => {
  expect(estimateSeconds(1500)).toEqual([null, 300, 600]);
});

it('biases a measured segment early', () => {
  expect(estimateSeconds(0, [200, null])[1]).toBe(162);
});

it('uses the remaining share of a measured segment', () => {
  expect(estimateSeconds(1500, [200, null])[1]).toBe(72);
});

it('adds exactly 5 m/s for an unmeasured segment after a measured one', () => {
  expect(estimateSeconds(0, [200, null])[2]).toBe(462);
});
