import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

import type { StandInServices } from '../standIns/services';

async function persistField<TState>(store: StoreApi<TState>, field: keyof TState): Promise<void> {
  const key = `dev.${String(field)}`;
  const storedJson = await AsyncStorage.getItem(key);
  if (storedJson) store.setState({ [field]: JSON.parse(storedJson) } as Partial<TState>);
  store.subscribe((state) => void AsyncStorage.setItem(key, JSON.stringify(state[field])));
}

/** Keeps across a reload what a phone keeps across a restart of the app. */
export async function persistSystemState(services: StandInServices): Promise<void> {
  await persistField(services.notifications.store, 'permission');
  await persistField(services.liveActivity.store, 'activities');
}
