import { getPoint } from '@/packages/transit/src/testing/fixtures';

import { clusterStops } from './clusterStops';

function createStop(id, eastMeters, northMeters = 0) {
  return { id, name_fr: id, name_en: id, venueId: null, ...getPoint(eastMeters, northMeters) };
}

function getStopIds(clusters) {
  return clusters.map(({ stops }) => stops.map(({ id }) => id));
}

const STOPS = [createStop('A', 0), createStop('B', 300), createStop('C', 5000)];

describe('clusterStops', () => {
  it('gives each stop its own marker when zoomed in', () => {
    expect(getStopIds(clusterStops(STOPS, 2, null))).toEqual([['A'], ['B'], ['C']]);
  });

  it('merges stops whose markers would overlap', () => {
    expect(getStopIds(clusterStops(STOPS, 20, null))).toEqual([['A', 'B'], ['C']]);
  });

  it('separates two stops across a road at the closest zoom', () => {
    const stops = [createStop('A', 0), createStop('B', 8)];

    expect(getStopIds(clusterStops(stops, 0.5, null))).toEqual([['A'], ['B']]);
  });

  it('leaves out stops under the highlighted marker', () => {
    expect(getStopIds(clusterStops(STOPS, 20, getPoint(100)))).toEqual([['C']]);
  });

  it('has room for a name only where no other marker is near', () => {
    const clusters = clusterStops(STOPS, 5, null);

    expect(clusters.map(({ hasRoomForLabel }) => hasRoomForLabel)).toEqual([false, false, true]);
  });

  it('draws 1,000 stops that fill a screen with 72 markers', () => {
    const stops = Array.from({ length: 1000 }, (_, index) =>
      createStop(`S${index}`, (index % 25) * 300, Math.floor(index / 25) * 200),
    );

    expect(clusterStops(stops, 20, null)).toHaveLength(72);
  });
});
