import { STOP_RADIUS_METERS, type Walk } from '@tukki/transit';

/** Returns the minutes still to walk; null without a position, at the stop, or too far to walk. */
export function getRemainingWalkMinutes(walk: Walk | null): number | null {
  return walk && walk.distanceMeters > STOP_RADIUS_METERS ? walk.walkingMinutes : null;
}
