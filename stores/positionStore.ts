import type { Coordinates } from '@tukki/transit';
import { create } from 'zustand';

import type { LocationAccess, LocationService } from '@/services/location';

export interface PositionState {
  access: LocationAccess | 'checking';
  /** Null unless `access` is `granted`: an approximate position would name the wrong stop. */
  position: Coordinates | null;
}

/** In memory only. The position is never stored or sent. */
export const usePositionStore = create<PositionState>(() => ({
  access: 'checking',
  position: null,
}));

export function setPosition(position: Coordinates | null): void {
  usePositionStore.setState({ position });
}

export async function refreshLocationAccess(location: LocationService): Promise<void> {
  const access = await location.getAccess().catch((): LocationAccess => 'services_off');
  if (access !== usePositionStore.getState().access) {
    usePositionStore.setState({ access, position: null });
  }
}

/** Shows the permission dialog while the system allows it, and the phone's settings otherwise. */
export async function requestLocationAccess(location: LocationService): Promise<void> {
  const access = await location.getAccess();
  if (access === 'undetermined' || access === 'denied') await location.requestPermission();
  else if (access !== 'granted') await location.openSettings(access);
  await refreshLocationAccess(location);
}
