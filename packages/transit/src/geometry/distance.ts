import type { Coordinates } from '../records';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns the heading between two nearby points, in degrees clockwise from north. */
export function getHeadingDegrees(from: Coordinates, to: Coordinates): number {
  const eastMeters = (to.lon - from.lon) * getMetersPerLongitudeDegree(from.lat);
  const northMeters = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  return (Math.atan2(eastMeters, northMeters) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the angle between two headings, from 0 to 180. */
export function getAngleDegrees(firstDegrees: number, secondDegrees: number): number {
  return Math.abs(((firstDegrees - secondDegrees + 540) % 360) - 180);
}

/** Moves `origin` by a short distance. */
export function offsetCoordinates(
  origin: Coordinates,
  { eastMeters = 0, northMeters = 0 }: { eastMeters?: number; northMeters?: number },
): Coordinates {
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lon: origin.lon + eastMeters / getMetersPerLongitudeDegree(origin.lat),
  };
}
