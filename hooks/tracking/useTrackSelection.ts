import type { Departure, Timetable } from '@tukki/transit';
import { useState } from 'react';

import { useLiveState } from '../useLiveState';
import { usePosition } from '../usePosition';
import {
  findReachableAlternative,
  getDirectionOptions,
  type DirectionOption,
  type StopOption,
} from './trackOptions';
import type { TrackSetupParams } from './trackSetupParams';

/** More directions than this would push the stop off the screen, so they get a step of their own. */
const MAX_INLINE_DIRECTION_COUNT = 3;

export interface TrackSelection {
  directionOptions: DirectionOption[];
  hasDirectionStep: boolean;
  isDirectionChosen: boolean;
  directionOption: DirectionOption;
  stopOption: StopOption;
  /** The first departure that the rider can walk to, when the offered one is too soon. */
  reachableAlternative: Departure | null;
  nowMs: number;
  /** Undefined returns to the direction step. */
  selectDirection: (directionId: string | undefined) => void;
  selectStop: (stopIndex: number) => void;
}

/** Returns null when nothing that `params` names picks up riders. */
export function useTrackSelection(
  timetable: Timetable,
  params: TrackSetupParams,
): TrackSelection | null {
  const { live, nowMs } = useLiveState({ lineIds: params.lineId ? [params.lineId] : undefined });
  const { position } = usePosition();
  const [choice, setChoice] = useState<{ directionId?: string; stopIndex?: number }>({
    directionId: params.directionId,
  });

  const context = { timetable, params, position, live, nowMs };
  const directionOptions = getDirectionOptions(context);
  const directionOption =
    directionOptions.find(({ direction }) => direction.id === choice.directionId) ??
    directionOptions.find(({ defaultOption }) => defaultOption.status === 'trackable') ??
    directionOptions[0];
  if (!directionOption) return null;

  const { direction, stopOptions, defaultOption } = directionOption;
  const stopOption =
    stopOptions.find(({ call }) => call.stopIndex === choice.stopIndex) ?? defaultOption;
  return {
    directionOptions,
    hasDirectionStep: directionOptions.length > MAX_INLINE_DIRECTION_COUNT,
    isDirectionChosen: choice.directionId !== undefined,
    directionOption,
    stopOption,
    reachableAlternative: findReachableAlternative(stopOption, context),
    nowMs,
    selectDirection(directionId) {
      if (directionId !== choice.directionId) setChoice({ directionId });
    },
    selectStop: (stopIndex) => setChoice({ directionId: direction.id, stopIndex }),
  };
}
