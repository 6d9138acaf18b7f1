import { MAX_STREAM_URL_LENGTH } from '@/constants/limits';

/** A whole line: an M3U entry, or a PLS entry such as `File1=http://host/stream`. */
const ENTRY_PATTERN = /^(?:file\d+\s*=\s*)?(https?)(:\/\/[^\s/?#]\S*)$/i;

/** An HLS manifest lists segments, not streams, and is played as it is. */
export function isHlsManifest(text: string): boolean {
  return text.includes('#EXT-X-');
}

/** Returns the first http or https entry of a `.pls` or `.m3u` file, so never a local file. */
export function findFirstStreamUrl(text: string): string | null {
  for (const line of text.split(/[\r\n]+/)) {
    const [, scheme, remainder] = ENTRY_PATTERN.exec(line.trim()) ?? [];
    if (scheme === undefined) continue;
    // ExoPlayer selects its HTTP source by the lower-case scheme.
    const url = `${scheme.toLowerCase()}${remainder}`;
    if (url.length <= MAX_STREAM_URL_LENGTH) return url;
  }
  return null;
}
