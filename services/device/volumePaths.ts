import { INTERNAL_VOLUME_ID } from '../mediaIndex';

/** Android mounts a removable volume at `/storage/<volume id>`. */
const MOUNT_PREFIX = '/storage/';

/** Converts between library paths and the absolute paths of the device. */
export interface VolumePaths {
  getSystemPath(path: string): string;
  getFileUri(path: string): string;
  /** Returns null for a path on no volume that apps can read. */
  getLibraryPath(systemPath: string): string | null;
}

/** Replaces `directoryPath` at the start of `path`. Returns null when `path` is not within it. */
function replaceRoot(path: string, directoryPath: string, replacement: string): string | null {
  const isWithin = `${path}/`.startsWith(`${directoryPath}/`);
  return isWithin ? replacement + path.slice(directoryPath.length) : null;
}

export function createVolumePaths(internalVolumePath: string): VolumePaths {
  const getSystemPath = (path: string): string =>
    replaceRoot(path, INTERNAL_VOLUME_ID, internalVolumePath) ?? MOUNT_PREFIX + path;

  return {
    getSystemPath,
    // expo-file-system leaves `[`, `]` and `|` unencoded, which Android's URI parser rejects.
    getFileUri: (path) =>
      `file://${getSystemPath(path).split('/').map(encodeURIComponent).join('/')}`,
    getLibraryPath: (systemPath) =>
      replaceRoot(systemPath, internalVolumePath, INTERNAL_VOLUME_ID) ??
      (systemPath.startsWith(MOUNT_PREFIX) ? systemPath.slice(MOUNT_PREFIX.length) : null),
  };
}
