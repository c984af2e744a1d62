import type { Timetable } from '@tukki/transit';
import { useState } from 'react';

import { useLiveState } from '../useLiveState';
import { usePosition } from '../usePosition';
import {
  getDirectionOptions,
  type DirectionOption,
  type StopOption,
  type TrackSetupParams,
} from './trackOptions';

export interface TrackSelection {
  directionOptions: DirectionOption[];
  directionOption: DirectionOption;
  stopOption: StopOption;
  nowMs: number;
  selectDirection: (directionId: string) => void;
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

  const directionOptions = getDirectionOptions({ timetable, params, position, live, nowMs });
  const directionOption =
    directionOptions.find(({ direction }) => direction.id === choice.directionId) ??
    directionOptions.find(({ defaultOption }) => defaultOption.status === 'trackable') ??
    directionOptions[0];
  if (!directionOption) return null;

  const { direction, stopOptions, defaultOption } = directionOption;
  return {
    directionOptions,
    directionOption,
    stopOption:
      stopOptions.find(({ call }) => call.stopIndex === choice.stopIndex) ?? defaultOption,
    nowMs,
    selectDirection(directionId) {
      if (directionId !== direction.id) setChoice({ directionId });
    },
    selectStop: (stopIndex) => setChoice({ directionId: direction.id, stopIndex }),
  };
}
