import { useState } from 'react';

import type { Track } from '@/database/track';

import { usePlaybackState } from './useStores';
import { useTrack } from './useTrack';

/** Keeps the previous track during a track change or a relink, so that no view of it flickers. */
export function useCurrentTrack(): Track | undefined {
  const trackId = usePlaybackState((state) => state.currentTrackId);
  const track = useTrack(trackId);
  const [loadedTrack, setLoadedTrack] = useState(track);
  const isLoading = trackId !== null && track === undefined;

  if (!isLoading && track !== loadedTrack) setLoadedTrack(track);
  return isLoading ? loadedTrack : track;
}
