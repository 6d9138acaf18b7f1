import type { Session } from '@/database/database';
import {
  insertUnknownDirectories,
  setDirectoryFingerprints,
  type NewDirectory,
} from '@/database/library/directories';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';

import { getDirectoryId } from '../ids';
import { createSortKey, normalizeText } from '../normalizeText';
import { getBaseName, getParentPath, ROOT_PATH } from '../paths';
import type { IndexedDirectory } from './changedDirectories';

/** Differs from the fingerprint of any set of files. */
const UNSYNCED_FINGERPRINT = -1;

function createDirectoryRow(path: string): NewDirectory {
  const isRoot = path === ROOT_PATH;
  return {
    id: getDirectoryId(path),
    parentId: isRoot ? null : getDirectoryId(getParentPath(path)),
    path,
    collapsedPath: path,
    depth: isRoot ? 0 : path.split('/').length,
    // The internal volume precedes the removable ones.
    nameKey: path === INTERNAL_VOLUME_ID ? '' : createSortKey(normalizeText(getBaseName(path))),
  };
}

/**
 * Creates the directories and their ancestors where they are new. Until saveFingerprints, every scan
 * compares their files, since their tracks can be committed in part.
 */
export async function markDirectoriesUnsynced(
  session: Session,
  directories: readonly IndexedDirectory[],
): Promise<void> {
  const paths = new Set([ROOT_PATH]);
  for (const directory of directories) {
    for (let { path } = directory; !paths.has(path); path = getParentPath(path)) paths.add(path);
  }
  await insertUnknownDirectories(session, [...paths].map(createDirectoryRow));
  await saveFingerprints(
    session,
    directories.map(({ path }) => ({ path, fingerprint: UNSYNCED_FINGERPRINT })),
  );
}

export function saveFingerprints(
  session: Session,
  directories: readonly Pick<IndexedDirectory, 'path' | 'fingerprint'>[],
): Promise<void> {
  return setDirectoryFingerprints(
    session,
    directories.map(({ path, fingerprint }) => ({ id: getDirectoryId(path), fingerprint })),
  );
}
