import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // The reachability check would request a Google host. `configure` drops earlier listeners.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // null means unknown, and then a request is worth trying.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
