import type { Track, TrackId } from '@/database/track';

import { useRecord } from './useRecord';

/** Returns undefined while loading, and for a trackId that is null or was replaced by a relink. */
export function useTrack(trackId: TrackId | null): Track | undefined {
  return useRecord('track', trackId) ?? undefined;
}
