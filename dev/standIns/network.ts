import { AxiosError } from 'axios';

import { apiClient } from '@/services/api/client';
import type { NetworkService } from '@/services/network';

import { useDeviceState, watchDeviceField } from '../controls/deviceState';

export const fakeNetwork: NetworkService = {
  watchConnection: (listener) => watchDeviceField('isOnline', listener),
};

// Offline, a request fails as it does in airplane mode.
apiClient.interceptors.request.use((config) => {
  if (useDeviceState.getState().isOnline) return config;
  throw new AxiosError('The simulated phone is offline', AxiosError.ERR_NETWORK, config);
});
