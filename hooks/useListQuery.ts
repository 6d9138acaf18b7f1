import { noop } from '@tanstack/react-query';

import { useRuntime, type Runtime } from '@/contexts/RuntimeContext';
import { RECORD_TYPES, type RecordType } from '@/core/library/recordLoaders';

import { useDatabaseQuery, type DatabaseQueryOptions } from './useDatabaseQuery';
import { createRecordQuery } from './useRecord';

/** About one screen of rows. */
const PRELOADED_RECORD_COUNT = 12;

export interface ListQuery<Result> extends DatabaseQueryOptions<Result> {
  getRecordIds: (result: Result) => Partial<Record<RecordType, readonly number[]>>;
}

async function readList<Result>(
  { database, queryClient, recordLoaders }: Runtime,
  { read, getRecordIds }: ListQuery<Result>,
): Promise<Result> {
  const result = await read(database.session);
  const idsByType = getRecordIds(result);
  const recordQueries = RECORD_TYPES.flatMap((type) =>
    (idsByType[type] ?? [])
      .slice(0, PRELOADED_RECORD_COUNT)
      .map((id) => createRecordQuery(recordLoaders, type, id)),
  );
  // A row repeats a read that failed or was cancelled here, and reports its own error.
  await Promise.allSettled(recordQueries.map((query) => queryClient.query(query)));
  return result;
}

/**
 * Reads the ids of a list together with its first records, and returns the previous result until
 * both have loaded, so that neither a new screen nor a new sort order shows unfilled rows.
 */
export function useListQuery<Result>(query: ListQuery<Result>): Result | undefined {
  const runtime = useRuntime();

  return useDatabaseQuery({
    ...query,
    keepsPreviousResult: true,
    read: () => readList(runtime, query),
  });
}

/** Never rejects. The query cache logs a failure, and useListQuery then repeats the read. */
export async function prefetchListQuery<Result>(
  runtime: Runtime,
  query: ListQuery<Result>,
): Promise<void> {
  const { queryKey, topics } = query;
  await runtime.queryClient
    .query({ queryKey, meta: { topics }, queryFn: () => readList(runtime, query) })
    .catch(noop);
}
