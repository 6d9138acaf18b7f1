import type { TrackId } from '@/database/track';

export const COLLECTION_IDS = ['favorites', 'lastAdded', 'recentlyPlayed'] as const;

export type CollectionId = (typeof COLLECTION_IDS)[number];

/** A source that has a screen, and so can be named by "Playing from". */
export type BrowsableTrackSource =
  | { type: 'library' }
  | { type: 'directory'; directoryPath: string }
  | { type: 'album'; albumId: number }
  | { type: 'artist'; artistId: number }
  | { type: 'playlist'; playlistId: string }
  | { type: 'collection'; collectionId: CollectionId }
  | { type: 'search'; query: string };

/** Anything that resolves to an ordered list of tracks. */
export type TrackSource =
  BrowsableTrackSource | { type: 'selection'; trackIds: readonly TrackId[] };
