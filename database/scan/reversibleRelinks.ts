import { sql, type SQL } from 'drizzle-orm';

import type { Session } from '../database';
import { directories } from '../schema/directories';
import { playlistItems } from '../schema/playlistItems';
import { reversibleRelinks } from '../schema/reversibleRelinks';
import { tracks } from '../schema/tracks';
import { isInList, jsonEach } from '../sql/jsonQueries';
import type { TrackMove } from '../track';

/** False for a track whose row is kept only so that its relink can be reverted. */
export const isTrackNotRelinked: SQL = sql`${tracks.id} not in (select ${reversibleRelinks.sourceId} from ${reversibleRelinks})`;

/** Records the moves whose source is on a volume without an available track. Precedes the merge. */
export async function recordReversibleRelinks(
  session: Session,
  moves: readonly TrackMove[],
): Promise<void> {
  await session.run(sql`
    insert into ${reversibleRelinks} (source_id, target_id,
      was_target_favorite, target_last_played_at_ms, target_added_at_ms, item_ids_json)
    select source.id, target.id, target.is_favorite, target.last_played_at_ms, target.added_at_ms,
      (select json_group_array(item.id) from ${playlistItems} as item where item.track_id = source.id)
    from ${jsonEach(moves)} as move
    cross join ${tracks} as source on source.id = move.value ->> 0
    cross join ${directories} as directory on directory.id = source.directory_id
    cross join ${directories} as volume
      on volume.path = substr(directory.path, 1, instr(directory.path || '/', '/') - 1)
    cross join ${tracks} as target on target.id = move.value ->> 1
    where volume.track_count = 0`);
}

/** Gives each source its playlist items back, and subtracts from its target what the merge added. */
export async function revertRelinks(session: Session, moves: readonly TrackMove[]): Promise<void> {
  const sourceIds = moves.map(([sourceId]) => sourceId);
  const isReverted = isInList(reversibleRelinks.sourceId, sourceIds);
  await session.run(sql`
    update ${playlistItems} set track_id = source_id
    from ${reversibleRelinks}, json_each(item_ids_json) as item
    where ${isReverted} and ${playlistItems.id} = item.value`);
  await session.run(sql`
    update ${tracks} as target set
      is_favorite = target.is_favorite and (was_target_favorite or not source.is_favorite),
      play_count = max(target.play_count - source.play_count, 0),
      last_played_at_ms = iif(target.last_played_at_ms = source.last_played_at_ms,
        target_last_played_at_ms, target.last_played_at_ms),
      added_at_ms = iif(target.added_at_ms = source.added_at_ms,
        target_added_at_ms, target.added_at_ms)
    from ${reversibleRelinks} cross join ${tracks} as source on source.id = source_id
    where ${isReverted} and target.id = target_id`);
  await session.delete(reversibleRelinks).where(isReverted);
}
