import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Coordinates } from '@tukki/transit';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocationAccess } from '@/services/location';

import demo from '../network/demo.json';

/** The simulated phone. */
export interface DeviceState {
  position: Coordinates;
  locationAccess: LocationAccess;
  /** What the rider answers to the location dialog. */
  locationPromptResult: LocationAccess;
  isOnline: boolean;
  /** 2 is 200% text; null is the system's setting. */
  fontScale: number | null;
  /** Replaces the address of the dev server. */
  apiUrl: string | null;
  isPanelVisible: boolean;
}

/** Survives a reload, as a phone's settings survive a restart of the app. */
export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      position: demo.position,
      locationAccess: 'undetermined',
      locationPromptResult: 'granted',
      isOnline: true,
      fontScale: null,
      apiUrl: null,
      isPanelVisible: true,
    }),
    { name: 'dev.device', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

/** Calls `listener` with the field's current value and then with each change. */
export function watchDeviceField<TKey extends keyof DeviceState>(
  key: TKey,
  listener: (value: DeviceState[TKey]) => void,
): () => void {
  listener(useDeviceState.getState()[key]);
  return useDeviceState.subscribe((state, previous) => {
    if (state[key] !== previous[key]) listener(state[key]);
  });
}
