import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../adapters.interface';

export function createNetworkAdapter(): NetworkAdapter {
  // The default reachability probe calls a Google server; the app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not show the offline banner.
    onChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
