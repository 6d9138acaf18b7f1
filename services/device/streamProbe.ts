import axios, { type AxiosAdapter } from 'axios';

import { MAX_STREAM_PLAYLIST_BYTES } from '@/constants/limits';
import type { StreamProbe, StreamProbeResult } from '@/services/streamProbe';

type StreamingResponse = Pick<Response, 'status' | 'statusText' | 'headers' | 'body'>;

/** Must resolve when the headers arrive, as `expo/fetch` and a browser's `fetch` do. */
export type FetchFunction = (
  url: string,
  options: { signal: AbortSignal; credentials: 'omit' },
) => Promise<StreamingResponse>;

const PLAYLIST_TYPE_PATTERN = /scpls|mpegurl|pls\+xml/i;
const PLAYLIST_URL_PATTERN = /^[^?#]*\.(pls|m3u)([?#]|$)/i;
const HLS_URL_PATTERN = /^[^?#]*\.m3u8([?#]|$)/i;

/** An HLS manifest has a playlist's content type, but the player reads it itself. */
function isPlaylistResponse(url: string, contentType: string): boolean {
  if (HLS_URL_PATTERN.test(url)) return false;
  return PLAYLIST_TYPE_PATTERN.test(contentType) || PLAYLIST_URL_PATTERN.test(url);
}

async function readPlaylist({ body }: StreamingResponse): Promise<StreamProbeResult> {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;

  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_STREAM_PLAYLIST_BYTES) {
      return { type: 'refused', reason: `playlist exceeds maxBytes=${MAX_STREAM_PLAYLIST_BYTES}` };
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return { type: 'playlist', text };
}

/**
 * Resolves with the body unread. axios's own fetch adapter rejects `responseType: 'stream'` on
 * React Native, whose global Response has no `body`, and would otherwise wait for the stream's end.
 */
function createStreamingAdapter(fetchFunction: FetchFunction, signal: AbortSignal): AxiosAdapter {
  return async (config) => {
    const response = await fetchFunction(axios.getUri(config), { signal, credentials: 'omit' });
    const { status, statusText } = response;
    const headers = { 'content-type': response.headers.get('content-type') ?? '' };
    return { data: response, status, statusText, headers, config };
  };
}

/** Probes with a GET that is aborted after the headers, because Icecast answers HEAD with 400. */
export function createStreamProbe(fetchFunction: FetchFunction): StreamProbe {
  return {
    async probeUrl(url, signal) {
      const request = new AbortController();
      const abortRequest = (): void => request.abort();
      signal.addEventListener('abort', abortRequest);
      try {
        const adapter = createStreamingAdapter(fetchFunction, request.signal);
        const { status, headers, data } = await axios.get<StreamingResponse>(url, {
          adapter,
          signal,
        });
        if (status < 200 || status >= 300) return { type: 'refused', reason: `status=${status}` };
        const isPlaylist = isPlaylistResponse(url, String(headers['content-type']));
        return isPlaylist ? await readPlaylist(data) : { type: 'stream' };
      } catch {
        return { type: 'unreachable' };
      } finally {
        signal.removeEventListener('abort', abortRequest);
        abortRequest();
      }
    },
  };
}
