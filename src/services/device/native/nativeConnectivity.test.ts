import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { nativeConnectivity } from './nativeConnectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeConnectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
