import { encodeTone } from '@/dev/audio/mp3Encoder';
import { createLiveStream } from '@/dev/server/liveStream';
import { startLoopbackServer } from '@/dev/server/loopbackServer';

export const STREAM_TONE = { frequencyHz: 2000, durationMs: 9000 };

/** A live MP3 tone on loopback that can slow (`setRate`), drop (`dropConnections`) or refuse. */
export async function startFakeStream() {
  const { handleRequest, ...controls } = createLiveStream({
    bytes: await encodeTone(STREAM_TONE),
    durationMs: STREAM_TONE.durationMs,
  });
  const documents = new Map();
  let refusalStatus = null;

  const server = await startLoopbackServer((request, response) => {
    const document = documents.get(request.url);
    if (document)
      response.writeHead(200, { 'Content-Type': document.contentType }).end(document.body);
    else if (refusalStatus !== null) response.writeHead(refusalStatus).end();
    else handleRequest(request, response);
  });

  return {
    ...controls,
    url: `${server.url}/live`,
    close: server.close,
    /** Answers new requests for the stream with this HTTP status. null serves it again. */
    setRefusal: (status) => void (refusalStatus = status),
    /** Serves a fixed body, such as a playlist, and returns its URL. */
    addDocument(path, contentType, body) {
      documents.set(path, { contentType, body });
      return server.url + path;
    },
  };
}
