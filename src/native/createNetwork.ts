import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/device';

export function createNetwork(apiUrl: string): Network {
  // By default the reachability test goes to a Google host, and ignores this URL on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });

  return {
    // Both fields are null until they are known, which must not show the offline banner at launch.
    onConnectivityChange: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
