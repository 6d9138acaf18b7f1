const AUDIO_EXTENSION_PATTERN = /\.(?:mp3|flac|aac|m4a|m4b|wav|ogg|oga|opus|aiff?|wma)$/i;
/** macOS stores a file's metadata in a `._NAME` file beside it on foreign file systems. */
const APPLE_DOUBLE_PREFIX = '._';

/** In order of preference. */
export const COVER_FILE_NAMES = ['cover', 'folder', 'front'].flatMap((baseName) =>
  ['jpg', 'jpeg', 'png'].map((extension) => `${baseName}.${extension}`),
);

export function isAudioFileName(fileName: string): boolean {
  return AUDIO_EXTENSION_PATTERN.test(fileName) && !fileName.startsWith(APPLE_DOUBLE_PREFIX);
}

export function isTrashDirectoryName(directoryName: string): boolean {
  return directoryName.startsWith('.Trash');
}

/** Returns the preferred cover image among one directory's `fileNames`, in its own letter case. */
export function findCoverFileName(fileNames: readonly string[]): string | null {
  const lowercaseNames = fileNames.map((fileName) => fileName.toLowerCase());
  for (const coverFileName of COVER_FILE_NAMES) {
    const fileName = fileNames[lowercaseNames.indexOf(coverFileName)];
    if (fileName !== undefined) return fileName;
  }
  return null;
}
