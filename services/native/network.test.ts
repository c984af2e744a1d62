import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { nativeNetwork } from './network';

it("switches off NetInfo's requests to a third-party host", () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %j as isOnline %j', (isConnected, expected) => {
  const listener = jest.fn();
  nativeNetwork.watchConnection(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
