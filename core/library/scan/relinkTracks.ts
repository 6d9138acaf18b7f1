import type { DataTopic, Session } from '@/database/database';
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
import type { TrackId, TrackMove } from '@/database/track';

import type { TrackRelinks } from '../library';
import { matchMovedTracks } from './matchMovedTracks';
import type { ScanContext } from './scanContext';
import { createChangeSteps, runTrackSteps } from './trackSteps';

export const RELINK_TOPICS: readonly DataTopic[] = ['library', 'favorites', 'history', 'playlists'];

type RelinkContext = Pick<ScanContext, 'database' | 'slicer'>;

async function findMoves({ database: { session }, slicer }: RelinkContext): Promise<TrackMove[]> {
  const loadIdentities = (trackIds: readonly TrackId[]): Promise<TrackIdentity[]> =>
    slicer.flatMapChunks(trackIds, (chunk) => listTrackIdentities(session, chunk));

  const sources = await loadIdentities(await listMoveSourceIds(session));
  if (sources.length === 0) return [];
  return matchMovedTracks(slicer, sources, await loadIdentities(await listMoveTargetIds(session)));
}

async function applyMoves(session: Session, moves: readonly TrackMove[]): Promise<void> {
  await recordReversibleRelinks(session, moves);
  await relinkPlaylistItems(session, new Map(moves));
  await mergeTracks(session, moves);
}

/** Transfers everything that refers to a moved or renamed file to the track at its new path. */
export async function relinkTracks(
  context: RelinkContext,
  emitRelinks: (relinks: TrackRelinks) => void,
): Promise<void> {
  const moves = await findMoves(context);
  if (moves.length === 0) return;

  // The queue goes first, so that playback never saves the id of a source that a step has deleted.
  const relinks = new Map(moves);
  await context.database.runTransaction([], (session) => relinkSavedQueue(session, relinks));
  emitRelinks(relinks);

  const steps = createChangeSteps(moves, (move) => move, applyMoves);
  await runTrackSteps(context, RELINK_TOPICS, steps);
}
