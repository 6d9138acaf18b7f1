import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';

import { createRecordQuery } from './useRecord';
import { usePlaybackState } from './useStores';

/** Keeps the previous path while the next track loads, so that a directory's marker never blinks. */
export function useCurrentTrackPath(): string | null {
  const trackId = usePlaybackState((state) => state.currentTrackId);
  const { data: track } = useQuery({
    ...createRecordQuery(useRuntime().recordLoaders, 'track', trackId),
    placeholderData: trackId === null ? undefined : keepPreviousData,
  });

  return track?.path ?? null;
}
