import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { DataTopic, Session } from '@/database/database';

export interface DatabaseQueryOptions<Result> {
  /** Holds every value on which `read` depends. */
  queryKey: QueryKey;
  topics: readonly DataTopic[];
  read: (session: Session) => Promise<Result>;
  /** Returns the result of the previous queryKey until that of the current one has loaded. */
  keepsPreviousResult?: boolean;
}

/** Returns undefined while loading. A failed read is thrown to the recovery screen. */
export function useDatabaseQuery<Result>({
  queryKey,
  topics,
  read,
  keepsPreviousResult = false,
}: DatabaseQueryOptions<Result>): Result | undefined {
  const { database } = useRuntime();

  return useQuery({
    queryKey,
    queryFn: () => read(database.session),
    meta: { topics },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}
