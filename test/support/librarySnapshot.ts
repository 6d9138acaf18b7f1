import { gt } from 'drizzle-orm';

import { isTrackAvailable } from '@/database/library/tracks';
import { albumCredits } from '@/database/schema/albumCredits';
import { albums } from '@/database/schema/albums';
import { artists } from '@/database/schema/artists';
import { directories } from '@/database/schema/directories';
import { tracks } from '@/database/schema/tracks';

/** Every stored value from which a list or a row of the library is read, without ignoredKeys. */
export async function readLibrarySnapshot(session, ignoredKeys = []) {
  const tables = {
    tracks: await session.select().from(tracks).where(isTrackAvailable).orderBy(tracks.id),
    directories: await session.select().from(directories).where(gt(directories.trackCount, 0)),
    albums: await session.select().from(albums),
    albumCredits: await session
      .select()
      .from(albumCredits)
      .orderBy(albumCredits.albumId, albumCredits.artistId),
    artists: await session.select().from(artists),
  };
  for (const row of Object.values(tables).flat()) ignoredKeys.forEach((key) => delete row[key]);
  return tables;
}
