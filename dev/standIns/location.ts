import type { LocationService } from '@/services/location';

import { useDeviceState, watchDeviceField } from '../controls/deviceState';

export const fakeLocation: LocationService = {
  getAccess: async () => useDeviceState.getState().locationAccess,
  async requestPermission() {
    await useDeviceState.setState((device) => ({ locationAccess: device.locationPromptResult }));
  },
  async openSettings() {
    await useDeviceState.setState({ locationAccess: 'granted' });
  },
  watchPosition: (onPosition) => watchDeviceField('position', onPosition),
};
