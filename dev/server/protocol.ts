// What the media server and the browser's stand-ins agree on. Both import this file.

export const ROUTES = {
  hardware: '/device/hardware',
  audioFiles: '/device/audio-files',
  cover: '/device/cover',
  file: '/device/file',
  fileEdges: '/device/file-edges',
  streamRelay: '/device/stream-relay',
  demoStream: '/demo-radio.mp3',
} as const;

/** The part of the simulated phone that the server enforces. */
export interface HardwareSettings {
  /** `ios` replaces the music directory with a Documents directory that Import writes to. */
  platform: 'android' | 'ios';
  isAirplaneModeOn: boolean;
  isStorageRemoved: boolean;
}

export interface HardwareState extends HardwareSettings {
  /** Real path of the tree that is served. */
  rootDirectory: string;
  /** Hash of rootDirectory. */
  storageId: string;
}

/** The relay always answers 200. This header has the station's status, and is absent without one. */
export const UPSTREAM_STATUS_HEADER = 'X-Upstream-Status';

/**
 * For each requested path, a response of ROUTES.fileEdges holds the file's size as a big-endian
 * float64, its head, and its tail. A file that cannot be opened has only UNREADABLE_FILE_SIZE.
 */
export const FILE_SIZE_FIELD_BYTES = 8;
export const UNREADABLE_FILE_SIZE = -1;
export const MAX_FILE_EDGES_PATH_COUNT = 64;

const MAX_HEAD_BYTES = 192 * 1024;
const MAX_TAIL_BYTES = 66 * 1024;

/** Tags are at the two ends of a file. A small file is sent whole, as its head. */
export function getEdgeLengths(sizeBytes: number): { headLength: number; tailLength: number } {
  return sizeBytes <= MAX_HEAD_BYTES + MAX_TAIL_BYTES
    ? { headLength: Math.max(sizeBytes, 0), tailLength: 0 }
    : { headLength: MAX_HEAD_BYTES, tailLength: MAX_TAIL_BYTES };
}

/** `path` is a library path. In a query, no URL parser normalizes it. */
export function getPathUrl(route: string, path: string): string {
  return `${route}?${new URLSearchParams({ path })}`;
}

export function getRelayUrl(url: string): string {
  return `${ROUTES.streamRelay}?${new URLSearchParams({ url })}`;
}
