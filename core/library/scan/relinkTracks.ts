import type { DataTopic } from '@/database/database';
import { relinkSavedQueue } from '@/database/playback/savedQueue';
import { relinkPlaylistItems } from '@/database/playlists/playlistItems';
import {
  listMoveSourceIds,
  listMoveTargetIds,
  listTrackIdentities,
  mergeTracks,
  type TrackIdentity,
} from '@/database/scan/movedTracks';
import { recordReversibleRelinks } from '@/database/scan/reversibleRelinks';
import type { TrackId } from '@/database/track';

import type { TrackRelinks } from '../library';
import { matchMovedTracks } from './matchMovedTracks';
import type { ScanContext } from './scanContext';
import { runTrackTransaction } from './trackTransaction';

export const RELINK_TOPICS: readonly DataTopic[] = ['library', 'favorites', 'history', 'playlists'];

/** Transfers everything that refers to a moved or renamed file to the track at its new path. */
export async function relinkTracks(
  context: Pick<ScanContext, 'database' | 'slicer'>,
): Promise<TrackRelinks> {
  const { database, slicer } = context;
  const loadIdentities = (trackIds: readonly TrackId[]): Promise<TrackIdentity[]> =>
    slicer.flatMapChunks(trackIds, (chunk) => listTrackIdentities(database.session, chunk));

  const sources = await loadIdentities(await listMoveSourceIds(database.session));
  if (sources.length === 0) return new Map();

  const targets = await loadIdentities(await listMoveTargetIds(database.session));
  const moves = await matchMovedTracks(slicer, sources, targets);
  const relinks = new Map(moves);
  if (relinks.size === 0) return relinks;

  await runTrackTransaction(context, RELINK_TOPICS, async ({ session, changeTracks }) => {
    await relinkSavedQueue(session, relinks);
    await slicer.forEachChunk(moves, async (chunk) => {
      await recordReversibleRelinks(session, chunk);
      await relinkPlaylistItems(session, new Map(chunk));
      await changeTracks(chunk.flat(), () => mergeTracks(session, chunk));
    });
  });
  return relinks;
}
