import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../networkMonitor';
import { createEmitter } from '../subscription';

export function createNetworkMonitor(): NetworkMonitor {
  const changes = createEmitter<boolean>();
  // An unknown state counts as connected, so that it never keeps a stream from being tried.
  let isConnected = true;

  // By default netinfo tests reachability by polling a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.type === 'unknown' || state.isConnected;
    if (isConnected !== wasConnected) changes.emit(isConnected);
  });

  return { isConnected: () => isConnected, subscribe: changes.subscribe };
}
