import { skipToken, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { TrackId } from '@/database/track';

import { useRecord } from './useRecord';

export const ARTWORK_QUERY_KEY = 'artwork';

/** Returns undefined while loading, never the URI of an earlier trackId, and null for no artwork. */
export function useArtworkUri(trackId: TrackId | null): string | null | undefined {
  const { artworkResolver } = useRuntime();
  const track = useRecord('track', trackId);
  const { data: artworkUri } = useQuery({
    queryKey: [ARTWORK_QUERY_KEY, track?.id, track?.modifiedAtMs, track?.isAvailable],
    queryFn: track ? ({ signal }) => artworkResolver.resolveArtworkUri(track, signal) : skipToken,
  });

  return trackId === null || track === null ? null : artworkUri;
}
