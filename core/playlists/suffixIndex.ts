import type { TrackId } from '@/database/track';

export interface IndexedPath {
  trackId: TrackId;
  /** The file name first, then its ancestors. */
  segments: readonly string[];
}

export interface SuffixMatch {
  segmentCount: number;
  /** null when the suffix belongs to several tracks. */
  trackId: TrackId | null;
}

export type FindLongestSuffix = (segments: readonly string[]) => SuffixMatch;

interface TrieNode {
  paths: IndexedPath[];
  trackId: TrackId | null;
  children?: Map<string, TrieNode>;
}

function createChildren(paths: readonly IndexedPath[], depth: number): Map<string, TrieNode> {
  const children = new Map<string, TrieNode>();
  for (const path of paths) {
    const segment = path.segments[depth];
    if (segment === undefined) continue;

    const child = children.get(segment);
    if (child === undefined) {
      children.set(segment, { paths: [path], trackId: path.trackId });
    } else {
      child.paths.push(path);
      if (child.trackId !== path.trackId) child.trackId = null;
    }
  }
  return children;
}

/**
 * A trie whose nodes are expanded on first use. A lookup costs one step per segment, however many
 * files share a name.
 */
export function createSuffixIndex(paths: IndexedPath[]): FindLongestSuffix {
  const root: TrieNode = { paths, trackId: null };

  return (segments) => {
    let node = root;
    let segmentCount = 0;
    for (const segment of segments) {
      node.children ??= createChildren(node.paths, segmentCount);
      const child = node.children.get(segment);
      if (child === undefined) break;
      node = child;
      segmentCount += 1;
    }
    return { segmentCount, trackId: node.trackId };
  };
}
