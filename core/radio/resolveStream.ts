import type { StreamProbe } from '@/services/streamProbe';

import { findFirstStreamUrl, isHlsManifest } from './streamPlaylist';

/** Allows a playlist that names another playlist, and ends a cycle of them. */
const MAX_PROBE_COUNT = 4;

type StreamResolution = { type: 'resolved'; url: string } | { type: 'failed'; reason: string };

/** Probes stationUrl, following playlists, until it reaches a URL that a player can load. */
export async function resolveStream(
  streamProbe: StreamProbe,
  stationUrl: string,
  signal: AbortSignal,
): Promise<StreamResolution> {
  let url = stationUrl;

  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    const result = await streamProbe.probeUrl(url, signal);
    if (result.type === 'unreachable') return { type: 'failed', reason: 'no response' };
    if (result.type === 'refused') return { type: 'failed', reason: result.reason };
    if (result.type === 'stream' || isHlsManifest(result.text)) return { type: 'resolved', url };

    const entryUrl = findFirstStreamUrl(result.text);
    if (entryUrl === null) return { type: 'failed', reason: 'playlist has no http or https entry' };
    url = entryUrl;
  }
  return { type: 'failed', reason: `playlists nested past maxProbeCount=${MAX_PROBE_COUNT}` };
}
