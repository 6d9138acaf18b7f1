import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { RecordLoaders, RecordsByType, RecordType } from '@/core/library/recordLoaders';
import type { DataTopic } from '@/database/database';

const TOPICS_BY_RECORD_TYPE: Record<RecordType, readonly DataTopic[]> = {
  track: ['library', 'favorites'],
  album: ['library'],
  artist: ['library'],
};

export function createRecordQuery<Type extends RecordType>(
  recordLoaders: RecordLoaders,
  type: Type,
  id: number | null,
): UseQueryOptions<RecordsByType[Type] | null> {
  return {
    queryKey: [type, id],
    queryFn: id === null ? skipToken : () => recordLoaders[type](id),
    meta: { topics: TOPICS_BY_RECORD_TYPE[type] },
    throwOnError: true,
  };
}

/** Returns undefined while loading or when `id` is null, and null when no record has the id. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: number | null,
): RecordsByType[Type] | null | undefined {
  return useQuery(createRecordQuery(useRuntime().recordLoaders, type, id)).data;
}
