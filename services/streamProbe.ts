export type StreamProbeResult =
  /** A 2xx response whose body was not read. */
  | { type: 'stream' }
  /** A 2xx `.pls` or `.m3u` response, recognized by its content type or its URL. */
  | { type: 'playlist'; text: string }
  /** An HTTP error, or a playlist past the size limit. */
  | { type: 'refused'; reason: string }
  /** No response: a failed connection, or an aborted request. */
  | { type: 'unreachable' };

export interface StreamProbe {
  /** Never rejects, and has no timeout of its own: the caller aborts through `signal`. */
  probeUrl(url: string, signal: AbortSignal): Promise<StreamProbeResult>;
}
