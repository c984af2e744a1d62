import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { i18n } from '@/locales';
import { createDeviceValue } from '@/services/storage/deviceStorage';

import { showToast } from './toastStore';

/** `session` state is reset whenever the session ends; `device` state only on sign-out. */
type StoreScope = 'session' | 'device';

interface PersistedStoreOptions<TState> {
  name: string;
  /** Stored state of another version is not read; see docs/development.md before raising it. */
  version: number;
  scope: StoreScope;
  /** JSON data only. */
  initialState: TState;
}

interface StoreRegistration {
  scope: StoreScope;
  hydrate: () => Promise<void>;
  reset: () => void;
}

const registrations: StoreRegistration[] = [];

/** Creates a store that saves each change. `hydrateStores` loads it. */
export function createPersistedStore<TState extends object>({
  name,
  version,
  scope,
  initialState,
}: PersistedStoreOptions<TState>): UseBoundStore<StoreApi<TState>> {
  const storedState = createDeviceValue<TState>(name, version);
  const useStore = create<TState>(() => initialState);
  let hydratedState: TState | undefined;

  useStore.subscribe(async (state) => {
    if (state === hydratedState) return;
    try {
      await (state === initialState ? storedState.remove() : storedState.write(state));
    } catch {
      showToast({ message: i18n.t('common.storageFull') });
    }
  });

  registrations.push({
    scope,
    async hydrate() {
      const state = await storedState.read();
      if (!state) return;
      hydratedState = { ...initialState, ...state };
      useStore.setState(hydratedState, true);
    },
    reset: () => useStore.setState(initialState, true),
  });
  return useStore;
}

/** Loads every persisted store. One that cannot be read keeps its initial state. */
export async function hydrateStores(): Promise<void> {
  await Promise.allSettled(registrations.map(({ hydrate }) => hydrate()));
}

export function resetStores(scope: StoreScope): void {
  for (const registration of registrations) {
    if (registration.scope === scope) registration.reset();
  }
}
