import type { Query } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useScanState } from '@/hooks/useStores';

const PRELOAD_INTERVAL_MS = 100;

function isDatabaseRead({ meta }: Query): boolean {
  return meta?.topics !== undefined;
}

/**
 * Returns how many tabs to mount before their first visit. The count rises by one whenever no read
 * is pending, and is 0 during a scan, whose commits would make every mounted list read again.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const { queryClient } = useRuntime();
  const isScanning = useScanState(({ phase }) => phase !== 'idle');
  const [preloadedCount, setPreloadedCount] = useState(0);
  if (isScanning && preloadedCount > 0) setPreloadedCount(0);

  useEffect(() => {
    if (isScanning || preloadedCount === tabCount) return undefined;
    const intervalId = setInterval(() => {
      if (queryClient.isFetching({ predicate: isDatabaseRead }) > 0) return;
      clearInterval(intervalId);
      startTransition(() => setPreloadedCount(preloadedCount + 1));
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isScanning, preloadedCount, queryClient, tabCount]);

  return preloadedCount;
}
