import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../system';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      // NetInfo also reports the initial state and changes of signal strength.
      let previousConnection: string | undefined;
      return NetInfo.addEventListener(state => {
        const connection = `${state.type}:${state.isConnected}:${Boolean(state.isInternetReachable)}`;
        if (previousConnection && connection !== previousConnection) {
          listener();
        }
        previousConnection = connection;
      });
    },
  };
}
