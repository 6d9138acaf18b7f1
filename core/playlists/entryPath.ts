const STREAM_URL_PATTERN = /^(?:https?|mms|rtmp|rtsp):\/\//i;
const FILE_URI_PREFIX_PATTERN = /^file:(?:\/\/[^/\\]*)?/i;
/** Of a decoded Android document URI, up to the end of its volume id. */
const DOCUMENT_URI_PREFIX_PATTERN = /^content:.*\/document\/[^/:]+:/;
const CURRENT_DIRECTORY_PREFIX_PATTERN = /^\.\//;
/** A line break, or what a reader strips from the ends of a line. */
const UNWRITABLE_PATH_PATTERN = /[\u0000-\u001f\u0085\u2028\u2029]|^[\s"]|\s$|^file:/i;
const URI_UNSAFE_CHARACTER_PATTERN = /[\u0000-\u001f\u0085\s"#%:?\\]/g;

export function isStreamUrl(entry: string): boolean {
  return STREAM_URL_PATTERN.test(entry);
}

function decodePercentEscapes(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // A `%` that starts no valid escape, as in "100% Live", is part of the name.
    return path;
  }
}

/**
 * Returns the paths that a playlist entry can stand for, the likelier first. VLC percent-encodes
 * relative paths, and some players write `file://` URIs without encoding them.
 */
export function listEntryPaths(entry: string): string[] {
  const path = entry
    .replace(FILE_URI_PREFIX_PATTERN, '')
    .replace(CURRENT_DIRECTORY_PREFIX_PATTERN, '');
  if (!path.includes('%')) return [path];

  const decodedPath = decodePercentEscapes(path).replace(DOCUMENT_URI_PREFIX_PATTERN, '/');
  return FILE_URI_PREFIX_PATTERN.test(entry) ? [decodedPath, path] : [path, decodedPath];
}

/** Returns one line that is no comment and from which listEntryPaths recovers `path`. */
export function formatEntryPath(path: string): string {
  if (!UNWRITABLE_PATH_PATTERN.test(path)) return path.startsWith('#') ? `./${path}` : path;

  const encodedPath = path.replace(URI_UNSAFE_CHARACTER_PATTERN, encodeURIComponent);
  return path.startsWith('/') ? `file://${encodedPath}` : encodedPath;
}
