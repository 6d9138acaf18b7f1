import { listTrackIds } from '@/core/library/listTrackIds';
import type { TrackSource } from '@/core/library/trackSource';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import type { Session } from '@/database/database';
import type { Track, TrackId } from '@/database/track';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';

/** The inspected directory is the internal volume, and is itself `''`. */
export function getRelativePath(libraryPath: string): string {
  return libraryPath.slice(`${INTERNAL_VOLUME_ID}/`.length);
}

export function listIdsInDefaultOrder(
  session: Session,
  trackSource: TrackSource,
): Promise<readonly TrackId[]> {
  return listTrackIds(session, trackSource, { sortOrders: DEFAULT_SETTINGS, nowMs: Date.now() });
}

export type GetTrackPaths = (trackIds: readonly TrackId[]) => string[];

export function createTrackPathLookup(tracks: readonly Track[]): GetTrackPaths {
  const pathsById = new Map(tracks.map(({ id, path }) => [id, getRelativePath(path)]));
  return (trackIds) => trackIds.flatMap((trackId) => pathsById.get(trackId) ?? []);
}
