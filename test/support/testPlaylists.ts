import { isNull } from 'drizzle-orm';
import { expect } from 'vitest';

import { createPlaylist } from '@/core/playlists/playlists';
import { listItemIds } from '@/database/playlists/playlistItems';
import { listPlaylists } from '@/database/playlists/playlists';
import { listPlaylistTracks } from '@/database/playlists/playlistTracks';
import { playlistItems } from '@/database/schema/playlistItems';

import { createTestLibrary } from './fakeLibrary';
import { getTrackPath } from './testPlayback';

export function createDocument(content: string | Uint8Array, fileName = 'Imported.m3u') {
  const bytes = Buffer.from(content);
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Maps each playlist's name to its titles, hidden ones included. Asserts contiguous positions. */
export async function readPlaylists(session) {
  const items = await session
    .select()
    .from(playlistItems)
    .where(isNull(playlistItems.removedAtMs))
    .orderBy(playlistItems.position);
  const titlesByName = {};

  for (const { id, name } of await listPlaylists(session)) {
    const positions = items.filter((item) => item.playlistId === id).map((item) => item.position);
    const tracks = await listPlaylistTracks(session, id);
    expect(positions).toEqual([...tracks.keys()]);
    titlesByName[name] = tracks.map(({ title }) => title).join('');
  }
  return titlesByName;
}

/** A library of the tracks A to F, and a playlist "Drive" with one item per character of `titles`. */
export async function createTestPlaylist(titles, options = {}) {
  const testLibrary = await createTestLibrary([...'ABCDEF'].map(getTrackPath), options);
  const toTrackIds = (names) => [...names].map(getTrackPath).map(testLibrary.getTrackId);
  const playlist = await createPlaylist(testLibrary, 'Drive', toTrackIds(titles));

  return {
    ...testLibrary,
    playlist,
    itemIds: await listItemIds(testLibrary.session, playlist.id),
    toTrackIds,
    readTitles: async () => (await readPlaylists(testLibrary.session)).Drive,
  };
}
