import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { registerBackgroundPushTask } from '@/services/native/backgroundPush';
import { nativeLiveActivity } from '@/services/native/liveActivity';
import { nativeLocation } from '@/services/native/location';
import { nativeMap } from '@/services/native/map';
import { nativeNetwork } from '@/services/native/network';
import { nativeNotifications } from '@/services/native/notifications';
import { nativeSecureStorage } from '@/services/native/secureStorage';
import { handleUncaughtErrors } from '@/services/native/uncaughtErrors';
import { createPushGateway } from '@/services/pushGateway';
import type { AppServices } from '@/services/types';
import { handleBackgroundPush } from '@/stores/tracking/pushHandlers';
import { showUnexpectedError } from '@/stores/unexpectedError';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; see docs/release.md');

const nativeServices: AppServices = {
  apiUrl,
  liveActivity: nativeLiveActivity,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  notifications: nativeNotifications,
  pushGateway: createPushGateway(nativeNotifications),
  secureStorage: nativeSecureStorage,
};

handleUncaughtErrors(showUnexpectedError);
void registerBackgroundPushTask((data) => handleBackgroundPush(nativeServices, data));
registerRootComponent(() => <App services={nativeServices} />);
