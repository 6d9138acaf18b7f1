import type { QueryKey } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SortOrders } from '@/constants/sortOrders';
import { useRuntime } from '@/contexts/RuntimeContext';
import { listTrackIds } from '@/core/library/listTrackIds';
import type { TrackSource } from '@/core/library/trackSource';
import type { DataTopic } from '@/database/database';
import type { TrackId } from '@/database/track';

import { useListQuery } from './useListQuery';

type LoadTrackIds = (trackSource: TrackSource) => Promise<readonly TrackId[]>;

function getTopics({ type }: TrackSource): readonly DataTopic[] {
  if (type === 'playlist') return ['library', 'playlists'];
  if (type === 'collection') return ['library', 'favorites', 'history'];
  return ['library'];
}

function getQueryKey(trackSource: TrackSource, sortOrders: SortOrders): QueryKey {
  if (trackSource.type === 'library') return ['trackIds', trackSource, sortOrders.trackSort];
  if (trackSource.type === 'directory') return ['trackIds', trackSource, sortOrders.directorySort];
  return ['trackIds', trackSource];
}

/** The returned function reuses the ids of a list that is on screen and up to date. */
export function useLoadTrackIds(): LoadTrackIds {
  const { database, queryClient, services, settingsStore } = useRuntime();

  return async (trackSource) => {
    const sortOrders = settingsStore.getState();
    const state = queryClient.getQueryState<TrackId[]>(getQueryKey(trackSource, sortOrders));
    if (state?.data !== undefined && !state.isInvalidated) return state.data;

    const nowMs = services.scheduler.getTimeMs();
    return listTrackIds(database.session, trackSource, { sortOrders, nowMs });
  };
}

/** Returns the source's available tracks in play order, or undefined until the first result. */
export function useTrackIds(trackSource: TrackSource): readonly TrackId[] | undefined {
  const loadTrackIds = useLoadTrackIds();
  const queryKey = useStore(
    useRuntime().settingsStore,
    useShallow((settings) => getQueryKey(trackSource, settings)),
  );

  return useListQuery({
    queryKey,
    topics: getTopics(trackSource),
    read: () => loadTrackIds(trackSource),
    getRecordIds: (trackIds) => ({ track: trackIds }),
  });
}
