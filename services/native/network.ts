import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../network';

// By default NetInfo probes a Google host every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkService = {
  // `isConnected` is null while the state is unknown.
  watchConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
