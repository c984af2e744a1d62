import { useCallback } from 'react';

import {
  requestLocationAccess,
  usePositionStore,
  type PositionState,
} from '@/stores/positionStore';
import { runAction } from '@/stores/unexpectedError';

import { useServices } from './useServices';

interface PositionResult extends PositionState {
  /** Shows the permission dialog, or opens the phone's settings when only they can help. */
  requestAccess: () => Promise<void>;
}

export function usePosition(): PositionResult {
  const { location } = useServices();
  const requestAccess = useCallback(
    () => runAction(() => requestLocationAccess(location)),
    [location],
  );
  return { ...usePositionStore(), requestAccess };
}
