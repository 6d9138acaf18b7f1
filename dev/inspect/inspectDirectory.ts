import { getDirectoryId } from '@/core/library/ids';
import { searchLibrary } from '@/core/library/search';
import type { TrackSource } from '@/core/library/trackSource';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import type { Session } from '@/database/database';
import { getAlbums, listAlbumIds } from '@/database/library/albums';
import { getArtists, listArtistIds } from '@/database/library/artists';
import { listSubdirectories } from '@/database/library/directories';
import { getTracks } from '@/database/library/tracks';
import type { Track } from '@/database/track';
import type { PickedDocument } from '@/services/documentPicker';
import { INTERNAL_VOLUME_ID } from '@/services/mediaIndex';

import { createPlaylistReport, type PlaylistReport } from './playlistReport';
import { scanDirectory } from './scanDirectory';
import {
  createTrackPathLookup,
  getRelativePath,
  listIdsInDefaultOrder,
  type GetTrackPaths,
} from './trackPaths';

interface InspectOptions {
  playlistDocument?: PickedDocument;
  searchQuery?: string;
}

interface DirectoryCount {
  path: string;
  trackCount: number;
}

interface SearchReport {
  trackPaths: string[];
  artistNames: (string | null)[];
}

/** Every array is in the order that its screen shows by default. */
interface InspectReport {
  tracks: TrackReport[];
  directories: (DirectoryCount & { trackPaths: string[] })[];
  albums: { title: string; artist: string | null; trackPaths: string[] }[];
  artists: { name: string | null; trackPaths: string[] }[];
  playlist?: PlaylistReport;
  search?: SearchReport;
}

const TRACK_REPORT_KEYS = [
  'title',
  'artist',
  'artistSource',
  'album',
  'albumArtist',
  'trackNumber',
  'discNumber',
  'year',
  'durationMs',
  'format',
  'hasArtwork',
] as const;

type TrackReport = Pick<Track, 'path' | (typeof TRACK_REPORT_KEYS)[number]>;

function createTrackReport(track: Track): TrackReport {
  const fields = Object.fromEntries(TRACK_REPORT_KEYS.map((key) => [key, track[key]]));
  return { path: getRelativePath(track.path), ...fields } as TrackReport;
}

/** Lists `directory` and then its descendants, depth first. */
async function listDirectoryTree(
  session: Session,
  directory: DirectoryCount,
): Promise<DirectoryCount[]> {
  const subdirectories = await listSubdirectories(
    session,
    getDirectoryId(directory.path),
    DEFAULT_SETTINGS.directorySort,
  );
  const subtrees = await Promise.all(
    subdirectories.map((child) => listDirectoryTree(session, child)),
  );
  return [directory, ...subtrees.flat()];
}

async function createSearchReport(
  session: Session,
  query: string,
  getTrackPaths: GetTrackPaths,
): Promise<SearchReport> {
  const { trackIds, artistIds } = await searchLibrary(session, query);
  const artists = await getArtists(session, artistIds);
  return { trackPaths: getTrackPaths(trackIds), artistNames: artists.map(({ name }) => name) };
}

/** Reports how the app reads musicDirectory, through its own scan and queries. */
export async function inspectDirectory(
  musicDirectory: string,
  { playlistDocument, searchQuery }: InspectOptions = {},
): Promise<InspectReport> {
  const scannedDirectory = await scanDirectory(musicDirectory);
  const { session } = scannedDirectory;
  const { albumSort, artistSort, showsAlbumArtistsOnly } = DEFAULT_SETTINGS;

  const tracks = await getTracks(
    session,
    await listIdsInDefaultOrder(session, { type: 'library' }),
  );
  const directories = await listDirectoryTree(session, {
    path: INTERNAL_VOLUME_ID,
    trackCount: tracks.length,
  });
  const albums = await getAlbums(session, await listAlbumIds(session, albumSort));
  const artists = await getArtists(
    session,
    await listArtistIds(session, artistSort, showsAlbumArtistsOnly),
  );

  const getTrackPaths = createTrackPathLookup(tracks);
  const listPaths = async (trackSource: TrackSource): Promise<string[]> =>
    getTrackPaths(await listIdsInDefaultOrder(session, trackSource));

  return {
    tracks: tracks.map(createTrackReport),
    directories: await Promise.all(
      directories.map(async ({ path, trackCount }) => ({
        path: getRelativePath(path),
        trackCount,
        trackPaths: await listPaths({ type: 'directory', directoryPath: path }),
      })),
    ),
    albums: await Promise.all(
      albums.map(async ({ id, title, artist }) => ({
        title,
        artist,
        trackPaths: await listPaths({ type: 'album', albumId: id }),
      })),
    ),
    artists: await Promise.all(
      artists.map(async ({ id, name }) => ({
        name,
        trackPaths: await listPaths({ type: 'artist', artistId: id }),
      })),
    ),
    playlist:
      playlistDocument &&
      (await createPlaylistReport(scannedDirectory, playlistDocument, getTrackPaths)),
    search:
      searchQuery === undefined
        ? undefined
        : await createSearchReport(session, searchQuery, getTrackPaths),
  };
}
