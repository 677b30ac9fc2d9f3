import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../connectivity';

// By default NetInfo polls a Google address, and the app has no use for the result.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: ConnectivityService = {
  // `isConnected` is null until the state is known.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
