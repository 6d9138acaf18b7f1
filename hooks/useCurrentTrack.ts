import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Track } from '@/database/track';

import { createRecordQuery } from './useRecord';
import { usePlaybackState } from './useStores';

/** Returns the previous track until the next one has loaded, so that no view of it flickers. */
export function useCurrentTrack(): Track | null {
  const trackId = usePlaybackState((state) => state.currentTrackId);
  const { data: track } = useQuery({
    ...createRecordQuery(useRuntime().recordLoaders, 'track', trackId),
    placeholderData: trackId === null ? undefined : keepPreviousData,
  });

  return track ?? null;
}
