import { describe, expect, test } from 'vitest';

import { SORT_DIRECTIONS, SORT_FIELDS } from '@/constants/sortOrders';
import { getDirectoryListing } from '@/core/library/directoryListing';
import { COLLECTION_IDS } from '@/core/library/trackSource';
import { createTestLibrary } from '@/test/support/fakeLibrary';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

import { listAlbumIds } from './library/albums';
import { listArtistIds } from './library/artists';
import { listShortTrackIds, listUnavailableTrackIds } from './library/tracks';
import { openDatabase } from './openDatabase';

const TABLE_SCAN_PATTERN = /^SCAN (tracks|albums|artists|directories|\w+_credits)$/m;
/** A pass over every track, through the table or through an index. */
const TRACK_PASS_PATTERN =
  /^SCAN (tracks(?! USING (COVERING )?INDEX (unavailable|pending)_tracks)|\w+_credits)/m;

const databaseFile = await createFaultInjectingDatabaseFile();
const connection = await databaseFile.openConnection();
const tags = { album: 'Hits', artist: 'Río feat. Echo' };
const { session, library, storage, listTracks, trackIds } = await createTestLibrary(
  [{ path: 'internal/Music/a.mp3', tags }],
  { database: await openDatabase(databaseFile) },
);

/** Returns the plans of all statements that `operation` runs, one step per line. */
async function explainQueries(operation, isQueryIncluded = () => true) {
  databaseFile.statements.length = 0;
  await operation();
  const plans = await Promise.all(
    databaseFile.statements
      .filter(({ query }) => isQueryIncluded(query))
      .map(({ query, parameters }) =>
        connection.executeQuery(`EXPLAIN QUERY PLAN ${query}`, parameters),
      ),
  );
  return plans
    .flat()
    .map((step) => step.at(-1))
    .join('\n');
}

async function expectIndexOrder(operation) {
  // The query for the unknown artist sorts its one row.
  const plan = await explainQueries(operation, (query) => !query.includes('"name_key" is null'));
  expect(plan).toMatch(/INDEX \w+_by_/);
  expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
  expect(plan).not.toContain('TEMP B-TREE');
}

describe.each(SORT_DIRECTIONS)('is read in index order, %s:', (direction) => {
  test.each(SORT_FIELDS.trackSort)('tracks by %s', (field) =>
    expectIndexOrder(() => listTracks({ type: 'library' }, { trackSort: { field, direction } })),
  );
  test.each(SORT_FIELDS.albumSort)('albums by %s', (field) =>
    expectIndexOrder(() => listAlbumIds(session, { field, direction })),
  );
  test.each(SORT_FIELDS.artistSort)('artists by %s', (field) =>
    expectIndexOrder(() => listArtistIds(session, { field, direction }, false)),
  );
  test('a directory', () =>
    expectIndexOrder(() => getDirectoryListing(session, null, { field: 'fileName', direction })));
});

test('a search is read in index order', () =>
  expectIndexOrder(() => listTracks({ type: 'search', query: 'a b' })));

test.each([
  { type: 'directory', directoryPath: 'internal/Music' },
  { type: 'album', albumId: 1 },
  { type: 'artist', artistId: 1 },
  ...COLLECTION_IDS.map((collectionId) => ({ type: 'collection', collectionId })),
])('%j visits only its own tracks', async (trackSource) => {
  const plan = await explainQueries(() => listTracks(trackSource));
  expect(plan).toContain('SEARCH tracks');
  expect(plan).not.toMatch(TRACK_PASS_PATTERN);
  expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
});

test('short and unavailable tracks are found through their indexes', async () => {
  expect(await explainQueries(() => listShortTrackIds(session, 1))).toContain('tracks_by_duration');
  expect(await explainQueries(() => listUnavailableTrackIds(session))).toContain(
    'unavailable_tracks',
  );
});

test('a scan that finds one new file makes no pass over all tracks', async () => {
  storage.writeFile({ path: 'internal/Music/b.mp3', tags: { ...tags, artist: 'Zed' } });
  library.prioritizeTracks(trackIds);

  // SQLite builds the list of available sizes, for relinking, only once it meets a missing track.
  const plan = await explainQueries(
    library.scanLibrary,
    (query) => !query.includes('"size_bytes" in'),
  );

  expect(plan).toContain('tracks_by_album_group');
  expect(plan).not.toMatch(TRACK_PASS_PATTERN);
});
