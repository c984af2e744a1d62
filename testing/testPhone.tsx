import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';

import { useDeviceState } from '@/dev/controls/deviceState';
import { createStandInServices, type StandInServices } from '@/dev/standIns/services';
import { usePositionWatcher } from '@/hooks/usePositionWatcher';
import { ServicesContext } from '@/hooks/useServices';
import { parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { serverClock } from '@/services/api/serverClock';
import { resetStores } from '@/stores/createPersistedStore';
import { useFleetStore } from '@/stores/fleetStore';
import { usePositionStore } from '@/stores/positionStore';
import { queryClient } from '@/stores/queryClient';
import { signIn } from '@/stores/sessionLifecycle';
import { useSessionStore } from '@/stores/sessionStore';
import { completeWelcome } from '@/stores/settingsStore';
import { connectServices, restoreAppState } from '@/stores/startApp';
import { dismissToast } from '@/stores/toastStore';

import { installFakeApi, type FakeApi } from './fakeApi';
import { preserveStorage } from './storage';

export interface TestPhone {
  api: FakeApi;
  services: StandInServices;
  /** The `wrapper` of `render` and `renderHook`: the app's providers and one focused screen. */
  wrapper: ComponentType<PropsWithChildren>;
  signIn: (accreditationNumber?: string) => Promise<void>;
  /** Unmounts everything, drops the memory, and starts the app again from its storage. */
  restart: () => Promise<void>;
}

const Stack = createNativeStackNavigator();

/** Runs the timers of the next `durationMs`, and every promise and render that follows them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // TanStack Query notifies React in a zero timeout, which can be set at the very end.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => useDeviceState.setState({ isOnline }));
  await advanceTime();
}

export async function setAppActive(isActive: boolean) {
  act(() => focusManager.setFocused(isActive));
  await advanceTime();
}

function clearMemory() {
  useSessionStore.setState(useSessionStore.getInitialState());
  usePositionStore.setState(usePositionStore.getInitialState());
  useFleetStore.setState(useFleetStore.getInitialState());
  serverClock.setState(serverClock.getInitialState());
  resetStores('session');
  resetStores('device');
  dismissToast();
  queryClient.clear();
  focusManager.setFocused(true);
}

/**
 * Gives each test of the file a started, signed-out app on stand-ins and a fake API. Timers are
 * fake and start at 10:00 on the fixtures' `TODAY`.
 */
export function setUpTestPhone(): TestPhone {
  let disconnectServices: () => void;

  async function startApp() {
    disconnectServices = connectServices(phone.services);
    await restoreAppState(phone.services);
  }

  function stopApp() {
    cleanup();
    disconnectServices();
    clearMemory();
  }

  function Wrapper({ children }: PropsWithChildren) {
    usePositionWatcher(phone.services.location);
    return (
      <ServicesContext value={phone.services}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  const phone = {
    wrapper: Wrapper,
    async signIn(accreditationNumber = 'AB12CD34') {
      await act(async () => {
        completeWelcome();
        await signIn(phone.services, accreditationNumber);
      });
    },
    async restart() {
      await advanceTime();
      await preserveStorage(stopApp);
      await startApp();
      await advanceTime();
    },
  } as TestPhone;

  beforeEach(async () => {
    jest.useFakeTimers({ now: parseEventTime('10:00') });
    await useDeviceState.setState(useDeviceState.getInitialState());
    phone.api = installFakeApi();
    phone.services = createStandInServices('https://api.test');
    await startApp();
  });
  afterEach(() => {
    stopApp();
    jest.useRealTimers();
  });
  return phone;
}
