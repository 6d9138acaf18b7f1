import type { RadioStation } from '@/database/schema/radioStations';

import type { PlaybackState } from './playbackState';

/** Returns null while the source is the local queue, as it also is during a radio fallback. */
export function getSourceStation({ radio }: PlaybackState): RadioStation | null {
  return radio.status === 'idle' || radio.isFallbackActive ? null : radio.station;
}
