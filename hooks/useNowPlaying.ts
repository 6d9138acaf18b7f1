import { useState } from 'react';

import type { RadioState } from '@/core/radio/radioState';
import type { RadioStation } from '@/database/schema/radioStations';
import type { Track } from '@/database/track';

import { usePlaybackState } from './useStores';
import { useTrack } from './useTrack';

export type ActiveRadioState = Exclude<RadioState, { status: 'idle' }>;

export type NowPlaying =
  /** `stalledStation` is the station for which the track substitutes. */
  | { type: 'track'; track: Track; stalledStation: RadioStation | null }
  | { type: 'station'; radio: ActiveRadioState };

/** Keeps the previous track until the next one has loaded, so that the player never goes blank. */
function useCurrentTrack(): Track | undefined {
  const trackId = usePlaybackState((state) => state.currentTrackId);
  const track = useTrack(trackId);
  const [loadedTrack, setLoadedTrack] = useState(track);
  const isLoading = trackId !== null && track === undefined;

  if (!isLoading && track !== loadedTrack) setLoadedTrack(track);
  return isLoading ? loadedTrack : track;
}

export function useNowPlaying(): NowPlaying | null {
  const radio = usePlaybackState((state) => state.radio);
  const track = useCurrentTrack();

  if (radio.status === 'idle') return track ? { type: 'track', track, stalledStation: null } : null;
  return radio.isFallbackActive && track
    ? { type: 'track', track, stalledStation: radio.station }
    : { type: 'station', radio };
}
