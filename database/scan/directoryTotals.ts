import { desc, sql } from 'drizzle-orm';

import type { Session } from '../database';
import { isDirectoryOrAncestor } from '../library/directories';
import { isTrackAvailable } from '../library/tracks';
import { directories } from '../schema/directories';
import { tracks } from '../schema/tracks';
import { isInList, listObjects } from '../sql/jsonQueries';

/**
 * Sums up each directory's non-empty parts: its own tracks, and each subdirectory. A directory with
 * a single part has that part's collapsed path.
 */
async function refreshLevel(session: Session, directoryIds: readonly number[]): Promise<void> {
  await session.run(sql`
    update ${directories} set (track_count, duration_ms, added_at_ms, collapsed_path) = (
      select total(part.track_count), total(part.duration_ms), coalesce(max(part.added_at_ms), 0),
        iif(count(*) = 1, min(part.collapsed_path), ${directories.path})
      from (
        select child.track_count, child.duration_ms, child.added_at_ms, child.collapsed_path
        from ${directories} as child
        where child.parent_id = ${directories.id}
        union all
        select count(*), total(${tracks.durationMs}), max(${tracks.addedAtMs}), ${directories.path}
        from ${tracks}
        where ${tracks.directoryId} = ${directories.id} and ${isTrackAvailable}
      ) as part
      where part.track_count > 0
    )
    where ${isInList(directories.id, directoryIds)}`);
}

/** Recomputes the totals of the directories and of their ancestors, deepest first. */
export async function refreshDirectoryTotals(
  session: Session,
  directoryIds: readonly number[],
): Promise<void> {
  const levels = await listObjects(
    session,
    session
      .select({ ids: sql<number[]>`json_group_array(${directories.id})` })
      .from(directories)
      .where(isDirectoryOrAncestor(directoryIds))
      .groupBy(directories.depth)
      .orderBy(desc(directories.depth)),
  );
  for (const levelIds of levels) await refreshLevel(session, levelIds);
}
