import { createCoalescedTask } from '@/core/coalescedTask';
import { listShortTrackIds, listUnavailableTrackIds } from '@/database/library/tracks';
import type { TrackId } from '@/database/track';

import type { PlaybackDependencies } from '../playbackDependencies';

/** Held in memory, so that finding the next entry never waits for the database. */
export interface TrackFilters {
  /** Missing and excluded tracks. */
  hiddenTrackIds: ReadonlySet<TrackId>;
  /** Empty while short tracks are not skipped. */
  shortTrackIds: ReadonlySet<TrackId>;
}

export const EMPTY_TRACK_FILTERS: TrackFilters = {
  hiddenTrackIds: new Set(),
  shortTrackIds: new Set(),
};

type Dependencies = PlaybackDependencies<
  'database' | 'errorReporter' | 'playbackStore' | 'scanStore' | 'settingsStore'
>;

/** Returns `set` itself when it holds exactly trackIds. */
function updateSet(set: ReadonlySet<TrackId>, trackIds: readonly TrackId[]): ReadonlySet<TrackId> {
  const isEqual = set.size === trackIds.length && trackIds.every((trackId) => set.has(trackId));
  return isEqual ? set : new Set(trackIds);
}

/** Calls onChange whenever the filters change. Resolves when they have first been read. */
export function watchTrackFilters(
  { database, errorReporter, playbackStore, scanStore, settingsStore }: Dependencies,
  onChange: (filters: TrackFilters) => void,
): Promise<void> {
  let filters = EMPTY_TRACK_FILTERS;

  function isScanning(): boolean {
    const { phase } = scanStore.getState();
    return phase === 'listingFiles' || phase === 'readingTags';
  }

  /** A moved file is missing until its scan relinks it, so the current track outlasts the scan. */
  async function listHiddenTrackIds(): Promise<readonly TrackId[]> {
    const wasScanning = isScanning();
    const trackIds = await listUnavailableTrackIds(database.session);
    if (!wasScanning && !isScanning()) return trackIds;
    const { currentTrackId } = playbackStore.getState();
    return trackIds.filter((trackId) => trackId !== currentTrackId);
  }

  async function readFilters(): Promise<void> {
    const { isSkipShortEnabled, skipShortSeconds } = settingsStore.getState();
    const [hiddenIds, shortIds] = await Promise.all([
      listHiddenTrackIds(),
      isSkipShortEnabled ? listShortTrackIds(database.session, skipShortSeconds * 1000) : [],
    ]);
    const hiddenTrackIds = updateSet(filters.hiddenTrackIds, hiddenIds);
    const shortTrackIds = updateSet(filters.shortTrackIds, shortIds);
    if (hiddenTrackIds === filters.hiddenTrackIds && shortTrackIds === filters.shortTrackIds)
      return;
    filters = { hiddenTrackIds, shortTrackIds };
    onChange(filters);
  }

  const refreshFilters = createCoalescedTask(() =>
    readFilters().catch((error: unknown) => errorReporter.logError('readFilters', error)),
  );

  database.subscribe((topics) => {
    if (topics.includes('library')) void refreshFilters();
  });
  scanStore.subscribe(({ phase }, previous) => {
    if (phase === 'idle' && previous.phase !== 'idle') void refreshFilters();
  });
  settingsStore.subscribe(({ isSkipShortEnabled, skipShortSeconds }, previous) => {
    const isChanged =
      isSkipShortEnabled !== previous.isSkipShortEnabled ||
      skipShortSeconds !== previous.skipShortSeconds;
    if (isChanged) void refreshFilters();
  });
  return refreshFilters();
}
