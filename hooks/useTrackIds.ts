import type { SortOrder, SortOrders } from '@/constants/sortOrders';
import { useRuntime } from '@/contexts/RuntimeContext';
import { listTrackIds } from '@/core/library/listTrackIds';
import type { TrackSource } from '@/core/library/trackSource';
import type { DataTopic } from '@/database/database';
import type { TrackId } from '@/database/track';
import type { Scheduler } from '@/services/scheduler';

import { prefetchListQuery, useListQuery, type ListQuery } from './useListQuery';
import { useSetting } from './useStores';

type TrackSortOrders = Pick<SortOrders, 'trackSort' | 'directorySort'>;

function getTopics({ type }: TrackSource): readonly DataTopic[] {
  if (type === 'playlist') return ['library', 'playlists'];
  if (type === 'collection') return ['library', 'favorites', 'history'];
  return ['library'];
}

function createTrackIdsQuery(
  trackSource: TrackSource,
  sortOrders: TrackSortOrders,
  scheduler: Scheduler,
): ListQuery<readonly TrackId[]> {
  const { trackSort, directorySort } = sortOrders;
  const { type } = trackSource;

  return {
    queryKey: [
      'trackIds',
      trackSource,
      type === 'library' && trackSort,
      type === 'directory' && directorySort,
    ],
    topics: getTopics(trackSource),
    read: (session) =>
      listTrackIds(session, trackSource, { sortOrders, nowMs: scheduler.getTimeMs() }),
    getRecordIds: (trackIds) => ({ track: trackIds }),
  };
}

/** Returns the source's available tracks in play order, or undefined until the first result. */
export function useTrackIds(trackSource: TrackSource): readonly TrackId[] | undefined {
  const { scheduler } = useRuntime().services;
  const [trackSort] = useSetting('trackSort');
  const [directorySort] = useSetting('directorySort');

  return useListQuery(createTrackIdsQuery(trackSource, { trackSort, directorySort }, scheduler));
}

/** The returned function reuses the ids of a list that is on screen and up to date. */
export function useLoadTrackIds(): (trackSource: TrackSource) => Promise<readonly TrackId[]> {
  const { database, queryClient, services, settingsStore } = useRuntime();

  return async (trackSource) => {
    const query = createTrackIdsQuery(trackSource, settingsStore.getState(), services.scheduler);
    const state = queryClient.getQueryState<TrackId[]>(query.queryKey);
    return state?.data && !state.isInvalidated ? state.data : query.read(database.session);
  };
}

/** The returned function reads the whole library in an order about to be chosen. */
export function usePrefetchTrackOrder(): (trackSort: SortOrder<'trackSort'>) => Promise<void> {
  const runtime = useRuntime();

  return (trackSort) => {
    const sortOrders = { ...runtime.settingsStore.getState(), trackSort };
    const query = createTrackIdsQuery({ type: 'library' }, sortOrders, runtime.services.scheduler);
    return prefetchListQuery(runtime, query);
  };
}
