import type { RadioState } from '@/core/radio/radioState';
import type { RadioStation } from '@/database/schema/radioStations';
import type { Track } from '@/database/track';

import { useCurrentTrack } from './useCurrentTrack';
import { usePlaybackState } from './useStores';

export type ActiveRadioState = Exclude<RadioState, { status: 'idle' }>;

export type NowPlaying =
  /** `stalledStation` is the station for which the track substitutes. */
  | { type: 'track'; track: Track; stalledStation: RadioStation | null }
  | { type: 'station'; radio: ActiveRadioState };

export function useNowPlaying(): NowPlaying | null {
  const radio = usePlaybackState((state) => state.radio);
  const track = useCurrentTrack();

  if (radio.status === 'idle') return track ? { type: 'track', track, stalledStation: null } : null;
  return radio.isFallbackActive && track
    ? { type: 'track', track, stalledStation: radio.station }
    : { type: 'station', radio };
}
