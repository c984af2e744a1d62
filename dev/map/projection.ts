import {
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  offsetCoordinates,
} from '@tukki/transit';
import { createContext, use } from 'react';

import type { MapColours } from '@/constants/mapColours';

/** The schematic is a plane in meters from this point: `x` eastwards, `y` southwards. */
const ORIGIN: Coordinates = { lat: 14.735, lon: -17.195 };

export interface PlanePoint {
  x: number;
  y: number;
}

/** The plane point at the centre of the padded area, and the scale. */
export interface Camera extends PlanePoint {
  metersPerPoint: number;
}

/** What the layers of the schematic need to draw themselves. */
interface Scene {
  /** The plane point at the top left corner of the view. */
  topLeft: PlanePoint;
  metersPerPoint: number;
  width: number;
  height: number;
  colours: MapColours;
}

export const SceneContext = createContext<Scene | null>(null);

export function useScene(): Scene {
  const scene = use(SceneContext);
  if (!scene) throw new Error('useScene was called outside SchematicMapView');
  return scene;
}

export function projectToPlane({ lat, lon }: Coordinates): PlanePoint {
  return {
    x: (lon - ORIGIN.lon) * getMetersPerLongitudeDegree(ORIGIN.lat),
    y: (ORIGIN.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function projectToCoordinates({ x, y }: PlanePoint): Coordinates {
  return offsetCoordinates(ORIGIN, { eastMeters: x, northMeters: -y });
}

export function projectToView(position: Coordinates, scene: Scene): PlanePoint {
  const { x, y } = projectToPlane(position);
  return {
    x: (x - scene.topLeft.x) / scene.metersPerPoint,
    y: (y - scene.topLeft.y) / scene.metersPerPoint,
  };
}

export function formatViewBox({ topLeft, metersPerPoint, width, height }: Scene): string {
  return [topLeft.x, topLeft.y, width * metersPerPoint, height * metersPerPoint].join(' ');
}

/** Returns SVG path data in plane coordinates. */
export function formatPath(points: readonly Coordinates[]): string {
  const pairs = points.map(projectToPlane).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `M${pairs.join('L')}`;
}
