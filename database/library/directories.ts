import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm';

import type { SortOrder } from '@/constants/sortOrders';

import type { Session } from '../database';
import { directories } from '../schema/directories';
import { insertRows, jsonEach, jsonObject, listObjects, updateRows } from '../sql/jsonQueries';
import { applyDirection } from '../sql/sortedIds';

type DirectoryRow = typeof directories.$inferSelect;

export type NewDirectory = typeof directories.$inferInsert;
export type DirectorySummary = Pick<
  DirectoryRow,
  'path' | 'collapsedPath' | 'trackCount' | 'durationMs' | 'addedAtMs'
>;

const SUMMARY_FIELDS = {
  path: directories.path,
  collapsedPath: directories.collapsedPath,
  trackCount: directories.trackCount,
  durationMs: directories.durationMs,
  addedAtMs: directories.addedAtMs,
};

export const hasTracks: SQL = gt(directories.trackCount, 0);

/** A range of the path index: `0` is the character after `/`. LIKE would treat `%` as a wildcard. */
export function isInSubtree(directoryPath: string): SQL | undefined {
  if (directoryPath === '') return undefined;
  const { path } = directories;
  return sql`(${path} = ${directoryPath} or (${path} > ${`${directoryPath}/`} and ${path} < ${`${directoryPath}0`}))`;
}

export function isDirectoryOrAncestor(directoryIds: readonly number[]): SQL {
  return sql`${directories.id} in (
    with recursive lineage(id) as (
      select value from ${jsonEach(directoryIds)}
      union
      select ${directories.parentId} from lineage join ${directories} on ${directories.id} = lineage.id
    )
    select id from lineage)`;
}

/** A directory has no title or track number, so those fields order it by name. */
export function getDirectoryOrder({ field, direction }: SortOrder<'directorySort'>): SQL[] {
  const dateColumns = field === 'dateAdded' ? [directories.addedAtMs] : [];
  return applyDirection([...dateColumns, directories.nameKey, directories.id], direction);
}

export async function getCollapsedPath(
  session: Session,
  directoryId: number,
): Promise<string | null> {
  const directory = await session
    .select()
    .from(directories)
    .where(eq(directories.id, directoryId))
    .get();
  return directory?.collapsedPath ?? null;
}

export async function countSubdirectories(session: Session, directoryId: number): Promise<number> {
  return session.$count(directories, and(eq(directories.parentId, directoryId), hasTracks));
}

export function listSubdirectories(
  session: Session,
  directoryId: number,
  sortOrder: SortOrder<'directorySort'>,
): Promise<DirectorySummary[]> {
  return listObjects(
    session,
    session
      .select(jsonObject(SUMMARY_FIELDS))
      .from(directories)
      .where(and(eq(directories.parentId, directoryId), hasTracks))
      .orderBy(...getDirectoryOrder(sortOrder)),
  );
}

/** Lists the directory and its descendants, those without an available track included. */
export function listSubtreeDirectories(
  session: Session,
  directoryPath: string,
): Promise<Pick<DirectoryRow, 'id' | 'path'>[]> {
  const { id, path } = directories;
  return listObjects(
    session,
    session.select(jsonObject({ id, path })).from(directories).where(isInSubtree(directoryPath)),
  );
}

/** Lists the directories that held files when they were last scanned. */
export function listDirectoryFingerprints(
  session: Session,
): Promise<Pick<DirectoryRow, 'path' | 'fingerprint'>[]> {
  const { path, fingerprint } = directories;
  return listObjects(
    session,
    session.select(jsonObject({ path, fingerprint })).from(directories).where(ne(fingerprint, 0)),
  );
}

export function setDirectoryFingerprints(
  session: Session,
  fingerprints: readonly Pick<DirectoryRow, 'id' | 'fingerprint'>[],
): Promise<void> {
  return updateRows(session, directories, fingerprints);
}

export function insertUnknownDirectories(
  session: Session,
  rows: readonly NewDirectory[],
): Promise<void> {
  return insertRows(session, directories, rows, 'ignore');
}
