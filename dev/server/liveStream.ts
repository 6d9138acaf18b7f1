import type { IncomingMessage, ServerResponse } from 'node:http';

/** Constant-bitrate MP3 frames. */
export interface StreamAudio {
  bytes: Uint8Array;
  durationMs: number;
}

export interface LiveStream {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
  /** Audio time sent per unit of real time: 1 is live, 0 sends nothing on an open connection. */
  setRate(rate: number): void;
  dropConnections(): void;
  getConnectionCount(): number;
}

/** Icecast sends about this much audio at once on connection. */
const BURST_MS = 4000;
const WRITE_INTERVAL_MS = 100;

/** Starts a body as Icecast does: with no length and no chunks, it ends with its connection. */
export function sendStreamHeaders(response: ServerResponse, contentType: string): void {
  response.removeHeader('Transfer-Encoding');
  response.writeHead(200, {
    'Content-Type': contentType,
    'Cache-Control': 'no-store',
    Connection: 'close',
  });
  response.flushHeaders();
}

/** Serves `audio` in an endless loop, paced as an Icecast mount is. */
export function createLiveStream({ bytes, durationMs }: StreamAudio): LiveStream {
  const responses = new Set<ServerResponse>();
  let rate = 1;

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (request.method !== 'GET') return void response.writeHead(400).end();

    let sentByteCount = 0;
    let writtenAtMs = performance.now() - BURST_MS;
    const writeElapsedAudio = (): void => {
      const elapsedMs = performance.now() - writtenAtMs;
      const dueByteCount =
        sentByteCount + Math.round((elapsedMs * rate * bytes.length) / durationMs);
      writtenAtMs += elapsedMs;
      while (sentByteCount < dueByteCount) {
        const offset = sentByteCount % bytes.length;
        const chunk = bytes.subarray(offset, offset + dueByteCount - sentByteCount);
        response.write(chunk);
        sentByteCount += chunk.length;
      }
    };

    sendStreamHeaders(response, 'audio/mpeg');
    writeElapsedAudio();

    const intervalId = setInterval(writeElapsedAudio, WRITE_INTERVAL_MS);
    responses.add(response);
    response.on('close', () => {
      clearInterval(intervalId);
      responses.delete(response);
    });
  }

  return {
    handleRequest,
    setRate: (nextRate) => void (rate = nextRate),
    dropConnections: () => responses.forEach((response) => response.destroy()),
    getConnectionCount: () => responses.size,
  };
}
