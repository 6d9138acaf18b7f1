import type { TrackId } from '@/database/track';

import { createSuffixIndex, type SuffixMatch } from './suffixIndex';

export interface MatchableTrack {
  id: TrackId;
  /** Library path. */
  path: string;
  systemPath: string;
  isAvailable: boolean;
}

export type PathMatch = TrackId | 'notFound' | 'ambiguous';

/** Ends every segment list, so that a whole path is a longer match than a suffix of a deeper one. */
const ROOT_SEGMENT = '/';
const SEPARATOR_PATTERN = /[/\\]/;
const NAMELESS_SEGMENT_PATTERN = /^(?:\.?|[a-z]:)$/i;
const ASCII_PATTERN = /^[ -~]*$/;
/** PATH_MAX of Android; that of iOS is lower. */
const MAX_PATH_LENGTH = 4096;

function listSegments(path: string): string[] {
  const names: string[] = [];
  for (const segment of path.slice(-MAX_PATH_LENGTH).split(SEPARATOR_PATTERN)) {
    if (segment === '..') names.pop();
    else if (!NAMELESS_SEGMENT_PATTERN.test(segment)) names.push(segment);
  }
  return [...names.reverse(), ROOT_SEGMENT];
}

/** Unlike normalizeText, keeps accents: "Si.mp3" and "Sí.mp3" are two files on any file system. */
function foldPath(path: string): string {
  if (ASCII_PATTERN.test(path)) return path.toUpperCase();
  return path.normalize('NFD').toLowerCase().toUpperCase();
}

function indexTracks(
  tracks: readonly MatchableTrack[],
  transformPath: (path: string) => string,
): (path: string) => SuffixMatch | null {
  const findLongestSuffix = createSuffixIndex(
    tracks.flatMap(({ id, path, systemPath }) =>
      [systemPath, path.slice(path.indexOf('/'))].map((absoluteOrVolumePath) => ({
        trackId: id,
        segments: listSegments(transformPath(absoluteOrVolumePath)),
      })),
    ),
  );

  return (path) => {
    const segments = listSegments(transformPath(path));
    const hasParentDirectory = segments.indexOf(ROOT_SEGMENT) > 1;
    const match = findLongestSuffix(segments);
    return match.segmentCount >= (hasParentDirectory ? 2 : 1) ? match : null;
  };
}

/**
 * Matches a path exactly, else by its longest unique suffix. Only the exact match finds an
 * unavailable track, which lets an export import unchanged while storage is removed.
 */
export function createPathMatcher(tracks: readonly MatchableTrack[]): (path: string) => PathMatch {
  const trackIdsBySystemPath = new Map(tracks.map((track) => [track.systemPath, track.id]));
  const availableTracks = tracks.filter((track) => track.isAvailable);
  let findFoldedSuffix: ReturnType<typeof indexTracks> | undefined;
  let findVerbatimSuffix: ReturnType<typeof indexTracks> | undefined;

  return (path) => {
    const exactTrackId = trackIdsBySystemPath.get(path);
    if (exactTrackId !== undefined) return exactTrackId;

    findFoldedSuffix ??= indexTracks(availableTracks, foldPath);
    const foldedMatch = findFoldedSuffix(path);
    if (foldedMatch === null) return 'notFound';
    if (foldedMatch.trackId !== null) return foldedMatch.trackId;

    // The candidates may differ in letter case or normalization alone.
    findVerbatimSuffix ??= indexTracks(availableTracks, String);
    const verbatimMatch = findVerbatimSuffix(path);
    if (verbatimMatch?.segmentCount !== foldedMatch.segmentCount) return 'ambiguous';
    return verbatimMatch.trackId ?? 'ambiguous';
  };
}
