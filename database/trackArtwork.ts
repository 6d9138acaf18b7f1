import { eq } from 'drizzle-orm';

import type { Session } from './database';
import { trackArtwork, type TrackArtwork } from './schema/trackArtwork';
import type { TrackId } from './track';

export async function getTrackArtwork(
  session: Session,
  trackId: TrackId,
): Promise<TrackArtwork | null> {
  const query = session.select().from(trackArtwork).where(eq(trackArtwork.trackId, trackId));
  return (await query.get()) ?? null;
}

export async function saveTrackArtwork(session: Session, row: TrackArtwork): Promise<void> {
  const { fileVersion, artworkKey } = row;
  await session
    .insert(trackArtwork)
    .values(row)
    .onConflictDoUpdate({ target: trackArtwork.trackId, set: { fileVersion, artworkKey } });
}
