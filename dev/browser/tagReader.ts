import type { TagReader } from '@/services/tagReader';
import type { ByteSource } from '@/services/tags/byteSource';
import { createTagReader } from '@/services/tags/createTagReader';

import { createFileEdgesLoader, type FileEdges } from './fileEdges';
import { sendRequest } from './serverRequests';
import {
  getPathUrl,
  MAX_FILE_EDGES_PATH_COUNT,
  ROUTES,
  UNREADABLE_FILE_SIZE,
} from '../server/protocol';

interface Segment {
  offset: number;
  bytes: Uint8Array;
}

/** Several requests' worth, so that the server reads files while the earlier ones are parsed. */
const CONCURRENT_READ_COUNT = 4 * MAX_FILE_EDGES_PATH_COUNT;
/** Past the head, the parser is reading a large cover or counting frames, so it will read on. */
const MIN_RANGE_BYTES = 1024 * 1024;

async function fetchSegment(path: string, offset: number, length: number): Promise<Segment> {
  const lastOffset = offset + Math.max(length, MIN_RANGE_BYTES) - 1;
  const headers = { Range: `bytes=${offset}-${lastOffset}` };
  const response = await sendRequest(getPathUrl(ROUTES.file, path), { headers });
  return { offset, bytes: new Uint8Array(await response.arrayBuffer()) };
}

function createByteSource(path: string, { sizeBytes, head, tail }: FileEdges): ByteSource {
  const segments: Segment[] = [
    { offset: 0, bytes: head },
    { offset: sizeBytes - tail.length, bytes: tail },
  ];

  return {
    sizeBytes,
    async readBytes(offset, length) {
      let segment = segments.find(
        (cached) =>
          cached.offset <= offset && offset + length <= cached.offset + cached.bytes.length,
      );
      if (segment === undefined) {
        segment = await fetchSegment(path, offset, length);
        segments.push(segment);
      }
      return segment.bytes.subarray(offset - segment.offset).subarray(0, length);
    },
    close: () => undefined,
  };
}

export function createBrowserTagReader(): TagReader {
  const loadFileEdges = createFileEdgesLoader();

  async function openFile(path: string): Promise<ByteSource> {
    const edges = await loadFileEdges(path);
    if (edges === undefined || edges.sizeBytes === UNREADABLE_FILE_SIZE) {
      throw new Error(`openFile failed: path=${path}`);
    }
    // The files of one response would otherwise all be parsed in a single task.
    await new Promise((resolve) => setTimeout(resolve));
    return createByteSource(path, edges);
  }

  return createTagReader(openFile, CONCURRENT_READ_COUNT);
}
