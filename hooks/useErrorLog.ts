import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ErrorLogEntry } from '@/core/errors/errorLog';

interface ErrorLogState {
  /** undefined while loading. */
  entries: readonly ErrorLogEntry[] | undefined;
  clearEntries: () => void;
}

export function useErrorLog(): ErrorLogState {
  const { errorLog } = useRuntime();
  const { data: entries, refetch } = useQuery({
    queryKey: ['errorLog'],
    queryFn: () => errorLog.listEntries(),
    gcTime: 0,
  });

  return { entries, clearEntries: () => void errorLog.clearEntries().then(() => refetch()) };
}
