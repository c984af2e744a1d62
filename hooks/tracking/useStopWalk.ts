import { getWalk, type Stop, type Walk } from '@tukki/transit';

import { usePosition } from '../usePosition';

/** Returns null without a position. */
export function useStopWalk(stop: Stop): Walk | null {
  const { position } = usePosition();
  return position && getWalk(position, stop);
}
