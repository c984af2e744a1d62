import {
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  offsetCoordinates,
} from '@tukki/transit';

import type { MapBounds } from './map';

export function getBoundsCenter({ south, west, north, east }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function getBoundsSize(bounds: MapBounds): { widthMeters: number; heightMeters: number } {
  const { lat } = getBoundsCenter(bounds);
  return {
    widthMeters: (bounds.east - bounds.west) * getMetersPerLongitudeDegree(lat),
    heightMeters: (bounds.north - bounds.south) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function createBounds(
  center: Coordinates,
  widthMeters: number,
  heightMeters: number,
): MapBounds {
  const corner = offsetCoordinates(center, {
    eastMeters: widthMeters / 2,
    northMeters: heightMeters / 2,
  });
  return {
    south: 2 * center.lat - corner.lat,
    west: 2 * center.lon - corner.lon,
    north: corner.lat,
    east: corner.lon,
  };
}

/** Scales `bounds` about its centre, to at least `minSpanMeters` each way. */
export function scaleBounds(bounds: MapBounds, factor: number, minSpanMeters = 0): MapBounds {
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  return createBounds(
    getBoundsCenter(bounds),
    Math.max(widthMeters * factor, minSpanMeters),
    Math.max(heightMeters * factor, minSpanMeters),
  );
}

const MARKER_MARGIN_FACTOR = 1.4;
const DEFAULT_MIN_SPAN_METERS = 700;

/** Returns bounds that hold `points`, which must not be empty, with a margin for their markers. */
export function fitBounds(
  points: readonly Coordinates[],
  minSpanMeters = DEFAULT_MIN_SPAN_METERS,
): MapBounds {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lon }) => lon);
  const bounds = {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
  return scaleBounds(bounds, MARKER_MARGIN_FACTOR, minSpanMeters);
}

export function isInBounds({ lat, lon }: Coordinates, bounds: MapBounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
