import { createJsonRequest, sendRequest } from './serverRequests';
import {
  FILE_SIZE_FIELD_BYTES,
  getEdgeLengths,
  MAX_FILE_EDGES_PATH_COUNT,
  ROUTES,
} from '../server/protocol';

export interface FileEdges {
  sizeBytes: number;
  head: Uint8Array;
  tail: Uint8Array;
}

interface Batch {
  paths: string[];
  results: Promise<FileEdges[]>;
}

export function decodeFileEdges(buffer: ArrayBuffer): FileEdges[] {
  const results: FileEdges[] = [];
  for (let offset = 0; offset < buffer.byteLength;) {
    const sizeBytes = new DataView(buffer).getFloat64(offset);
    const { headLength, tailLength } = getEdgeLengths(sizeBytes);
    const head = new Uint8Array(buffer, offset + FILE_SIZE_FIELD_BYTES, headLength);
    const tail = new Uint8Array(buffer, head.byteOffset + headLength, tailLength);
    results.push({ sizeBytes, head, tail });
    offset = tail.byteOffset + tailLength;
  }
  return results;
}

async function fetchFileEdges(paths: string[]): Promise<FileEdges[]> {
  const response = await sendRequest(ROUTES.fileEdges, createJsonRequest('POST', paths));
  return decodeFileEdges(await response.arrayBuffer());
}

/**
 * Keeps one request in flight, and sends the paths requested meanwhile in the next. A scan thus
 * leaves the other five of a browser's six connections to playback.
 */
export function createFileEdgesLoader(): (path: string) => Promise<FileEdges | undefined> {
  let unsentBatch: Batch | null = null;
  let previousRequest = Promise.resolve();

  function createBatch(): Batch {
    const paths: string[] = [];
    const results = previousRequest.then(() => {
      if (unsentBatch?.paths === paths) unsentBatch = null;
      return fetchFileEdges(paths);
    });
    previousRequest = Promise.allSettled([results]).then(() => undefined);
    return { paths, results };
  }

  return async (path) => {
    if (unsentBatch === null || unsentBatch.paths.length === MAX_FILE_EDGES_PATH_COUNT) {
      unsentBatch = createBatch();
    }
    const index = unsentBatch.paths.push(path) - 1;
    return (await unsentBatch.results)[index];
  };
}
