import type { TrackIdentity } from '@/database/scan/movedTracks';
import type { TrackId, TrackMove } from '@/database/track';

import { appendValue, type Multimap } from '../multimap';
import type { TimeSlicer } from './timeSlicer';

/** Records the only counterpart of each track, or null for a track that has several. */
type Counterparts = Map<TrackId, TrackId | null>;

/** Two tracks of the same `content` match if they have one of these keys in common. */
function listMatchKeys(track: TrackIdentity, content: string): string[] {
  const keys = [`${content} name ${track.fileName}`, `${content} time ${track.modifiedAtMs}`];
  if (track.artistSource === 'tag') keys.push(`${content} tags ${track.artist}\0${track.title}`);
  return keys;
}

/** A track that went missing before it was read can lack its size, or else its duration. */
function listSourceKeys(track: TrackIdentity): string[] {
  const { sizeBytes, durationMs } = track;
  return listMatchKeys(track, sizeBytes === null ? `${durationMs}ms` : `${sizeBytes}B`);
}

function listTargetKeys(track: TrackIdentity): string[] {
  const durationKeys =
    track.durationMs === null ? [] : listMatchKeys(track, `${track.durationMs}ms`);
  return listMatchKeys(track, `${track.sizeBytes}B`).concat(durationKeys);
}

function haveSameDuration(source: TrackIdentity, target: TrackIdentity): boolean {
  return (
    source.durationMs === null ||
    target.durationMs === null ||
    source.durationMs === target.durationMs
  );
}

function addCounterpart(
  counterparts: Counterparts,
  trackId: TrackId,
  counterpartId: TrackId,
): void {
  const isUnique = !counterparts.has(trackId) || counterparts.get(trackId) === counterpartId;
  counterparts.set(trackId, isUnique ? counterpartId : null);
}

async function findUniqueMatches(
  slicer: TimeSlicer,
  sources: readonly TrackIdentity[],
  targets: readonly TrackIdentity[],
): Promise<TrackMove[]> {
  if (sources.length === 0) return [];

  const sourcesByKey: Multimap<string, TrackIdentity> = new Map();
  const targetsByKey: Multimap<string, TrackIdentity> = new Map();
  await slicer.forEachItem(sources, (source) => {
    for (const key of listSourceKeys(source)) appendValue(sourcesByKey, key, source);
  });
  await slicer.forEachItem(targets, (target) => {
    for (const key of listTargetKeys(target)) {
      if (sourcesByKey.has(key)) appendValue(targetsByKey, key, target);
    }
  });

  const targetIds: Counterparts = new Map();
  const sourceIds: Counterparts = new Map();
  await slicer.forEachItem(sources, (source) => {
    for (const key of listSourceKeys(source)) {
      const candidates = targetsByKey.get(key) ?? [];
      // A key of several tracks on each side identifies none: files written in the same second.
      if (candidates.length > 1 && sourcesByKey.get(key)?.length !== 1) continue;
      for (const target of candidates.filter((candidate) => haveSameDuration(source, candidate))) {
        addCounterpart(targetIds, source.id, target.id);
        addCounterpart(sourceIds, target.id, source.id);
      }
    }
  });

  const matches: TrackMove[] = [];
  await slicer.forEachItem(sources, ({ id }) => {
    const targetId = targetIds.get(id) ?? null;
    if (targetId !== null && sourceIds.get(targetId) === id) matches.push([id, targetId]);
  });
  return matches;
}

/**
 * Matches missing tracks to available ones of the same size and duration that also have their file
 * name, their modification time, or their tagged title and artist, uniquely in both directions.
 */
export async function matchMovedTracks(
  slicer: TimeSlicer,
  missingTracks: readonly TrackIdentity[],
  availableTracks: readonly TrackIdentity[],
): Promise<TrackMove[]> {
  // A file that moved again before it was read leaves an unread track at its intermediate path.
  // Matched together, that track and the original would make each other ambiguous.
  const readTracks = missingTracks.filter((track) => !track.isTagReadPending);
  const unreadTracks = missingTracks.filter((track) => track.isTagReadPending);
  return (await findUniqueMatches(slicer, readTracks, availableTracks)).concat(
    await findUniqueMatches(slicer, unreadTracks, availableTracks),
  );
}
