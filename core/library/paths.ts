/** The parent of every volume. */
export const ROOT_PATH = '';

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Returns the last segment: a file name, a directory name or a volume id. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function isVolumePath(path: string): boolean {
  return path !== ROOT_PATH && !path.includes('/');
}

/** Whether `path` is directoryPath or lies below it. `Music/Rockabilly` is not within `Music/Rock`. */
export function isWithinDirectory(path: string, directoryPath: string): boolean {
  return (
    directoryPath === ROOT_PATH || path === directoryPath || path.startsWith(`${directoryPath}/`)
  );
}

/** `extension` is in lower case and has no dot. A leading dot does not start an extension. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0
    ? { stem: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1).toLowerCase() }
    : { stem: fileName, extension: '' };
}
