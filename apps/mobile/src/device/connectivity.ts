import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/app-services';

export function createConnectivity(apiUrl: string): Connectivity {
  // By default netinfo polls a Google host on iOS. A failed request of our own reveals the same fault.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
