import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/connectivity';

export function createConnectivity(serverUrl: string): Connectivity {
  // The default reachability check calls a third party. `configure` discards earlier listeners.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, useNativeReachability: false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
