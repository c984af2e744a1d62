import {
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Stop,
} from '@tukki/transit';

/** Stops closer than this on screen share one marker, which keeps touch targets apart. */
const CLUSTER_RADIUS_POINTS = 44;
/** Below this scale zooming in separates nothing more, so every stop has its own marker. */
const MIN_CLUSTER_METERS_PER_POINT = 0.6;
/** A name is drawn only with no other marker this near, horizontally and vertically. */
const LABEL_CLEARANCE_POINTS = { x: 96, y: 52 };

export interface StopCluster {
  /** The first of `stops`, at which the marker stands. */
  anchor: Stop;
  stops: Stop[];
  hasRoomForLabel: boolean;
}

/**
 * Groups `stops` so that no two markers overlap, which bounds their number by the screen's area.
 * Stops under the marker at `highlightedPosition` are left out.
 */
export function clusterStops(
  stops: readonly Stop[],
  metersPerPoint: number,
  highlightedPosition: Coordinates | null,
): StopCluster[] {
  const xScale = getMetersPerLongitudeDegree(stops[0]?.lat ?? 0) / metersPerPoint;
  const yScale = METERS_PER_LATITUDE_DEGREE / metersPerPoint;
  const radius = metersPerPoint < MIN_CLUSTER_METERS_PER_POINT ? 0 : CLUSTER_RADIUS_POINTS;
  const isWithin = (first: Coordinates, second: Coordinates, x: number, y: number): boolean =>
    Math.abs(first.lon - second.lon) * xScale < x && Math.abs(first.lat - second.lat) * yScale < y;

  const groups: { anchor: Stop; stops: Stop[] }[] = [];
  // Riders look for venues, so a cluster stands at a venue's stop when it holds one.
  const venueStopsFirst = [...stops].sort(
    (first, second) => Number(first.venueId === null) - Number(second.venueId === null),
  );
  for (const stop of venueStopsFirst) {
    if (highlightedPosition && isWithin(stop, highlightedPosition, radius / 2, radius / 2))
      continue;
    const group = groups.find(({ anchor }) => isWithin(stop, anchor, radius, radius));
    if (group) group.stops.push(stop);
    else groups.push({ anchor: stop, stops: [stop] });
  }

  const obstacles: Coordinates[] = groups.map(({ anchor }) => anchor);
  if (highlightedPosition) obstacles.push(highlightedPosition);
  const { x, y } = LABEL_CLEARANCE_POINTS;
  return groups.map((group) => ({
    ...group,
    hasRoomForLabel: !obstacles.some(
      (other) => other !== group.anchor && isWithin(other, group.anchor, x, y),
    ),
  }));
}
