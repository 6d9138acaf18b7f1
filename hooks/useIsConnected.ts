import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

export function useIsConnected(): boolean {
  const { networkMonitor } = useRuntime().services;

  return useSyncExternalStore(networkMonitor.subscribe, () => networkMonitor.isConnected());
}
