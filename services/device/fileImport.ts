import { File, Paths, type Directory } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

function hasSameContent(first: File, second: File): boolean {
  if (first.size !== second.size) return false;
  const firstDigest = first.md5;
  return firstDigest !== null && firstDigest === second.md5;
}

/** `Intro.mp3`, then `Intro (2).mp3`, and so on. */
function getNumberedName(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

/** Returns the first unused name, or null when a file of one of the used names equals `source`. */
function findDestination(source: File, directory: Directory): File | null {
  for (let copyNumber = 1; ; copyNumber++) {
    const destination = new File(directory, getNumberedName(source.name, copyNumber));
    if (!destination.exists) return destination;
    if (hasSameContent(source, destination)) return null;
  }
}

/** Never overwrites a file. Resolves to false when `directory` already holds a copy. */
export async function copyIntoDirectory(source: File, directory: Directory): Promise<boolean> {
  const destination = findDestination(source, directory);
  if (destination === null) return false;

  // The move is atomic, so a full disk or a terminated app leaves no partial file in the library.
  const temporaryUri = Paths.join(Paths.cache, `import-${nanoid()}`);
  const temporaryFile = new File(temporaryUri);
  try {
    await source.copy(temporaryFile);
    directory.create({ idempotent: true, intermediates: true });
    // `move` changes the URI of its receiver, so temporaryFile must not be that receiver.
    await new File(temporaryUri).move(destination);
    return true;
  } finally {
    if (temporaryFile.exists) temporaryFile.delete();
  }
}
