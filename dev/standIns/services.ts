import { createPushGateway } from '@/services/pushGateway';
import type { AppServices } from '@/services/types';

import { schematicMap } from '../map';
import { createFakeLiveActivity, type FakeLiveActivity } from './liveActivity';
import { fakeLocation } from './location';
import { fakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { fakeSecureStorage } from './secureStorage';

export interface StandInServices extends AppServices {
  liveActivity: FakeLiveActivity;
  notifications: FakeNotifications;
}

/** Returns services that need no native module. Requests still go to the server at `apiUrl`. */
export function createStandInServices(apiUrl: string): StandInServices {
  const notifications = createFakeNotifications();
  return {
    apiUrl,
    liveActivity: createFakeLiveActivity(),
    location: fakeLocation,
    map: schematicMap,
    network: fakeNetwork,
    notifications,
    pushGateway: createPushGateway(notifications),
    secureStorage: fakeSecureStorage,
  };
}
