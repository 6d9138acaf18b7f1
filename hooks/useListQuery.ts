import { useRuntime } from '@/contexts/RuntimeContext';
import { RECORD_TYPES, type RecordType } from '@/core/library/recordLoaders';

import { useDatabaseQuery, type DatabaseQueryOptions } from './useDatabaseQuery';
import { createRecordQuery } from './useRecord';

/** About one screen of rows. */
const PRELOADED_RECORD_COUNT = 12;

interface ListQueryOptions<Result> extends DatabaseQueryOptions<Result> {
  getRecordIds: (result: Result) => Partial<Record<RecordType, readonly number[]>>;
}

/**
 * Reads the ids of a list together with its first records, and returns the previous result until
 * both have loaded, so that neither a new screen nor a new sort order shows unfilled rows.
 */
export function useListQuery<Result>({
  read,
  getRecordIds,
  ...queryOptions
}: ListQueryOptions<Result>): Result | undefined {
  const { queryClient, recordLoaders } = useRuntime();

  return useDatabaseQuery({
    ...queryOptions,
    keepsPreviousResult: true,
    read: async (session) => {
      const result = await read(session);
      const idsByType = getRecordIds(result);
      const recordQueries = RECORD_TYPES.flatMap((type) =>
        (idsByType[type] ?? [])
          .slice(0, PRELOADED_RECORD_COUNT)
          .map((id) => createRecordQuery(recordLoaders, type, id)),
      );
      // A row repeats a read that failed or was cancelled here, and reports its own error.
      await Promise.allSettled(recordQueries.map((query) => queryClient.query(query)));
      return result;
    },
  });
}
