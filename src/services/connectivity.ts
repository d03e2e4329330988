// Says when the network changes or the app comes to the foreground.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '@/data/ports';

export function createConnectivity(apiUrl: string): Connectivity {
  // Left alone, NetInfo asks Google, or takes the system's word about the internet at large.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  return {
    watch(listener) {
      let lastSeen = '';
      const stopNetInfo = NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // NetInfo also reports details that do not matter here, such as the signal's strength.
        const seen = [type, isConnected, isInternetReachable !== false].join();
        if (lastSeen && seen !== lastSeen) listener();
        lastSeen = seen;
      });
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
