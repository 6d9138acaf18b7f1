import type { SortOrder } from '@/constants/sortOrders';
import type { Session } from '@/database/database';
import {
  countSubdirectories,
  getCollapsedPath,
  listSubdirectories,
  type DirectorySummary,
} from '@/database/library/directories';
import {
  listOwnTrackIds,
  listSubtreeNodes,
  type DirectoryNode,
} from '@/database/library/directoryTracks';
import type { TrackId } from '@/database/track';

import { getDirectoryId } from './ids';
import { groupValues } from './multimap';
import { getBaseName, getParentPath, isVolumePath, ROOT_PATH } from './paths';

type DirectorySortOrder = SortOrder<'directorySort'>;

/** A row of a listing. Its totals cover the whole subtree. */
export interface Subdirectory extends Omit<DirectorySummary, 'collapsedPath'> {
  /** For a chain of directories that each hold only the next, the path of the last. */
  path: string;
  /** The last segment of `path`, which for a volume is its id. */
  name: string;
}

export interface DirectoryListing {
  directoryPath: string;
  subdirectories: readonly Subdirectory[];
  trackIds: readonly TrackId[];
}

/** A volume is never collapsed, since its name is what tells two `Music` directories apart. */
function collapseChain({ path, collapsedPath, ...totals }: DirectorySummary): Subdirectory {
  const rowPath = isVolumePath(path) ? path : collapsedPath;
  return { path: rowPath, name: getBaseName(rowPath), ...totals };
}

async function readListing(
  session: Session,
  directoryPath: string,
  sortOrder: DirectorySortOrder,
): Promise<DirectoryListing | null> {
  const directoryId = getDirectoryId(directoryPath);
  const [subdirectories, trackIds] = await Promise.all([
    listSubdirectories(session, directoryId, sortOrder),
    listOwnTrackIds(session, directoryId, sortOrder),
  ]);
  if (subdirectories.length === 0 && trackIds.length === 0) return null;
  return { directoryPath, subdirectories: subdirectories.map(collapseChain), trackIds };
}

/**
 * The top level is the deepest directory that holds all the music. The screen does not name it, so
 * unless it is a volume or the tree branches there, its parent is shown, with it as the only row.
 */
async function findTopLevelPath(session: Session): Promise<string> {
  const deepestPath = (await getCollapsedPath(session, getDirectoryId(ROOT_PATH))) ?? ROOT_PATH;
  if (isVolumePath(deepestPath)) return deepestPath;
  const subdirectoryCount = await countSubdirectories(session, getDirectoryId(deepestPath));
  return subdirectoryCount > 1 ? deepestPath : getParentPath(deepestPath);
}

/** A null directoryPath is the top level. Returns null when the subtree has no available track. */
export async function getDirectoryListing(
  session: Session,
  directoryPath: string | null,
  sortOrder: DirectorySortOrder,
): Promise<DirectoryListing | null> {
  return readListing(session, directoryPath ?? (await findTopLevelPath(session)), sortOrder);
}

/** The order on screen, depth first: a directory's subdirectories, then its own tracks. */
export async function listSubtreeTrackIds(
  session: Session,
  directoryPath: string,
  sortOrder: DirectorySortOrder,
): Promise<TrackId[]> {
  const nodes = await listSubtreeNodes(session, directoryPath, sortOrder);
  const nodesByParentId = groupValues(nodes, ({ parentId }) => parentId);
  const trackIds: TrackId[] = [];

  function visitNode(node: DirectoryNode): void {
    nodesByParentId.get(node.id)?.forEach(visitNode);
    for (const trackId of node.trackIds) trackIds.push(trackId);
  }

  const directoryId = getDirectoryId(directoryPath);
  nodes.filter(({ id }) => id === directoryId).forEach(visitNode);
  return trackIds;
}
