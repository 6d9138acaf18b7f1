import type { Session } from '../database';
import { trackArtwork, type TrackArtwork } from '../schema/trackArtwork';
import { isInList } from '../sql/jsonQueries';
import type { TrackId } from '../track';

export async function listTrackArtwork(
  session: Session,
  trackIds: readonly TrackId[],
): Promise<TrackArtwork[]> {
  return session.select().from(trackArtwork).where(isInList(trackArtwork.id, trackIds));
}

export async function saveTrackArtwork(session: Session, row: TrackArtwork): Promise<void> {
  const { fileVersion, artworkKey } = row;
  await session
    .insert(trackArtwork)
    .values(row)
    .onConflictDoUpdate({ target: trackArtwork.id, set: { fileVersion, artworkKey } });
}
