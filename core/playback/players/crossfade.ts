import type { Settings } from '@/core/settings/settings';

import type { RepeatMode } from '../playbackState';

/** Each of trackDurationsMs must be known, and long enough for a fade-in and a fade-out. */
export function canCrossfade(
  { isCrossfadeEnabled, crossfadeSeconds }: Settings,
  repeatMode: RepeatMode,
  trackDurationsMs: readonly (number | null)[],
): boolean {
  return (
    isCrossfadeEnabled &&
    repeatMode !== 'one' &&
    trackDurationsMs.every((durationMs) => (durationMs ?? 0) >= 2 * crossfadeSeconds * 1000)
  );
}
