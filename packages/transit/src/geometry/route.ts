import { findMinimum, findPartitionIndex, getElement } from '../common/arrays';
import type { Coordinates } from '../records';
import {
  getDistanceMeters,
  getHeadingDegrees,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from './distance';
import { decodePolyline } from './polyline';

interface Path {
  points: Coordinates[];
  /** Distance along the path of each point. */
  pointDistancesMeters: number[];
}

/** The path of one direction, with its stops located on it. */
export interface RouteGeometry extends Path {
  /** Distance along the path of each stop; never decreasing. */
  stopDistancesMeters: number[];
  hasShape: boolean;
}

export interface Projection {
  distanceMeters: number;
  /** Distance from the projected point to the path. */
  offsetMeters: number;
}

function createPath(points: Coordinates[]): Path {
  let totalMeters = 0;
  const pointDistancesMeters = points.map((point, index) => {
    totalMeters += getDistanceMeters(points[index - 1] ?? point, point);
    return totalMeters;
  });
  return { points, pointDistancesMeters };
}

/** Projects `point` onto every edge of `path`, in path order. */
export function projectOntoEdges(path: Path, point: Coordinates): Projection[] {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(point.lat);
  return path.points.slice(1).map((end, edgeIndex) => {
    const start = getElement(path.points, edgeIndex);
    const edgeX = (end.lon - start.lon) * metersPerLongitudeDegree;
    const edgeY = (end.lat - start.lat) * METERS_PER_LATITUDE_DEGREE;
    const pointX = (point.lon - start.lon) * metersPerLongitudeDegree;
    const pointY = (point.lat - start.lat) * METERS_PER_LATITUDE_DEGREE;
    const ratio = (pointX * edgeX + pointY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, ratio));
    const startMeters = getElement(path.pointDistancesMeters, edgeIndex);
    const endMeters = getElement(path.pointDistancesMeters, edgeIndex + 1);
    return {
      distanceMeters: startMeters + fraction * (endMeters - startMeters),
      offsetMeters: Math.sqrt((pointX - fraction * edgeX) ** 2 + (pointY - fraction * edgeY) ** 2),
    };
  });
}

interface StopAssignment {
  distanceMeters: number;
  totalCost: number;
  previous: StopAssignment | undefined;
}

/**
 * Locates `stops` on `path` in order, minimising the sum of their offsets. Taking the nearest point
 * for each stop alone would select the wrong leg on a loop or on a road used in both directions.
 */
function locateStops(path: Path, stops: readonly Coordinates[]): number[] {
  let assignments: StopAssignment[] = [];
  for (const stop of stops) {
    const previousAssignments = assignments;
    let bestOnEarlierEdge: StopAssignment | undefined;
    assignments = projectOntoEdges(path, stop).map((projection, edgeIndex) => {
      // On a shared edge, the distance by which the stops are out of order adds to the cost.
      const getCostAfter = (previous: StopAssignment): number =>
        previous.totalCost + Math.max(0, previous.distanceMeters - projection.distanceMeters);
      const onSameEdge = previousAssignments[edgeIndex];
      const candidates = [bestOnEarlierEdge, onSameEdge].filter((item) => item !== undefined);
      const previous = findMinimum(candidates, getCostAfter);
      bestOnEarlierEdge = findMinimum(candidates, ({ totalCost }) => totalCost);
      return {
        distanceMeters: Math.max(projection.distanceMeters, previous?.distanceMeters ?? 0),
        totalCost: projection.offsetMeters + (previous ? getCostAfter(previous) : 0),
        previous,
      };
    });
  }

  const distancesMeters: number[] = [];
  const last = findMinimum(assignments, ({ totalCost }) => totalCost);
  for (let assignment = last; assignment; assignment = assignment.previous) {
    distancesMeters.push(assignment.distanceMeters);
  }
  return distancesMeters.reverse();
}

/** Follows `shape` when there is one, else straight segments between `stops`. */
export function createRouteGeometry(stops: Coordinates[], shape?: string): RouteGeometry {
  const shapePoints = decodePolyline(shape ?? '');
  const hasShape = shapePoints.length >= 2;
  const path = createPath(hasShape ? shapePoints : stops);
  const stopDistancesMeters = hasShape ? locateStops(path, stops) : path.pointDistancesMeters;
  return { ...path, stopDistancesMeters, hasShape };
}

/** Returns the interval of ascending `boundaries` that holds `value`, clamped to both ends. */
export function locateInterval(
  boundaries: readonly number[],
  value: number,
): { index: number; fraction: number } {
  const endIndex = findPartitionIndex(boundaries, (boundary) => boundary > value);
  const index = Math.min(Math.max(endIndex - 1, 0), boundaries.length - 2);
  const start = getElement(boundaries, index);
  const length = getElement(boundaries, index + 1) - start;
  return { index, fraction: length === 0 ? 1 : Math.min(1, Math.max(0, (value - start) / length)) };
}

export function getPointAlongRoute(
  route: RouteGeometry,
  distanceMeters: number,
): Coordinates & { headingDegrees: number } {
  const { index, fraction } = locateInterval(route.pointDistancesMeters, distanceMeters);
  const start = getElement(route.points, index);
  const end = getElement(route.points, index + 1);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
    headingDegrees: getHeadingDegrees(start, end),
  };
}
