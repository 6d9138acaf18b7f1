import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listExcludedDirectoryPaths } from '@/database/library/excludedDirectories';
import { openDatabase } from '@/database/openDatabase';
import { createTestLibrary, openTestLibrary } from '@/test/support/fakeLibrary';
import { flushPromises } from '@/test/support/fakeScheduler';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { createFaultInjectingDatabaseFile } from '@/test/support/testDatabase';

const directoryPath = fc.constantFrom(
  'internal/A',
  'internal/A/CD1',
  'internal/A/Disc 2',
  'internal/AB',
  'internal/B/C/D',
  'card/A',
);
const fileName = fc.constantFrom('1 a.mp3', '2 Río - b.mp3', '2 c.ogg', 'Echo - d.mp3', 'e.flac');
const path = fc.tuple(directoryPath, fileName).map((segments) => segments.join('/'));
const artist = fc.constantFrom('Río', 'RIO', 'Echo', 'Zed feat. Echo', 'Echo; Río');
const rarelyTrue = fc.constantFrom(false, false, false, false, true);
const file = fc.record({
  path,
  durationMs: fc.constantFrom(null, 1000, 2000),
  isUnreadable: rarelyTrue,
  tags: fc.option(
    fc.record({
      artists: fc.array(artist, { maxLength: 1 }),
      album: fc.constantFrom(null, 'Hits', 'Hits', 'HITS', 'Live'),
      albumArtist: fc.oneof(fc.constant(null), fc.constant(null), artist),
      year: fc.constantFrom(null, 1999, 2020),
      isCompilation: rarelyTrue,
      hasArtwork: fc.boolean(),
    }),
  ),
});

const STEPS = {
  write: ({ storage }, newFile) => storage.writeFile(newFile),
  remove: ({ storage }, removedPath) => storage.removePath(removedPath),
  copy: ({ storage }, paths) => storage.copyPath(...paths),
  move: ({ storage }, paths) => storage.movePath(...paths),
  exclude: ({ library }, exclusion) =>
    library.setDirectoryExcluded(...exclusion).then(flushPromises),
  scan: ({ library }) => library.scanLibrary(),
  async failScan({ library, databaseFile }, skipCount) {
    databaseFile.failWrites({ skipCount });
    await library.scanLibrary();
    databaseFile.restoreWrites();
  },
};

const pathPair = fc.oneof(fc.tuple(path, path), fc.tuple(directoryPath, directoryPath));
const step = fc.oneof(
  fc.tuple(fc.constant('write'), file),
  fc.tuple(fc.constant('remove'), fc.oneof(path, directoryPath)),
  fc.tuple(fc.constantFrom('copy', 'move'), pathPair),
  fc.tuple(fc.constant('exclude'), fc.tuple(directoryPath, fc.boolean())),
  fc.tuple(fc.constant('scan')),
  fc.tuple(fc.constant('failScan'), fc.nat(40)),
);

test('any sequence of file changes, exclusions and scans ends in the library of one fresh scan', async () => {
  const files = fc.array(file, { minLength: 8, maxLength: 25, size: 'max' });
  const steps = fc.array(step, { maxLength: 20, size: 'max' });

  await fc.assert(
    fc.asyncProperty(files, steps, fc.boolean(), async (initialFiles, sequence, isAndroidIndex) => {
      const databaseFile = await createFaultInjectingDatabaseFile();
      const database = await openDatabase(databaseFile);
      const actual = await createTestLibrary(initialFiles, { database, isAndroidIndex });
      for (const [name, argument] of sequence)
        await STEPS[name]({ ...actual, databaseFile }, argument);
      await actual.library.scanLibrary();

      const expected = await openTestLibrary(actual.storage);
      for (const excludedPath of await listExcludedDirectoryPaths(actual.session)) {
        await expected.library.setDirectoryExcluded(excludedPath, true);
      }
      await expected.library.scanLibrary();

      expect(expected.errorReporter.notices).toEqual([]);
      expect(await readLibrarySnapshot(actual.session, ['addedAtMs'])).toEqual(
        await readLibrarySnapshot(expected.session, ['addedAtMs']),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
