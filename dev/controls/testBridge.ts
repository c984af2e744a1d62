import type { Locale } from '@tukki/transit';

import { refreshLocationAccess } from '@/stores/positionStore';
import { queryClient } from '@/stores/queryClient';
import { signIn } from '@/stores/sessionLifecycle';
import { completeWelcome, setLocale } from '@/stores/settingsStore';

import { useDeviceState, type DeviceState } from './deviceState';
import type { StandInServices } from '../standIns/services';

/** What the end-to-end tests call in the page, as `tukkiDev`. */
interface TestBridge {
  services: StandInServices;
  setDevice: (changes: Partial<DeviceState>) => Promise<void>;
  refreshQueries: () => Promise<void>;
  /** Passes Welcome and Sign-in without their screens. */
  signIn: (accreditationNumber: string, locale: Locale) => Promise<void>;
}

declare global {
  var tukkiDev: TestBridge;
}

export function exposeTestBridge(services: StandInServices): void {
  globalThis.tukkiDev = {
    services,
    async setDevice(changes) {
      await useDeviceState.setState(changes);
      await refreshLocationAccess(services.location);
    },
    refreshQueries: () => queryClient.invalidateQueries(),
    async signIn(accreditationNumber, locale) {
      setLocale(locale);
      completeWelcome();
      await signIn(services, accreditationNumber);
    },
  };
}
